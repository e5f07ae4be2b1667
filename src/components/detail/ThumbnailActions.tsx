import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/network';
import type { Thumbnail } from '@/api/types';
import { RemoveWatermarkRow } from '@/components/result/RemoveWatermarkRow';
import { Card, ListRow, Text } from '@/components/ui';
import { useThumbnailExport } from '@/hooks/useThumbnailExport';
import { spacing } from '@/theme';

import { ActionTile } from './ActionTile';

export function ThumbnailActions({ thumbnail }: { thumbnail: Thumbnail }): ReactElement {
  const isOffline = !useIsOnline();
  const { saveThumbnail, shareThumbnail, isSaving, isSharing, permissionDialog } =
    useThumbnailExport();

  return (
    <View style={styles.container}>
      <View style={styles.tiles}>
        <ActionTile
          icon="download-outline"
          label="Download"
          loading={isSaving}
          disabled={isOffline}
          onPress={() => saveThumbnail(thumbnail)}
        />
        <ActionTile
          icon="share-outline"
          label="Share"
          loading={isSharing}
          disabled={isOffline}
          onPress={() => shareThumbnail(thumbnail)}
        />
        {thumbnail.source === 'generated' && (
          <ActionTile
            icon="text-outline"
            label="Headline"
            accessibleName="Edit headline"
            disabled={isOffline}
            onPress={() => router.push(`/headline/${thumbnail.id}`)}
          />
        )}
        <ActionTile
          icon="ribbon-outline"
          label={thumbnail.latestGrade ? 'Re-grade' : 'Grade'}
          disabled={isOffline}
          onPress={() => router.push(`/grade?thumbnailId=${thumbnail.id}`)}
        />
      </View>
      <Card style={styles.compareCard}>
        <ListRow
          icon="git-compare-outline"
          title="Compare with…"
          subtitle="See which one is stronger."
          disabled={isOffline}
          onPress={() => router.push(`/compare?thumbAId=${thumbnail.id}`)}
        />
      </Card>
      <RemoveWatermarkRow
        thumbnail={thumbnail}
        onRemoved={(version) => router.replace(`/thumbnail/${version.id}`)}
      />
      {isOffline && (
        <Text variant="caption" color="textSecondary" align="center">
          These actions and Delete need a connection.
        </Text>
      )}
      {permissionDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  compareCard: { paddingVertical: 0 },
});
