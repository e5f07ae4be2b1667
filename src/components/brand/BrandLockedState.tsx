import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { StyleProfileInput } from '@/api/types';
import { ThumbnailFrame } from '@/components/thumbnail';
import { Card, LockedState } from '@/components/ui';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { spacing } from '@/theme';
import { brandSwatches } from '@/theme/brand';

import { ColorStrip } from './ColorStrip';
import { ProfilePreview } from './ProfilePreview';

export type BrandPaywallReason = 'profiles' | 'elements';

const PREVIEW_HEIGHT_FRACTION = 0.2;

const SAMPLE_PROFILE: Omit<StyleProfileInput, 'name'> = {
  colors: [brandSwatches.Midnight, brandSwatches.Teal, brandSwatches.Orange, brandSwatches.Cream],
  fonts: ['bebas-neue'],
  mood: 'adventurous',
  composition: 'rule-of-thirds',
};

export function BrandLockedState({ reason }: { reason: BrandPaywallReason }): ReactElement {
  const { height } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  return (
    <LockedState
      title="Make it your own"
      message="With Pro, every thumbnail gets your colors, fonts and logo."
      onUpgrade={() => router.push({ pathname: '/paywall', params: { reason } })}
    >
      <View style={styles.preview}>
        <ThumbnailFrame decorated rotation={-2} maxHeight={height * PREVIEW_HEIGHT_FRACTION}>
          <ProfilePreview profile={SAMPLE_PROFILE} />
        </ThumbnailFrame>
        {!isShortWindow && (
          <Card style={styles.palette}>
            <ColorStrip colors={SAMPLE_PROFILE.colors} />
          </Card>
        )}
      </View>
    </LockedState>
  );
}

const styles = StyleSheet.create({
  preview: { paddingVertical: spacing.sm },
  palette: {
    alignSelf: 'flex-end',
    width: '58%',
    marginTop: -spacing.lg,
    padding: spacing.sm,
    transform: [{ rotate: '3deg' }],
  },
});
