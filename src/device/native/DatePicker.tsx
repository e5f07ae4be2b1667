import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../types';

export function DatePicker({ label, onSelect, ...pickerProps }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      themeVariant="light"
      onValueChange={(_event, date) => onSelect(date)}
    />
  );
}
