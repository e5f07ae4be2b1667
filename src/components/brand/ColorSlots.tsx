import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, useFontScale, useIconScale } from '@/components/ui';
import { calculateContrast } from '@/lib/color';
import { colors as themeColors, radii, sizes, spacing } from '@/theme';

/** The width of a hex code at the normal text size. Larger text wraps the slots. */
const MIN_SLOT_WIDTH = 48;

interface ColorSlotsProps {
  colors: string[];
  slotCount: number;
  onRemove: (color: string) => void;
  onAdd: () => void;
}

/** The chosen colors in order, followed by the free slots. Pressing a color removes it. */
export function ColorSlots({ colors, slotCount, onRemove, onAdd }: ColorSlotsProps): ReactElement {
  const cellStyle = [styles.cell, { minWidth: MIN_SLOT_WIDTH * useFontScale() }];
  const slotStyle = [styles.slot, { minHeight: sizes.control * useIconScale() }];
  return (
    <View style={styles.row}>
      {colors.map((color) => {
        const contentColor = selectContentColor(color);
        return (
          <View key={color} style={cellStyle}>
            <Touchable
              aria-label={`Remove ${color}`}
              onPress={() => onRemove(color)}
              style={[slotStyle, { backgroundColor: color }]}
            >
              <Icon name="close" size={16} color={contentColor} />
              <Text
                variant="captionStrong"
                numberOfLines={1}
                color={contentColor}
                style={styles.code}
              >
                {color.slice(1)}
              </Text>
            </Touchable>
          </View>
        );
      })}
      {Array.from({ length: slotCount - colors.length }, (_, index) => (
        <View key={index} style={cellStyle}>
          {index === 0 ? (
            <Touchable
              aria-label="Type a hex code"
              onPress={onAdd}
              style={[slotStyle, styles.freeSlot]}
            >
              <Icon name="add" color="textSecondary" />
            </Touchable>
          ) : (
            <View style={[slotStyle, styles.freeSlot]} />
          )}
        </View>
      ))}
    </View>
  );
}

function selectContentColor(background: string): 'text' | 'textInverse' {
  const darkContrast = calculateContrast(background, themeColors.text);
  return darkContrast >= calculateContrast(background, themeColors.textInverse)
    ? 'text'
    : 'textInverse';
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2 },
  cell: { flex: 1 },
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.frame,
    borderWidth: 1,
    borderColor: themeColors.controlBorder,
  },
  freeSlot: { borderStyle: 'dashed', backgroundColor: themeColors.track },
  code: { fontSize: 11 },
});
