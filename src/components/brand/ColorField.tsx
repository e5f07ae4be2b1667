import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FieldLabel, Icon, Touchable } from '@/components/ui';
import { playHaptic } from '@/lib/haptics';
import { addColor, type ProfileFormValues } from '@/lib/profileForm';
import { colors, radii, sizes, spacing } from '@/theme';
import { brandSwatches } from '@/theme/brand';

import { ColorSlots } from './ColorSlots';
import { HexColorInput } from './HexColorInput';

/** The `colors` and `hexDraft` fields of the enclosing FormProvider. */
export function ColorField({ maxCount }: { maxCount: number }): ReactElement {
  const { control, setError, clearErrors, setFocus } = useFormContext<ProfileFormValues>();
  const {
    field: { value: chosenColors, onChange: setColors },
  } = useController({ control, name: 'colors' });

  function changeColors(nextColors: string[]): void {
    playHaptic('selection');
    clearErrors('hexDraft');
    setColors(nextColors);
  }

  function tryAddColor(text: string): boolean {
    const addition = addColor(chosenColors, text, maxCount);
    if (addition.error === undefined) changeColors(addition.colors);
    else setError('hexDraft', { message: addition.error });
    return addition.error === undefined;
  }

  function removeColor(color: string): void {
    changeColors(chosenColors.filter((chosenColor) => chosenColor !== color));
  }

  return (
    <View style={styles.field}>
      <FieldLabel label="Colors" detail={`${chosenColors.length}/${maxCount}`} />
      <ColorSlots
        colors={chosenColors}
        slotCount={maxCount}
        onRemove={removeColor}
        onAdd={() => setFocus('hexDraft')}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.swatches}
      >
        {Object.entries(brandSwatches).map(([name, color]) => {
          const isChosen = chosenColors.includes(color);
          return (
            <Touchable
              key={color}
              role="checkbox"
              aria-label={name}
              aria-checked={isChosen}
              onPress={() => (isChosen ? removeColor(color) : tryAddColor(color))}
              style={styles.swatchTarget}
            >
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {isChosen && (
                  <View style={styles.checkmark}>
                    <Icon name="checkmark" size={14} allowFontScaling={false} />
                  </View>
                )}
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
      <HexColorInput onAdd={tryAddColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  scroller: { marginHorizontal: -spacing.screen },
  swatches: { paddingHorizontal: spacing.screen - spacing.xs },
  swatchTarget: { width: sizes.touchTarget, height: sizes.touchTarget, padding: spacing.xs },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  checkmark: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
