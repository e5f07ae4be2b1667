import { useState, type ReactElement, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { colors, radii, selectedBorder, sizes, spacing, textStyles } from '@/theme';

import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { useFontScale } from './fontScale';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  /** Text beside the label, such as "13/100" or "Optional". */
  counter?: string;
  hint?: string;
  /** Replaces `hint` while it is set. */
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel = false,
  counter,
  hint,
  error,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const fontSize = textStyles.body.fontSize * useFontScale();

  return (
    <View style={[styles.container, containerStyle]}>
      {!hideLabel && (
        <FieldLabel
          label={label}
          detail={counter}
          detailColor={error ? 'accent' : 'textSecondary'}
        />
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        allowFontScaling={false}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { fontSize },
          props.multiline && styles.multiline,
          error ? styles.invalid : null,
          isFocused && selectedBorder,
          style,
        ]}
      />
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  input: {
    // A lineHeight would misalign the text of a single-line input on iOS.
    fontFamily: textStyles.body.fontFamily,
    color: colors.text,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  multiline: { textAlignVertical: 'top' },
  invalid: { borderColor: colors.accent },
});
