import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STYLE_TILES } from '@/components/generate/styleTiles';
import { Icon, Text, Touchable, useIsLargeText, type IconName } from '@/components/ui';
import { colors, imageArea, imageCard, radii, shadows, spacing } from '@/theme';

export function HomeActions(): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      <Touchable
        aria-label="Generate"
        accessibilityHint="A thumbnail from just your title"
        onPress={() => router.navigate('/generate')}
        style={styles.hero}
      >
        <View style={styles.heroText}>
          <Text variant="title" color="textInverse">
            Generate
          </Text>
          <Text
            variant="bodySmall"
            color="textInverse"
            style={!isLargeText && styles.heroDescription}
          >
            A thumbnail from just your title
          </Text>
        </View>
        {!isLargeText && (
          <View aria-hidden style={styles.heroFrame}>
            <Image source={STYLE_TILES.travel} alt="" style={styles.heroImage} />
          </View>
        )}
      </Touchable>
      <View style={isLargeText ? styles.container : styles.row}>
        <ActionCard
          icon="ribbon-outline"
          title="Grade"
          description="Score it out of 100"
          onPress={() => router.navigate('/grade')}
        />
        <ActionCard
          icon="git-compare-outline"
          title="Compare"
          description="Pick A or B"
          onPress={() => router.navigate('/compare')}
        />
      </View>
    </View>
  );
}

interface ActionCardProps {
  icon: IconName;
  title: string;
  description: string;
  onPress: () => void;
}

function ActionCard({ icon, title, description, onPress }: ActionCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      onPress={onPress}
      style={[styles.card, !isLargeText && styles.rowCard]}
    >
      <Icon name={icon} size={24} color="accent" />
      <Text variant="subheading">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {description}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 112,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.accent,
  },
  heroText: { flex: 1, minWidth: 140 },
  heroDescription: { maxWidth: 160 },
  heroFrame: {
    ...imageCard,
    width: '46%',
    flexShrink: 1,
    padding: spacing.xs,
    boxShadow: shadows.raised,
    transform: [{ rotate: '6deg' }],
  },
  heroImage: { ...imageArea, aspectRatio: 16 / 9 },
  row: { flexDirection: 'row', gap: spacing.md },
  rowCard: { flex: 1 },
  card: {
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
