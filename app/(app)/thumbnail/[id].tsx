import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getErrorCode } from '@/api/errors';
import { useThumbnail } from '@/api/thumbnails';
import { DeleteThumbnailButton } from '@/components/detail/DeleteThumbnailButton';
import { DetailSkeleton } from '@/components/detail/DetailSkeleton';
import { ThumbnailActions } from '@/components/detail/ThumbnailActions';
import { ThumbnailHistory } from '@/components/detail/ThumbnailHistory';
import { ThumbnailOverview } from '@/components/detail/ThumbnailOverview';
import { getThumbnailTitle } from '@/components/thumbnail';
import { QueryFallback, RefreshErrorNotice, Screen } from '@/components/ui';

export default function ThumbnailDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useThumbnail(id);
  const thumbnail = query.data;

  // A thumbnail that was deleted on another device can still be in the cache.
  if (!thumbnail || getErrorCode(query.error) === 'not_found') {
    return (
      <Screen title="Thumbnail">
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }

  return (
    <Screen
      title={getThumbnailTitle(thumbnail)}
      headerRight={<DeleteThumbnailButton thumbnailId={thumbnail.id} />}
      offlineMessage="You're offline. Showing a saved copy."
      onRefresh={query.refetch}
    >
      <RefreshErrorNotice query={query} />
      <ThumbnailOverview thumbnail={thumbnail} />
      <ThumbnailActions thumbnail={thumbnail} />
      <ThumbnailHistory thumbnail={thumbnail} isPartial={query.isPlaceholderData} />
    </Screen>
  );
}
