import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useConfig } from '@/api/config';
import type { Platform, PlatformId } from '@/api/types';
import { FieldLabel, Skeleton } from '@/components/ui';
import { formatDimensions } from '@/lib/format';
import { colors, radii, spacing } from '@/theme';
import { OPTION_TILE_HEIGHT, OptionTile, OptionTileGroup } from '@/components/options/OptionTile';

// Every outline has this area, so that no platform looks more important than another.
const OUTLINE_AREA = 400;
const MIN_TILE_WIDTH = 63;

interface PlatformPickerProps {
  value: PlatformId | undefined;
  onChange: (platformId: PlatformId) => void;
  label?: string;
}

export function PlatformPicker({
  value,
  onChange,
  label = 'Where is it going?',
}: PlatformPickerProps): ReactElement {
  const platforms = useConfig().data?.platforms;
  const selected = platforms?.find((platform) => platform.id === value);

  return (
    <View style={styles.container}>
      <FieldLabel
        label={label}
        detail={selected && formatDimensions(selected.width, selected.height)}
      />
      {platforms ? (
        <OptionTileGroup label={label} minTileWidth={MIN_TILE_WIDTH}>
          {platforms.map((platform) => (
            <OptionTile
              key={platform.id}
              label={platform.name}
              selected={platform.id === value}
              onPress={() => onChange(platform.id)}
            >
              <PlatformOutline platform={platform} selected={platform.id === value} />
            </OptionTile>
          ))}
        </OptionTileGroup>
      ) : (
        <Skeleton height={OPTION_TILE_HEIGHT} radius={radii.control} />
      )}
    </View>
  );
}

interface PlatformOutlineProps {
  platform: Platform;
  selected?: boolean;
}

/** A small rectangle with the platform's aspect ratio. */
export function PlatformOutline({ platform, selected }: PlatformOutlineProps): ReactElement {
  const scale = Math.sqrt(OUTLINE_AREA / (platform.width * platform.height));
  const size = {
    width: Math.round(platform.width * scale),
    height: Math.round(platform.height * scale),
  };
  return <View style={[styles.outline, size, selected && styles.selectedOutline]} />;
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  outline: { borderRadius: 3, borderWidth: 2, borderColor: colors.textSecondary },
  selectedOutline: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
});
