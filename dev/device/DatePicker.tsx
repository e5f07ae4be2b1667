import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/device';

function formatInputDate(date: Date | undefined): string | undefined {
  return date && format(date, 'yyyy-MM-dd');
}

export function DatePicker(props: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={props.label}
      defaultValue={formatInputDate(props.value)}
      max={formatInputDate(props.maximumDate)}
      onChange={({ target }) => {
        if (target.value && target.validity.valid) props.onSelect(parseISO(target.value));
      }}
      style={{ height: 48, padding: '0 12px', borderRadius: 14, borderWidth: 1, fontSize: 16 }}
    />
  );
}
