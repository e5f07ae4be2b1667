import DateTimePicker from '@react-native-community/datetimepicker';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { colors } from '@/theme';

import type { DatePickerProps } from '../types';

export function DatePicker(props: DatePickerProps): ReactElement {
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  // On Android a new handler reopens the dialog, which resets the day that the user has tapped.
  const handlers = useMemo(
    () => ({
      onValueChange: (_event: unknown, date: Date) => latestProps.current.onSelect(date),
      onDismiss: () => latestProps.current.onDismiss(),
    }),
    [],
  );

  return (
    <DateTimePicker
      {...handlers}
      accessibilityLabel={props.label}
      value={props.value}
      maximumDate={props.maximumDate}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      themeVariant="light"
      accentColor={colors.accent}
    />
  );
}
