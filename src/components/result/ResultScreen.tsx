import { router, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationProp } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useConfig } from '@/api/config';
import { useIsOnline } from '@/api/network';
import type { Thumbnail } from '@/api/types';
import { QuotaButton } from '@/components/ai/QuotaButton';
import { GenerationStatusScreen } from '@/components/generate/GenerationStatusScreen';
import { getThumbnailTitle, ThumbnailFrame } from '@/components/thumbnail';
import { Button, ButtonRow, Chip, Screen, useIsLargeText } from '@/components/ui';
import { useBrandOptions } from '@/hooks/useBrandOptions';
import { useCatalogNames } from '@/hooks/useCatalogNames';
import { useGeneration } from '@/hooks/useGeneration';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useQuota } from '@/hooks/useQuota';
import { useThumbnailExport } from '@/hooks/useThumbnailExport';
import { formatDimensions } from '@/lib/format';
import { buildRepeatRequest, canRepeatRequest, createGenerateHref } from '@/lib/generateForm';
import { getIdempotencyKey } from '@/services/aiRequest';
import { spacing } from '@/theme';

import { EditHeadlineRow } from './EditHeadlineRow';
import { FeedPreview } from './FeedPreview';
import { OtherPlatformRow } from './OtherPlatformRow';
import { RemoveWatermarkRow } from './RemoveWatermarkRow';

const FRAME_HEIGHT_FRACTION = 0.4;

export function ResultScreen({ thumbnail }: { thumbnail: Thumbnail }): ReactElement {
  const navigation = useNavigation<NavigationProp<{ result: { id: string } }, 'result'>>();
  const { height } = useWindowDimensions();
  const isNarrowWindow = useIsNarrowWindow();
  // On a short phone, a tall image's caption would push Share and Regenerate out of view.
  const isCaptionHidden = useIsShortWindow() && thumbnail.height >= thumbnail.width;
  const isLargeText = useIsLargeText();
  const isOnline = useIsOnline();
  const { getPlatformName } = useCatalogNames();
  const { remainingCount } = useQuota('generations');
  const brandOptions = useBrandOptions();
  const generation = useGeneration(showThumbnail);
  const { saveThumbnail, shareThumbnail, isSaving, isSharing, permissionDialog } =
    useThumbnailExport();
  const request = buildRepeatRequest(thumbnail, useConfig().data);

  // Close, a swipe and Android's back button all return from a failure to the last thumbnail.
  usePreventRemove(generation.status === 'failed', generation.reset);

  // `router.setParams` would change whichever screen the user has opened since the request began.
  function showThumbnail({ id }: Thumbnail): void {
    navigation.setParams({ id });
  }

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
      <GenerationStatusScreen generation={generation} request={generation.body} onEdit={openForm} />
    );
  }

  const size = formatDimensions(thumbnail.width, thumbnail.height);
  return (
    <Screen
      header="close"
      title="Here it is"
      headerRight={remainingCount !== undefined && <Chip label={`${remainingCount} left`} />}
      offlineMessage="You're offline. Saving, sharing and grading need a connection."
      footer={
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
            label={isNarrowWindow || isLargeText ? 'Save' : 'Save to Photos'}
            aria-label="Save to Photos"
            icon="download-outline"
            loading={isSaving}
            disabled={!isOnline}
            onPress={() => saveThumbnail(thumbnail)}
          />
        </ButtonRow>
      }
    >
      <ThumbnailFrame
        decorated
        maxHeight={height * FRAME_HEIGHT_FRACTION}
        thumbnail={thumbnail}
        caption={isCaptionHidden ? undefined : getThumbnailTitle(thumbnail)}
        captionDetail={
          isCaptionHidden ? undefined : `${getPlatformName(thumbnail.platform)} · ${size}`
        }
      />
      <View style={styles.actions}>
        <EditHeadlineRow thumbnail={thumbnail} />
        <ButtonRow>
          <Button
            label="Share"
            icon="share-outline"
            variant="secondary"
            loading={isSharing}
            disabled={!isOnline}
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
      </View>
      <FeedPreview thumbnail={thumbnail} />
      <View style={styles.actions}>
        <OtherPlatformRow request={request} />
        <RemoveWatermarkRow thumbnail={thumbnail} onRemoved={showThumbnail} />
      </View>
      {permissionDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
