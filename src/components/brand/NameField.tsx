import type { ReactElement } from 'react';

import { CountedTextField } from '@/components/ui';

interface NameFieldProps {
  placeholder: string;
  maxLength: number;
}

/** The `name` field of the enclosing FormProvider. */
export function NameField({ placeholder, maxLength }: NameFieldProps): ReactElement {
  return (
    <CountedTextField<{ name: string }>
      name="name"
      label="Name"
      placeholder={placeholder}
      characterLimit={maxLength}
      returnKeyType="done"
    />
  );
}
