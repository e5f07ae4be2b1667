import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { playHaptic } from '@/lib/haptics';
import { colors, radii, sizes, spacing } from '@/theme';

export const OPTION_TILE_HEIGHT = 64;
/** The narrowest window in which five equal tiles fit the longest label. */
const MIN_EQUAL_TILES_WIDTH = 375;

interface OptionTileGroupProps {
  label: string;
  children: ReactNode;
}

/** A row of OptionTiles that wraps when their labels do not fit. */
export function OptionTileGroup({ label, children }: OptionTileGroupProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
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
  const { width, fontScale } = useWindowDimensions();
  const hasEqualWidth = width / fontScale >= MIN_EQUAL_TILES_WIDTH;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={[styles.tile, hasEqualWidth && styles.equalTile, selected && styles.selectedTile]}
    >
      <View style={styles.glyph}>{children}</View>
      <Text variant="captionStrong" color={selected ? 'accent' : 'textSecondary'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: sizes.touchTarget,
    minHeight: OPTION_TILE_HEIGHT,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  equalTile: { flexBasis: 0 },
  selectedTile: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  glyph: { height: 28, justifyContent: 'center' },
});
