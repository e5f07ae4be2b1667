import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOnline } from '@/api/network';
import type { ThumbnailList } from '@/api/thumbnails';
import { Notice } from '@/components/ui';
import { colors } from '@/theme';

interface NextPageStatusProps extends Pick<ThumbnailList, 'query'> {
  style?: StyleProp<ViewStyle>;
}

/** A thumbnail list's footer: the loading, error or offline state of its next page. */
export function NextPageStatus({ query, style }: NextPageStatusProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (!query.hasNextPage) return null;
  if (!isOnline) {
    return (
      <Notice
        icon="cloud-offline-outline"
        message="Older thumbnails will load when you're back online."
        style={style}
      />
    );
  }
  if (query.isFetchNextPageError && !query.isFetching) {
    return (
      <Notice
        tone="error"
        message="Couldn't load older thumbnails."
        actionLabel="Retry"
        onAction={() => void query.fetchNextPage()}
        style={style}
      />
    );
  }
  return (
    <ActivityIndicator aria-label="Loading older thumbnails" color={colors.accent} style={style} />
  );
}
