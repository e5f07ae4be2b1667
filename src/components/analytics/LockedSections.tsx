import { BlurTargetView, BlurView } from 'expo-blur';
import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AdvancedMetrics } from '@/api/types';
import { FontScaleContext, LockedState } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

import { AdvancedSections } from './AdvancedSections';

/** Shown only under the blur. The server sends no advanced metrics to other plans. */
const SAMPLE_METRICS: AdvancedMetrics = {
  winRate: 0.6,
  gradedThumbnailCount: 20,
  platforms: [
    { platform: 'youtube', average: 86, gradeCount: 12 },
    { platform: 'tiktok', average: 74, gradeCount: 5 },
    { platform: 'instagram', average: 58, gradeCount: 3 },
  ],
  styles: [
    { styleId: 'cinematic', average: 90, gradeCount: 8 },
    { styleId: 'vlog', average: 81, gradeCount: 7 },
    { styleId: 'retro', average: 66, gradeCount: 5 },
  ],
  monthlyActivity: [3, 5, 4, 8, 7, 11].map((count, index) => ({
    month: `2026-0${index + 1}`,
    thumbnailCount: count,
    gradeCount: count + 2,
  })),
  weakestCriteria: [
    { criterion: 'emotionalImpact', average: 63 },
    { criterion: 'readability', average: 71 },
    { criterion: 'composition', average: 82 },
  ],
};

/** The Pro sections with blurred sample data, under an upgrade prompt. */
export function LockedSections(): ReactElement {
  const blurTarget = useRef<View>(null);

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.preview}>
        <BlurTargetView ref={blurTarget} style={styles.blurTarget}>
          <FontScaleContext value={1}>
            <AdvancedSections metrics={SAMPLE_METRICS} />
          </FontScaleContext>
        </BlurTargetView>
        <BlurView
          blurTarget={blurTarget}
          blurMethod="dimezisBlurView"
          intensity={28}
          tint="light"
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={styles.prompt}>
        <LockedState
          title="See what works for you"
          message="Pro adds your win rate, best platforms and styles, monthly activity and weakest criteria."
          onUpgrade={() => router.push('/paywall?reason=analytics')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  preview: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  blurTarget: { padding: spacing.sm, backgroundColor: colors.background },
  // The padding sets how much of the preview shows around the prompt.
  prompt: { paddingTop: 96, paddingBottom: 200, paddingHorizontal: spacing.lg },
});
