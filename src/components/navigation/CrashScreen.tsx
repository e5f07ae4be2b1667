import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/components/ui';

/** Replaces the navigator after a screen throws while rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen header="none">
      <EmptyState
        icon="bandage-outline"
        title="Something went wrong"
        message="Your thumbnails and grades are safe. Reload to carry on."
        actionLabel="Reload"
        actionIcon="refresh"
        onAction={retry}
      />
    </Screen>
  );
}
