import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, FieldError, TextField } from '@/components/ui';
import type { ProfileFormValues } from '@/lib/profileForm';
import { spacing } from '@/theme';

interface HexColorInputProps {
  /** Returns whether it accepted `text`, which then leaves the input. */
  onAdd: (text: string) => boolean;
}

/** The `hexDraft` field of the enclosing FormProvider. */
export function HexColorInput({ onAdd }: HexColorInputProps): ReactElement {
  const { clearErrors } = useFormContext<ProfileFormValues>();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<ProfileFormValues, 'hexDraft'>({ name: 'hexDraft' });

  function addDraft(): void {
    if (onAdd(value)) onChange('');
  }

  return (
    <>
      {error?.message ? <FieldError message={error.message} /> : null}
      <View style={styles.row}>
        <TextField
          ref={ref}
          label="Hex color"
          hideLabel
          placeholder="Hex, like FF8800"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          value={value}
          onChangeText={(text) => {
            if (error) clearErrors('hexDraft');
            onChange(text);
          }}
          onSubmitEditing={() => value !== '' && addDraft()}
          containerStyle={styles.input}
        />
        <Button
          variant="secondary"
          label="Add"
          aria-label="Add color"
          onPress={addDraft}
          style={styles.addButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  input: { flex: 1 },
  addButton: { paddingHorizontal: spacing.xl },
});
