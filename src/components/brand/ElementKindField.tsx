import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { ElementKind } from '@/api/types';
import { FieldLabel, Icon, Text, Touchable, type IconName } from '@/components/ui';
import { ELEMENT_KINDS, type ElementFormValues } from '@/lib/elementForm';
import { playHaptic } from '@/lib/haptics';
import { colors, radii, spacing } from '@/theme';
import { selectedBorder } from '@/theme/selection';

const KIND_ICONS: [ElementKind, IconName][] = [
  ['logo', 'shield-outline'],
  ['overlay', 'layers-outline'],
  ['motif', 'sparkles-outline'],
];

/** The `kind` field of the enclosing FormProvider. */
export function ElementKindField(): ReactElement {
  const {
    field: { value, onChange },
  } = useController<ElementFormValues, 'kind'>({ name: 'kind' });

  return (
    <View style={styles.field}>
      <FieldLabel label="Kind" />
      <View role="radiogroup" aria-label="Kind" style={styles.options}>
        {KIND_ICONS.map(([kind, icon]) => {
          const color = kind === value ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={kind}
              role="radio"
              aria-label={ELEMENT_KINDS[kind].name}
              aria-checked={kind === value}
              onPress={() => {
                playHaptic('selection');
                onChange(kind);
              }}
              style={[styles.option, kind === value && selectedBorder]}
            >
              <Icon name={icon} size={22} color={color} />
              <Text variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {ELEMENT_KINDS[kind].name}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Text variant="caption" color="textSecondary">
        {ELEMENT_KINDS[value].description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
