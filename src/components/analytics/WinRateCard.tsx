import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Card, Text, useIconScale } from '@/components/ui';
import { formatCount } from '@/lib/format';
import { HIGH_SCORE_THRESHOLD } from '@/lib/scores';
import { colors, spacing } from '@/theme';

const RING_SIZE = 84;
const STROKE_WIDTH = 9;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

interface WinRateCardProps {
  /** From 0 to 1. */
  winRate: number;
  gradedThumbnailCount: number;
}

export function WinRateCard({ winRate, gradedThumbnailCount }: WinRateCardProps): ReactElement {
  const ringSize = RING_SIZE * useIconScale();
  const percent = Math.round(winRate * 100);
  const winCount = Math.round(winRate * gradedThumbnailCount);
  const ratio = `${winCount} of ${formatCount(gradedThumbnailCount, 'thumbnail')}`;

  return (
    <Card
      accessible
      role="img"
      aria-label={`Win rate ${percent}%: ${ratio} scored ${HIGH_SCORE_THRESHOLD} or more`}
      style={styles.card}
    >
      <View style={[styles.ring, { width: ringSize, height: ringSize }]}>
        <View style={styles.arc}>
          <Svg width={ringSize} height={ringSize} viewBox={`0 0 ${RING_SIZE} ${RING_SIZE}`}>
            <Circle {...RING} stroke={colors.track} />
            {winRate > 0 && (
              <Circle
                {...RING}
                stroke={colors.success}
                strokeLinecap="round"
                strokeDasharray={[CIRCUMFERENCE * winRate, CIRCUMFERENCE]}
              />
            )}
          </Svg>
        </View>
        <Text variant="scoreSmall">{`${percent}%`}</Text>
      </View>
      <Text variant="label">Win rate</Text>
      <Text variant="caption" color="textSecondary" align="center">
        {`score ${HIGH_SCORE_THRESHOLD} or more`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', padding: spacing.md },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
  },
  // An SVG circle starts at three o'clock; the rotation starts the arc at the top.
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
