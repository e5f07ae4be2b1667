import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { HeadlinePosition } from '@/api/types';
import { OptionTile, OptionTileGroup } from '@/components/options/OptionTile';
import { FieldLabel } from '@/components/ui';
import type { PositionChoice } from '@/lib/headline';
import { colors, spacing } from '@/theme';

const MIN_TILE_WIDTH = 50;
const OPTIONS: { position: PositionChoice; label: string }[] = [
  { position: 'left', label: 'Left' },
  { position: 'right', label: 'Right' },
  { position: 'top', label: 'Top' },
  { position: 'bottom', label: 'Bottom' },
  { position: 'none', label: 'None' },
];

/** Aligns a container's children to each side of it. */
const POSITION_ALIGNMENTS: Record<HeadlinePosition, ViewStyle> = {
  left: { alignItems: 'flex-start', justifyContent: 'center' },
  right: { alignItems: 'flex-end', justifyContent: 'center' },
  top: { alignItems: 'center', justifyContent: 'flex-start' },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
};

interface PositionPickerProps {
  value: PositionChoice;
  onChange: (position: PositionChoice) => void;
}

export function PositionPicker({ value, onChange }: PositionPickerProps): ReactElement {
  return (
    <View style={styles.container}>
      <FieldLabel label="Position" />
      <OptionTileGroup label="Position" minTileWidth={MIN_TILE_WIDTH}>
        {OPTIONS.map(({ position, label }) => (
          <OptionTile
            key={position}
            label={label}
            selected={position === value}
            onPress={() => onChange(position)}
          >
            <PositionGlyph position={position} selected={position === value} />
          </OptionTile>
        ))}
      </OptionTileGroup>
    </View>
  );
}

interface PositionGlyphProps {
  position: PositionChoice;
  selected: boolean;
}

function PositionGlyph({ position, selected }: PositionGlyphProps): ReactElement {
  const color = selected ? colors.accent : colors.textSecondary;
  if (position === 'none') {
    return <View style={[styles.glyph, { borderColor: color }]} />;
  }
  return (
    <View style={[styles.glyph, POSITION_ALIGNMENTS[position], { borderColor: color }]}>
      <View style={[styles.line, { width: 14, backgroundColor: color }]} />
      <View style={[styles.line, { width: 9, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  glyph: { gap: 2, width: 36, height: 24, padding: 2, borderRadius: 4, borderWidth: 2 },
  line: { height: 2, borderRadius: 1 },
});
