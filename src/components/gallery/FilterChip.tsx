import type { ReactElement } from 'react';

import { Chip } from '@/components/ui';

interface FilterChipProps {
  name: string;
  /** The active value's label; undefined while the filter is off. */
  valueLabel: string | undefined;
  onPress: () => void;
}

export function FilterChip({ name, valueLabel, onPress }: FilterChipProps): ReactElement {
  return (
    <Chip
      label={valueLabel ?? name}
      aria-label={valueLabel ? `${name}: ${valueLabel}` : name}
      trailingIcon="chevron-down"
      selected={valueLabel !== undefined}
      onPress={onPress}
    />
  );
}
