import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Style, StyleId, StyleProfile } from '@/api/types';
import { ProfilePreview } from '@/components/brand/ProfilePreview';
import { ImageOption } from '@/components/options/ImageOption';
import { FieldLabel, useIsLargeText } from '@/components/ui';
import { spacing } from '@/theme';

import { STYLE_TILES } from './styleTiles';

const TILE_ASPECT_RATIO = 16 / 9;

interface StyleGridProps {
  presets: Style[];
  profiles: StyleProfile[];
  styleId: StyleId;
  profileId: string | null;
  onSelectStyle: (styleId: StyleId) => void;
  onSelectProfile: (profileId: string) => void;
}

export function StyleGrid({
  presets,
  profiles,
  styleId,
  profileId,
  onSelectStyle,
  onSelectProfile,
}: StyleGridProps): ReactElement {
  const cellStyle = useIsLargeText() ? styles.wideCell : styles.cell;
  const selectedProfile = profiles.find(({ id }) => id === profileId);
  const selected = selectedProfile ?? presets.find(({ id }) => id === styleId);

  return (
    <View style={styles.container}>
      <FieldLabel label="Style" detail={selected?.name} />
      <View role="radiogroup" aria-label="Style" style={styles.grid}>
        {profiles.map((profile) => (
          <ImageOption
            key={profile.id}
            role="radio"
            label={profile.name}
            aspectRatio={TILE_ASPECT_RATIO}
            checked={profile === selected}
            onPress={() => onSelectProfile(profile.id)}
            style={cellStyle}
          >
            <ProfilePreview profile={profile} />
          </ImageOption>
        ))}
        {presets.map((preset) => (
          <ImageOption
            key={preset.id}
            role="radio"
            label={preset.name}
            aspectRatio={TILE_ASPECT_RATIO}
            checked={preset === selected}
            onPress={() => onSelectStyle(preset.id)}
            style={cellStyle}
          >
            <Image source={STYLE_TILES[preset.id]} alt="" style={StyleSheet.absoluteFill} />
          </ImageOption>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.xs,
  },
  cell: { width: '33.33%', paddingHorizontal: spacing.xs },
  wideCell: { width: '50%', paddingHorizontal: spacing.xs },
});
