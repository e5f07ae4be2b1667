import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useUsage } from '@/api/account';
import { useIsOnline } from '@/api/network';
import type { Thumbnail } from '@/api/types';
import { useCreateVersion } from '@/api/versions';
import { Card, ListRow, showToast } from '@/components/ui';
import { describeVersionError } from '@/lib/headline';
import { colors } from '@/theme';

interface RemoveWatermarkRowProps {
  thumbnail: Thumbnail;
  /** Receives the new thumbnail, which has no watermark. */
  onRemoved: (thumbnail: Thumbnail) => void;
}

/** Offers a watermarked thumbnail's clean copy: free on a paid plan, otherwise via the Paywall. */
export function RemoveWatermarkRow({
  thumbnail,
  onRemoved,
}: RemoveWatermarkRowProps): ReactElement | null {
  const isOnline = useIsOnline();
  const plan = useUsage().data?.plan;
  const createVersion = useCreateVersion();
  if (!thumbnail.watermarked || plan === undefined) {
    return null;
  }

  const needsUpgrade = plan === 'starter';
  const offer = needsUpgrade ? 'Included with Creator and Pro.' : 'Free on your plan.';

  function removeWatermark(): void {
    const { id: thumbnailId, headline, headlinePosition } = thumbnail;
    createVersion.mutate(
      { thumbnailId, headline, headlinePosition },
      {
        onSuccess: (version) => {
          showToast('Saved a copy without the watermark', 'success');
          onRemoved(version);
        },
        onError: (error) => showToast(describeVersionError(error), 'error'),
      },
    );
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon="water-outline"
        title="Remove watermark"
        subtitle={isOnline ? offer : 'Needs a connection.'}
        trailing={createVersion.isPending ? <ActivityIndicator color={colors.accent} /> : undefined}
        disabled={!isOnline || createVersion.isPending}
        onPress={needsUpgrade ? () => router.push('/paywall?reason=watermark') : removeWatermark}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
