import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { countCharacters, getLengthError } from '@/lib/text';

import { TextField, type TextFieldProps } from './TextField';

interface CountedTextFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'hint'> {
  /** Defaults to that of the enclosing FormProvider. */
  control?: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Longer text shows an error at once. Unlike `maxLength`, it does not cut off a paste. */
  characterLimit: number;
  /** Replaces the counter with "Optional" while the field is empty. */
  optional?: boolean;
  hint?: string | ((characterCount: number) => string | undefined);
}

/** A form's text field with a character counter. A keystroke renders only this field. */
export function CountedTextField<Values extends FieldValues>({
  control,
  name,
  characterLimit,
  optional = false,
  hint,
  ...props
}: CountedTextFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const characterCount = countCharacters(value);
  const error = getLengthError(value, characterLimit) ?? fieldState.error?.message ?? props.error;

  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      counter={
        optional && characterCount === 0 ? 'Optional' : `${characterCount}/${characterLimit}`
      }
      hint={typeof hint === 'function' ? hint(characterCount) : hint}
      error={props.editable === false ? undefined : error}
    />
  );
}
