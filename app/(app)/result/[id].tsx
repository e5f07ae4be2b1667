import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useThumbnail } from '@/api/thumbnails';
import { ResultScreen } from '@/components/result/ResultScreen';
import { ResultSkeleton } from '@/components/result/ResultSkeleton';
import { QueryFallback, Screen } from '@/components/ui';

export default function ResultRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const thumbnailQuery = useThumbnail(id);
  const thumbnail = thumbnailQuery.data;

  if (!thumbnail) {
    return (
      <Screen header="close" title="Your thumbnail">
        <QueryFallback query={thumbnailQuery} skeleton={<ResultSkeleton />} />
      </Screen>
    );
  }
  if (thumbnail.status !== 'ready') {
    return <Redirect href="/" />;
  }
  if (thumbnail.source === 'uploaded') {
    return <Redirect href={`/thumbnail/${id}`} />;
  }
  return <ResultScreen key={id} thumbnail={thumbnail} />;
}
