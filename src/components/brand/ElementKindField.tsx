import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { ElementKind } from '@/api/types';
import { OptionTile, OptionTileGroup } from '@/components/options/OptionTile';
import { FieldLabel, Icon, Text, type IconName } from '@/components/ui';
import { ELEMENT_KINDS, type ElementFormValues } from '@/lib/elementForm';
import { spacing } from '@/theme';

const MIN_TILE_WIDTH = 60;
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
      <OptionTileGroup label="Kind" minTileWidth={MIN_TILE_WIDTH}>
        {KIND_ICONS.map(([kind, icon]) => (
          <OptionTile
            key={kind}
            label={ELEMENT_KINDS[kind].name}
            selected={kind === value}
            onPress={() => onChange(kind)}
          >
            <Icon name={icon} size={22} color={kind === value ? 'accent' : 'textSecondary'} />
          </OptionTile>
        ))}
      </OptionTileGroup>
      <Text variant="caption" color="textSecondary">
        {ELEMENT_KINDS[value].description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
