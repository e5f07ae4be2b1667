import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useIsSignedIn } from '@/api/session';
import { EmptyState, Screen } from '@/components/ui';

export default function NotFoundScreen(): ReactElement {
  const isSignedIn = useIsSignedIn();

  return (
    <Screen header="none">
      <EmptyState
        icon="compass-outline"
        title="This link goes nowhere"
        message="It may be incomplete, or meant for a newer version of the app."
        actionLabel={isSignedIn ? 'Go to Home' : 'Go to sign-in'}
        onAction={() => router.replace(isSignedIn ? '/' : '/welcome')}
      />
    </Screen>
  );
}
