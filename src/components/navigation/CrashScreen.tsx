import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { useIsOnline } from '@/api/network';
import { queryClient } from '@/api/queryClient';
import { EmptyState, Screen } from '@/components/ui';

/** Replaces the navigator after a screen throws while rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const isOnline = useIsOnline();

  function reloadApp(): void {
    // A cached response that caused the error would cause it again. Offline, the cache is needed.
    if (isOnline) queryClient.removeQueries();
    void retry();
  }

  return (
    <Screen header="none">
      <EmptyState
        icon="bandage-outline"
        title="Something went wrong"
        message="Your thumbnails and grades are safe. Reload to carry on."
        actionLabel="Reload"
        actionIcon="refresh"
        onAction={reloadApp}
      />
    </Screen>
  );
}
