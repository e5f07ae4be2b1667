import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Text } from '@/components/ui';
import { getScoreColor } from '@/lib/scores';
import { spacing } from '@/theme';

interface ScoreBarProps {
  label: string;
  /** From 0 to 100. */
  score: number;
  /** Secondary text after the label, such as "12 grades". */
  detail?: string;
  /** Uses the colors for a dark surface. */
  inverse?: boolean;
  animated?: boolean;
  allowFontScaling?: boolean;
}

export function ScoreBar({
  label,
  score,
  detail,
  inverse = false,
  animated,
  allowFontScaling,
}: ScoreBarProps): ReactElement {
  const textProps = { color: inverse ? 'textInverse' : 'text', allowFontScaling } as const;
  return (
    <View
      accessible
      role="meter"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={score}
      aria-valuetext={[`${score} out of 100`, detail].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <Text variant="bodySmall" {...textProps} style={styles.label}>
        {label}
        {detail ? <Text variant="caption" color="textSecondary">{`  ${detail}`}</Text> : null}
      </Text>
      <ProgressBar
        value={score / 100}
        color={getScoreColor(score, inverse)}
        trackColor={inverse ? 'inverseTrack' : 'track'}
        animated={animated}
        style={styles.bar}
      />
      <Text variant="label" {...textProps} align="right" style={styles.score}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { width: '42%', minWidth: 126 },
  bar: { flex: 1 },
  score: { minWidth: 26 },
});
