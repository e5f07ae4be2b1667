import { Picker, type PickerProps } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';

import { Button, FieldLabel, Icon, Sheet, Text, Touchable, useFontScale } from '@/components/ui';
import type { ProfileFormValues } from '@/lib/profileForm';
import { colors, radii, sizes, spacing, textStyles } from '@/theme';

/** At the default text size. Fields that would be narrower go on separate rows. */
const MIN_WIDTH = 160;

interface PickerFieldProps {
  name: 'mood' | 'composition';
  label: string;
  options: { id: string; name: string }[];
}

/** A list field of the enclosing FormProvider: a wheel in a sheet on iOS, a dialog on Android. */
export function PickerField({ name, label, options }: PickerFieldProps): ReactElement {
  const {
    field: { value, onChange },
  } = useController<ProfileFormValues, typeof name>({ name });
  const flexBasis = MIN_WIDTH * useFontScale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const valueName = options.find(({ id }) => id === value)?.name;

  function renderPicker(props: PickerProps<string>): ReactElement {
    return (
      <Picker<string>
        {...props}
        accessibilityLabel={label}
        selectedValue={value}
        onValueChange={(id) => onChange(id)}
      >
        {options.map((option) => (
          <Picker.Item key={option.id} value={option.id} label={option.name} />
        ))}
      </Picker>
    );
  }

  const openSheet = (): void => setIsSheetOpen(true);
  const closeSheet = (): void => setIsSheetOpen(false);

  const control = (
    <View aria-hidden style={styles.control}>
      <Text numberOfLines={1} style={styles.value}>
        {valueName}
      </Text>
      <Icon name="chevron-down" size={18} />
    </View>
  );

  return (
    <View style={[styles.field, { flexBasis }]}>
      <FieldLabel label={label} />
      {Platform.OS === 'ios' ? (
        <>
          <Touchable aria-label={`${label}, ${valueName}`} onPress={openSheet}>
            {control}
          </Touchable>
          <Sheet
            visible={isSheetOpen}
            title={label}
            scrollable={false}
            onClose={closeSheet}
            footer={<Button label="Done" onPress={closeSheet} />}
          >
            {renderPicker({ itemStyle: styles.wheelItem })}
          </Sheet>
        </>
      ) : (
        <View>
          {control}
          {renderPicker({ prompt: label, style: styles.overlayPicker })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, maxWidth: '100%', gap: spacing.sm },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.control,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  value: { flex: 1 },
  wheelItem: { fontFamily: textStyles.body.fontFamily, color: colors.text },
  // The system control takes the presses unseen. TalkBack would skip it at opacity 0.
  overlayPicker: { position: 'absolute', inset: 0, width: '100%', height: '100%', opacity: 0.01 },
});
