import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text, Touchable, useFontScale } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

export const OPTION_TILE_HEIGHT = 64;
const GAP = spacing.xs;

interface OptionTileGroupProps {
  label: string;
  /** The width that the longest label needs at the default text size. */
  minTileWidth: number;
  children: ReactNode;
}

/** A screen-wide row of equal OptionTiles. It wraps if they would be under `minTileWidth`. */
export function OptionTileGroup({
  label,
  minTileWidth,
  children,
}: OptionTileGroupProps): ReactElement {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const tileCount = Children.count(children);
  const tileWidth = minTileWidth * fontScale;
  const fitsOneRow = tileCount * (tileWidth + GAP) - GAP <= width - 2 * spacing.screen;
  const cellStyle = fitsOneRow ? styles.cell : [styles.wrappedCell, { minWidth: tileWidth }];

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {Children.map(children, (child) => (
        <View style={cellStyle}>{child}</View>
      ))}
    </View>
  );
}

interface OptionTileProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** The glyph above the label. */
  children: ReactNode;
}

export function OptionTile({ label, selected, onPress, children }: OptionTileProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      haptic="selection"
      onPress={onPress}
      style={[styles.tile, selected && styles.selectedTile]}
    >
      <View style={styles.glyph}>{children}</View>
      <Text variant="captionStrong" color={selected ? 'accent' : 'textSecondary'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  cell: { flex: 1 },
  wrappedCell: { flexGrow: 1, flexBasis: '30%' },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    minHeight: OPTION_TILE_HEIGHT,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  glyph: { minHeight: 28, justifyContent: 'center' },
});
