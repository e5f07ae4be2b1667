import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { OptionRow, Sheet, type IconName } from '@/components/ui';

import { FilterChip } from './FilterChip';

export interface FilterOption<Value> {
  id: Value;
  name: string;
  icon?: IconName;
  leading?: ReactNode;
}

interface OptionFilterProps<Value> {
  name: string;
  /** The label of the option that turns the filter off. */
  allLabel: string;
  options: readonly FilterOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A filter chip that opens a sheet of mutually exclusive options. */
export function OptionFilter<Value extends string>({
  name,
  allLabel,
  options,
  value,
  onChange,
}: OptionFilterProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value | undefined): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <FilterChip
        name={name}
        valueLabel={options.find((option) => option.id === value)?.name}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={name} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={name}>
          <OptionRow
            label={allLabel}
            selected={value === undefined}
            onPress={() => selectValue(undefined)}
          />
          {options.map((option) => (
            <OptionRow
              key={option.id}
              label={option.name}
              icon={option.icon}
              leading={option.leading}
              selected={option.id === value}
              onPress={() => selectValue(option.id)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
