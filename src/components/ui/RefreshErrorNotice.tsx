import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOnline } from '@/api/network';

import { Notice } from './Notice';

interface RefreshErrorNoticeProps {
  query: { isRefetchError: boolean; isFetching: boolean; refetch: () => unknown };
  style?: StyleProp<ViewStyle>;
}

/** Says that the screen shows cached data because `query` failed to refetch. */
export function RefreshErrorNotice({ query, style }: RefreshErrorNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (!query.isRefetchError || !isOnline) return null;
  return (
    <Notice
      tone="warning"
      message="Couldn't refresh. Showing what's saved."
      actionLabel={query.isFetching ? 'Retrying…' : 'Retry'}
      onAction={query.refetch}
      style={style}
    />
  );
}
