import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StyleId } from '@/api/types';
import { STYLE_TILES } from '@/components/generate/styleTiles';
import { Button, FadeIn, Text, Touchable } from '@/components/ui';
import { useCatalogNames } from '@/hooks/useCatalogNames';
import { colors, imageArea, imageCard, radii, spacing } from '@/theme';

const SUGGESTED_STYLE_IDS: StyleId[] = ['vlog', 'gaming', 'cinematic'];

/** Home's empty state: an invitation to generate, with three styles to start from. */
export function FirstThumbnailCard(): ReactElement {
  const { getStyleName } = useCatalogNames();
  return (
    <FadeIn style={styles.card}>
      <View>
        <Text variant="subheading" role="heading" align="center">
          Your first thumbnail goes here
        </Text>
        <Text variant="bodySmall" color="textSecondary" align="center">
          Pick a look, type a title, and we do the rest.
        </Text>
      </View>
      <View style={styles.suggestions}>
        {SUGGESTED_STYLE_IDS.map((styleId) => (
          <Touchable
            key={styleId}
            aria-label={`Start with the ${getStyleName(styleId)} style`}
            onPress={() => router.navigate(`/generate?styleId=${styleId}`)}
            style={styles.frame}
          >
            <Image source={STYLE_TILES[styleId]} alt="" style={styles.image} />
          </Touchable>
        ))}
      </View>
      <Button
        variant="secondary"
        icon="sparkles"
        label="Make my first thumbnail"
        onPress={() => router.navigate('/generate')}
      />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
  suggestions: { flexDirection: 'row', gap: spacing.sm },
  frame: { ...imageCard, flex: 1, padding: spacing.xs },
  image: { ...imageArea, aspectRatio: 16 / 9 },
});
