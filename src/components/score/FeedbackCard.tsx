import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui';
import { colors, radii, shadows, spacing } from '@/theme';

interface FeedbackCardProps {
  tone: 'strength' | 'suggestion';
  title: string;
  /** Sentences; more than one makes a bulleted list. */
  items?: readonly string[];
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function FeedbackCard({
  tone,
  title,
  items = [],
  children,
  style,
}: FeedbackCardProps): ReactElement {
  return (
    <View style={[styles.card, styles[tone], style]}>
      <Text variant="frameCaption" role="heading">
        {title}
      </Text>
      {items.map((item, index) => (
        <View key={index} style={styles.item}>
          {items.length > 1 && (
            <Text variant="label" aria-hidden>
              •
            </Text>
          )}
          <Text variant="bodySmall" style={styles.itemText}>
            {item}
          </Text>
        </View>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.image,
    borderBottomRightRadius: radii.card,
    boxShadow: shadows.card,
  },
  strength: { backgroundColor: colors.successSubtle },
  suggestion: { backgroundColor: colors.suggestionSurface },
  item: { flexDirection: 'row', gap: spacing.sm },
  itemText: { flex: 1 },
});
