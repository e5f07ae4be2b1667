import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { TextField } from '@/components/ui';
import { countCharacters, getLengthError } from '@/lib/text';

interface NameFieldProps {
  placeholder: string;
  maxLength: number;
}

/** The `name` field of the enclosing FormProvider. */
export function NameField({ placeholder, maxLength }: NameFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<{ name: string }>({ name: 'name' });

  return (
    <TextField
      ref={ref}
      label="Name"
      placeholder={placeholder}
      counter={`${countCharacters(value)}/${maxLength}`}
      error={getLengthError(value, maxLength) ?? fieldState.error?.message}
      returnKeyType="done"
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
