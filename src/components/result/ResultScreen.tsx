import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Thumbnail } from '@/api/types';
import { QuotaButton } from '@/components/ai/QuotaButton';
import { QuotaCaption } from '@/components/ai/QuotaCaption';
import { GenerationStatusScreen } from '@/components/generate/GenerationStatusScreen';
import { getThumbnailTitle, ThumbnailFrame } from '@/components/thumbnail';
import { Button, ButtonRow, Chip, Screen } from '@/components/ui';
import { useBrandOptions } from '@/hooks/useBrandOptions';
import { useCatalogNames } from '@/hooks/useCatalogNames';
import { useGeneration } from '@/hooks/useGeneration';
import { useQuota } from '@/hooks/useQuota';
import { useThumbnailExport } from '@/hooks/useThumbnailExport';
import { formatDimensions } from '@/lib/format';
import { canRepeatRequest, createGenerateHref, extractGenerateRequest } from '@/lib/generateForm';
import { getIdempotencyKey } from '@/services/aiRequest';
import { spacing } from '@/theme';

import { EditHeadlineRow } from './EditHeadlineRow';
import { FeedPreview, hasCompactFeed } from './FeedPreview';
import { OtherPlatformRow } from './OtherPlatformRow';
import { RemoveWatermarkRow } from './RemoveWatermarkRow';

/** In a narrower window, the full label would stack the footer's buttons. */
const MIN_FULL_LABEL_WIDTH = 360;
const FRAME_HEIGHT_FRACTION = 0.4;

function showThumbnail({ id }: Thumbnail): void {
  router.setParams({ id });
}

export function ResultScreen({ thumbnail }: { thumbnail: Thumbnail }): ReactElement {
  const { width, height } = useWindowDimensions();
  const { getPlatformName } = useCatalogNames();
  const { remainingCount } = useQuota('generations');
  const brandOptions = useBrandOptions();
  const generation = useGeneration(showThumbnail);
  const { saveThumbnail, shareThumbnail, isSaving, isSharing, permissionSheet } =
    useThumbnailExport();
  const request = extractGenerateRequest(thumbnail);

  function openForm(): void {
    generation.reset();
    router.push(createGenerateHref(request));
  }

  function regenerateThumbnail(): void {
    if (canRepeatRequest(request, brandOptions)) {
      // The ID keeps the key apart from that of the request which made this thumbnail.
      generation.start(request, getIdempotencyKey('generations', [thumbnail.id, request]));
    } else {
      openForm();
    }
  }

  if (generation.body) {
    return (
      <GenerationStatusScreen
        generation={generation}
        request={generation.body}
        onEdit={openForm}
        onClose={generation.failure && generation.reset}
      />
    );
  }

  const isPreviewFirst = hasCompactFeed(thumbnail.platform);
  const size = formatDimensions(thumbnail.width, thumbnail.height);
  return (
    <Screen
      header="close"
      title="Here it is"
      headerRight={remainingCount !== undefined && <Chip label={`${remainingCount} left`} />}
      footer={
        <>
          <QuotaCaption quota="gradings" actionLabel="Grade now" />
          <ButtonRow>
            <QuotaButton
              quota="gradings"
              label="Grade now"
              icon="ribbon-outline"
              variant="secondary"
              showCount={false}
              onPress={() => router.push(`/grade?thumbnailId=${thumbnail.id}&start=1`)}
            />
            <Button
              label={width < MIN_FULL_LABEL_WIDTH ? 'Save' : 'Save to Photos'}
              aria-label="Save to Photos"
              icon="download-outline"
              loading={isSaving}
              onPress={() => saveThumbnail(thumbnail)}
            />
          </ButtonRow>
        </>
      }
    >
      <ThumbnailFrame
        tape
        maxHeight={height * FRAME_HEIGHT_FRACTION}
        thumbnail={thumbnail}
        caption={getThumbnailTitle(thumbnail)}
        captionDetail={`${getPlatformName(thumbnail.platform)} · ${size}`}
      />
      <EditHeadlineRow thumbnail={thumbnail} />
      {/* A tall preview comes after the actions, so that they stay in view. */}
      {isPreviewFirst && <FeedPreview thumbnail={thumbnail} />}
      <View style={styles.actions}>
        <ButtonRow>
          <Button
            label="Share"
            icon="share-outline"
            variant="secondary"
            loading={isSharing}
            onPress={() => shareThumbnail(thumbnail)}
          />
          <QuotaButton
            quota="generations"
            label="Regenerate"
            icon="refresh"
            variant="secondary"
            showCount={false}
            loading={brandOptions.isLoading}
            onPress={regenerateThumbnail}
          />
        </ButtonRow>
        <QuotaCaption quota="generations" actionLabel="Regenerate" />
      </View>
      {!isPreviewFirst && <FeedPreview thumbnail={thumbnail} />}
      <View style={styles.actions}>
        <OtherPlatformRow request={request} />
        <RemoveWatermarkRow thumbnail={thumbnail} onRemoved={showThumbnail} />
      </View>
      {permissionSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
