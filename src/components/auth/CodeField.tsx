import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/ui';
import { CODE_LENGTH, parseCodeInput } from '@/lib/signIn';
import { colors, radii, selectedBorder, spacing } from '@/theme';

interface CodeFieldProps {
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** Six cells under one invisible input, so that paste, autofill and screen readers see one field. */
export function CodeField({ value, isInvalid, onChange }: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => {
          const isActive = isFocused && index === value.length;
          return (
            <View
              key={index}
              style={[styles.cell, isInvalid && styles.invalidCell, isActive && selectedBorder]}
            >
              {isActive ? (
                <View style={styles.caret} />
              ) : (
                <Text variant="scoreSmall">{value[index]}</Text>
              )}
            </View>
          );
        })}
      </View>
      <TextInput
        aria-label="Sign-in code"
        value={value}
        onChangeText={(text) => onChange(parseCodeInput(text, value))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  invalidCell: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
  caret: { width: 2, height: 24, borderRadius: radii.pill, backgroundColor: colors.accent },
  // iOS ignores touches on a view whose opacity is 0.01 or less. Tiny text keeps the cursor at the end.
  input: { opacity: 0.02, fontSize: 1, color: colors.background },
});
