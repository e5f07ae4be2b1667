import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createComparison } from '@/api/comparisons';
import { useConfig } from '@/api/config';
import type { PlatformId, Thumbnail } from '@/api/types';
import { PlatformPicker } from '@/components/platform/PlatformPicker';
import { IconButton, Screen } from '@/components/ui';
import { ImageSlot } from '@/components/upload/ImageSlot';
import { SubmissionScreen } from '@/components/upload/SubmissionScreen';
import { SubmitFooter } from '@/components/upload/SubmitFooter';
import { useImageChooser } from '@/components/upload/useImageChooser';
import { useAIRequest } from '@/hooks/useAIRequest';
import { useImageSlots } from '@/hooks/useImageSlots';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { playHaptic } from '@/lib/haptics';
import { suggestPlatform } from '@/lib/imageSelection';
import { colors, radii, spacing } from '@/theme';

import { OptionPair } from './OptionPair';

export const COMPARE_TITLE = 'Compare two';

const STEPS = ['Got both images', 'Sending them to the AI', 'Scoring each on its own'] as const;
const SLOT_ASPECT_RATIO = 16 / 9;
/** Letterboxes the images, so that the platform picker starts above the footer. */
const SHORT_WINDOW_SLOT_ASPECT_RATIO = 2.6;

export function CompareForm({ initialThumbnail }: { initialThumbnail?: Thumbnail }): ReactElement {
  const platforms = useConfig().data?.platforms ?? [];
  const isShortWindow = useIsShortWindow();
  const slots = useImageSlots([initialThumbnail, undefined]);
  const { openChooser, loadingIndex, chooserSheet } = useImageChooser(slots);
  const [selectionA, selectionB] = slots.selections;
  const [chosenPlatform, setPlatform] = useState<PlatformId>();
  const platform = chosenPlatform ?? suggestPlatform(selectionA ?? selectionB, platforms);

  const request = useAIRequest({
    quota: 'comparisons',
    send: createComparison,
    onSuccess: (comparison) => router.replace(`/comparisons/${comparison.id}`),
  });

  async function uploadAndCompare(): Promise<void> {
    const [thumbA, thumbB] = await slots.uploadSelections({ platform });
    if (thumbA && thumbB) request.start({ thumbAId: thumbA.id, thumbBId: thumbB.id, platform });
  }

  function handleSwap(): void {
    playHaptic('selection');
    // The suggestion follows slot A, and a swap must change nothing but the order.
    setPlatform(platform);
    slots.swapSlots();
  }

  function renderSlot(index: number, label: string): ReactElement {
    return (
      <ImageSlot
        label={label}
        selection={slots.selections[index]}
        aspectRatio={isShortWindow ? SHORT_WINDOW_SLOT_ASPECT_RATIO : SLOT_ASPECT_RATIO}
        isLoading={loadingIndex === index}
        onPress={() => openChooser(index)}
      />
    );
  }

  const isSubmitted = slots.uploadProgress !== undefined || request.status !== 'idle';
  if (selectionA && selectionB && isSubmitted) {
    return (
      <SubmissionScreen
        title={COMPARE_TITLE}
        quota="comparisons"
        steps={STEPS}
        editLabel="Change images"
        slots={slots}
        request={request}
      >
        <OptionPair selectionA={selectionA} selectionB={selectionB} />
      </SubmissionScreen>
    );
  }

  return (
    <Screen
      title={COMPARE_TITLE}
      footer={
        <SubmitFooter
          quota="comparisons"
          label="Compare"
          icon="git-compare-outline"
          slots={slots}
          onSubmit={() => void uploadAndCompare()}
        />
      }
    >
      <View>
        {renderSlot(0, 'Option A')}
        <View style={styles.swap}>
          <IconButton
            icon="swap-vertical"
            label="Swap A and B"
            disabled={!selectionA && !selectionB}
            onPress={handleSwap}
          />
        </View>
        {renderSlot(1, 'Option B')}
      </View>
      <PlatformPicker value={platform} onChange={setPlatform} label="Where are they going?" />
      {chooserSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  swap: {
    zIndex: 1,
    alignSelf: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.xxl,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
});
