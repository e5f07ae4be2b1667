import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOnline } from '@/api/network';
import { useDelayedFlag } from '@/hooks/useDelayedFlag';

import { Notice } from './Notice';

/** A network without internet access fails a request only at its timeout, which is much later. */
const SLOW_REFETCH_MS = 4_000;

interface RefreshErrorNoticeProps {
  query: { isRefetchError: boolean; isRefetching: boolean; refetch: () => unknown };
  style?: StyleProp<ViewStyle>;
}

/** Says that the screen shows cached data because `query` failed to refetch or is slow to. */
export function RefreshErrorNotice({ query, style }: RefreshErrorNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  const isSlow = useDelayedFlag(query.isRefetching, SLOW_REFETCH_MS);
  if (!isOnline || !(query.isRefetchError || isSlow)) return null;
  if (!query.isRefetchError) {
    return <Notice message="Still connecting. Showing what's saved." style={style} />;
  }
  return (
    <Notice
      tone="warning"
      message="Couldn't refresh. Showing what's saved."
      actionLabel={query.isRefetching ? 'Retrying…' : 'Retry'}
      onAction={query.refetch}
      style={style}
    />
  );
}
