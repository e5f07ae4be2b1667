import { subDays } from 'date-fns/subDays';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, OptionRow, Sheet } from '@/components/ui';
import {
  formatDateRange,
  isCustomDateRange,
  PRESET_DATE_RANGES,
  type CustomDateRange,
  type DateRange,
} from '@/lib/dateRange';

import { DateRangeFields } from './DateRangeFields';
import { FilterChip } from './FilterChip';

const DEFAULT_RANGE_DAY_COUNT = 14;

interface DateFilterProps {
  value: DateRange | undefined;
  onChange: (value: DateRange | undefined) => void;
}

/** A filter chip that opens a sheet of presets, which the custom range's fields replace. */
export function DateFilter({ value, onChange }: DateFilterProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [draftRange, setDraftRange] = useState<CustomDateRange>();

  function openSheet(): void {
    setDraftRange(undefined);
    setIsOpen(true);
  }

  function selectRange(range: DateRange | undefined): void {
    setIsOpen(false);
    onChange(range);
  }

  function startCustomRange(): void {
    const endDate = new Date();
    const startDate = subDays(endDate, DEFAULT_RANGE_DAY_COUNT);
    setDraftRange(isCustomDateRange(value) ? value : { startDate, endDate });
  }

  return (
    <>
      <FilterChip name="Date" valueLabel={value && formatDateRange(value)} onPress={openSheet} />
      <Sheet
        visible={isOpen}
        title={draftRange ? 'Choose dates' : 'Date'}
        onClose={() => setIsOpen(false)}
        footer={
          draftRange && <Button label="Apply dates" onPress={() => selectRange(draftRange)} />
        }
      >
        {draftRange ? (
          <DateRangeFields value={draftRange} onChange={setDraftRange} />
        ) : (
          <View role="radiogroup" aria-label="Date">
            <OptionRow label="Any time" selected={!value} onPress={() => selectRange(undefined)} />
            {PRESET_DATE_RANGES.map((preset) => (
              <OptionRow
                key={preset.label}
                label={preset.label}
                selected={value === preset}
                onPress={() => selectRange(preset)}
              />
            ))}
            <OptionRow
              label="Choose dates"
              selected={isCustomDateRange(value)}
              onPress={startCustomRange}
            />
          </View>
        )}
      </Sheet>
    </>
  );
}
