import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Plan } from '@/api/types';
import { Card, Divider, Icon, Text, Touchable, useIsLargeText } from '@/components/ui';
import { QUOTA_NAMES } from '@/lib/quota';
import { selectedBorder, spacing } from '@/theme';

interface PlanCardProps {
  plan: Plan;
  /** The price, or "Your plan". */
  detail?: string;
  selected: boolean;
  /** Without it the plan cannot be chosen. */
  onSelect?: () => void;
}

function describeFeatures(plan: Plan): string {
  if (plan.hasProFeatures) {
    return 'No watermark, plus studio quality, brand styles, your logos and full analytics';
  }
  return plan.watermarked ? 'Watermark on images' : 'No watermark';
}

export function PlanCard({ plan, detail, selected, onSelect }: PlanCardProps): ReactElement {
  const isStacked = useIsLargeText();
  const limits = QUOTA_NAMES.map((quota) => `${plan[quota]} ${quota}`);
  const label = [plan.name, detail, ...limits, describeFeatures(plan)].filter(Boolean).join(', ');

  const card = (
    <Card style={[styles.card, selected && selectedBorder]}>
      <View style={styles.header}>
        {onSelect && (
          <Icon
            name={selected ? 'checkmark-circle' : 'ellipse-outline'}
            size={22}
            color={selected ? 'accent' : 'textSecondary'}
          />
        )}
        <Text variant="heading" style={styles.name}>
          {plan.name}
        </Text>
        <Text variant="label" color={onSelect ? 'text' : 'textSecondary'}>
          {detail}
        </Text>
      </View>
      <View style={!isStacked && styles.limits}>
        {QUOTA_NAMES.map((quota) => (
          <View key={quota} style={isStacked && styles.stackedLimit}>
            <Text variant="bodyStrong" style={styles.count}>
              {plan[quota]}
            </Text>
            <Text variant="caption" color="textSecondary">
              {quota}
            </Text>
          </View>
        ))}
      </View>
      <Divider />
      <Text variant="bodySmall">{describeFeatures(plan)}</Text>
    </Card>
  );

  if (!onSelect) {
    return (
      <View accessible role="group" aria-label={label}>
        {card}
      </View>
    );
  }
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      haptic="selection"
      onPress={onSelect}
    >
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1 },
  limits: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  stackedLimit: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  count: { fontSize: 19 },
});
