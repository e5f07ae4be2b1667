import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Font } from '@/api/types';
import { FieldLabel, Text, Touchable } from '@/components/ui';
import { playHaptic } from '@/lib/haptics';
import { toggleFont, type ProfileFormValues } from '@/lib/profileForm';
import { colors, radii, sizes, spacing } from '@/theme';

import { BrandFontText } from './BrandFontText';

interface FontFieldProps {
  fonts: Font[];
  maxCount: number;
}

/** The `fonts` field of the enclosing FormProvider. */
export function FontField({ fonts, maxCount }: FontFieldProps): ReactElement {
  const {
    field: { value: chosenIds, onChange },
  } = useController<ProfileFormValues, 'fonts'>({ name: 'fonts' });

  return (
    <View style={styles.field}>
      <FieldLabel label="Fonts" detail={`${chosenIds.length}/${maxCount}`} />
      <View style={styles.grid}>
        {fonts.map(({ id, name }) => {
          const index = chosenIds.indexOf(id);
          const isChosen = index >= 0;
          return (
            <Touchable
              key={id}
              role="checkbox"
              aria-label={name}
              aria-checked={isChosen}
              onPress={() => {
                playHaptic('selection');
                onChange(toggleFont(chosenIds, id, maxCount));
              }}
              style={[styles.option, isChosen && styles.chosen]}
            >
              <BrandFontText fontId={id} size={14} color={isChosen ? colors.accent : colors.text}>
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
        The first font sets the headline. A second one sets its last line.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  chosen: {
    borderColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: colors.accent,
  },
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
