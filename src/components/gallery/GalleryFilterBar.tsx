import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useConfig } from '@/api/config';
import type { PlatformId, StyleId, ThumbnailSource } from '@/api/types';
import { STYLE_TILES } from '@/components/generate/styleTiles';
import type { DateRange } from '@/lib/dateRange';
import { PLATFORM_ICONS } from '@/lib/platformIcons';
import { radii, spacing } from '@/theme';

import { DateFilter } from './DateFilter';
import { OptionFilter, type FilterOption } from './OptionFilter';

const SOURCE_OPTIONS: FilterOption<ThumbnailSource>[] = [
  { id: 'generated', name: 'Generated', icon: 'sparkles-outline' },
  { id: 'uploaded', name: 'Uploaded', icon: 'cloud-upload-outline' },
];

export interface GalleryFilters {
  platform?: PlatformId;
  style?: StyleId;
  source?: ThumbnailSource;
  dateRange?: DateRange;
}

interface GalleryFilterBarProps {
  value: GalleryFilters;
  onChange: (value: GalleryFilters) => void;
}

export function GalleryFilterBar({ value, onChange }: GalleryFilterBarProps): ReactElement {
  const { data: config } = useConfig();
  const platformOptions = (config?.platforms ?? []).map((platform) => ({
    ...platform,
    icon: PLATFORM_ICONS[platform.id],
  }));
  const styleOptions = (config?.styles ?? []).map((style) => ({
    ...style,
    leading: <Image source={STYLE_TILES[style.id]} alt="" style={styles.styleTile} />,
  }));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <OptionFilter
        name="Platform"
        allLabel="All platforms"
        options={platformOptions}
        value={value.platform}
        onChange={(platform) => onChange({ ...value, platform })}
      />
      <OptionFilter
        name="Style"
        allLabel="All styles"
        options={styleOptions}
        value={value.style}
        onChange={(style) => onChange({ ...value, style })}
      />
      <OptionFilter
        name="Source"
        allLabel="All sources"
        options={SOURCE_OPTIONS}
        value={value.source}
        onChange={(source) => onChange({ ...value, source })}
      />
      <DateFilter
        value={value.dateRange}
        onChange={(dateRange) => onChange({ ...value, dateRange })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  styleTile: { width: 64, height: 36, marginVertical: -6, borderRadius: radii.image },
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
});
