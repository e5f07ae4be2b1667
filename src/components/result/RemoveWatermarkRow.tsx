import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Thumbnail } from '@/api/types';
import { useCreateVersion } from '@/api/versions';
import { showToast } from '@/components/ui';
import { useCurrentPlan } from '@/hooks/useCurrentPlan';
import { describeVersionError } from '@/lib/headline';

import { ActionRow } from './ActionRow';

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
  const plan = useCurrentPlan();
  const createVersion = useCreateVersion();
  if (!thumbnail.watermarked || plan === undefined) {
    return null;
  }

  const needsUpgrade = plan.watermarked;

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
    <ActionRow
      icon="water-outline"
      title="Remove watermark"
      subtitle={needsUpgrade ? 'Included with Creator and Pro.' : 'Free on your plan.'}
      loading={createVersion.isPending}
      onPress={needsUpgrade ? () => router.push('/paywall?reason=watermark') : removeWatermark}
    />
  );
}
