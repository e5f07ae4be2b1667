import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useConfig } from '@/api/config';
import { useThumbnail } from '@/api/thumbnails';
import { HeadlineScreen } from '@/components/headline/HeadlineScreen';
import { ResultSkeleton } from '@/components/result/ResultSkeleton';
import { QueryFallback, Screen } from '@/components/ui';

export default function HeadlineRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const thumbnailQuery = useThumbnail(id);
  const configQuery = useConfig();
  const thumbnail = thumbnailQuery.data;

  if (!thumbnail || !configQuery.data) {
    return (
      <Screen title="Edit headline">
        <QueryFallback
          query={thumbnail ? configQuery : thumbnailQuery}
          skeleton={<ResultSkeleton />}
        />
      </Screen>
    );
  }
  if (thumbnail.source === 'uploaded') {
    return <Redirect href={`/thumbnail/${id}`} />;
  }
  return <HeadlineScreen thumbnail={thumbnail} config={configQuery.data} />;
}
