import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Font, FontId } from '@/api/types';
import { FieldLabel, Text, Touchable, useFontScale } from '@/components/ui';
import { toggleFont, type ProfileFormValues } from '@/lib/profileForm';
import { colors, radii, selectedBorder, sizes, spacing, textStyles } from '@/theme';

import { BrandFontText } from './BrandFontText';

interface FontFieldProps {
  fonts: Font[];
  maxCount: number;
}

function describeChoice(fonts: Font[], chosenIds: FontId[]): string {
  const [first, second] = chosenIds.map((id) => fonts.find((font) => font.id === id)?.name);
  if (!first) return 'Pick one for the headline, and another for its last line.';
  return second
    ? `${first} for the headline, ${second} for its last line.`
    : `${first} for the headline. Pick another for its last line.`;
}

/** The `fonts` field of the enclosing FormProvider. */
export function FontField({ fonts, maxCount }: FontFieldProps): ReactElement {
  const {
    field: { value: chosenIds, onChange },
  } = useController<ProfileFormValues, 'fonts'>({ name: 'fonts' });
  const fontSize = textStyles.body.fontSize * useFontScale();

  return (
    <View style={styles.field}>
      <FieldLabel label="Fonts" detail={`${chosenIds.length}/${maxCount}`} />
      <View style={styles.options}>
        {fonts.map(({ id, name }) => {
          const index = chosenIds.indexOf(id);
          const isChosen = index >= 0;
          return (
            <Touchable
              key={id}
              role="checkbox"
              aria-label={name}
              aria-checked={isChosen}
              haptic="selection"
              onPress={() => onChange(toggleFont(chosenIds, id, maxCount))}
              style={[styles.option, isChosen && selectedBorder]}
            >
              <BrandFontText
                fontId={id}
                size={fontSize}
                color={isChosen ? colors.accent : colors.text}
              >
                {name}
              </BrandFontText>
              {isChosen && (
                <View style={styles.badge}>
                  <Text variant="captionStrong" color="textInverse" allowFontScaling={false}>
                    {index + 1}
                  </Text>
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
      <Text variant="caption" color="textSecondary">
        {describeChoice(fonts, chosenIds)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
