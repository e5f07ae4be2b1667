import type { ReactElement } from 'react';

import { useAnalytics } from '@/api/analytics';
import { AnalyticsReport } from '@/components/analytics/AnalyticsReport';
import { AnalyticsSkeleton } from '@/components/analytics/AnalyticsSkeleton';
import { QueryFallback, RefreshErrorNotice, Screen, Text } from '@/components/ui';
import { formatCount } from '@/lib/format';

export default function AnalyticsScreen(): ReactElement {
  const query = useAnalytics();
  const gradeCount = query.data?.gradeCount ?? 0;

  return (
    <Screen
      header="tab"
      title="Analytics"
      headerRight={
        gradeCount > 0 && (
          <Text variant="caption" color="textSecondary">
            {formatCount(gradeCount, 'grade')}
          </Text>
        )
      }
      offlineMessage="You're offline. Showing saved scores."
      onRefresh={query.refetch}
    >
      <RefreshErrorNotice query={query} />
      {query.data ? (
        <AnalyticsReport analytics={query.data} />
      ) : (
        <QueryFallback query={query} skeleton={<AnalyticsSkeleton />} />
      )}
    </Screen>
  );
}
