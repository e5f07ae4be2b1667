import type { ReactElement } from 'react';

import type { TrendPoint } from '@/api/types';
import { Text } from '@/components/ui';
import { calculateTrendChange } from '@/lib/trend';
import type { ColorName } from '@/theme';

import { ChartCard } from './ChartCard';
import { TrendChart } from './TrendChart';

function getChangeColor(difference: number): ColorName {
  if (difference === 0) return 'textSecondary';
  return difference > 0 ? 'success' : 'accent';
}

export function TrendCard({ trend }: { trend: readonly TrendPoint[] }): ReactElement {
  const change = calculateTrendChange(trend);
  return (
    <ChartCard
      title="Score trend"
      detail={
        change && (
          <Text variant="label" color={getChangeColor(change.difference)}>
            {change.label}
          </Text>
        )
      }
    >
      <TrendChart trend={trend} />
    </ChartCard>
  );
}
