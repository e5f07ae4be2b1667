import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useIsSignedIn } from '@/api/session';
import { Frame } from '@/components/navigation/Frame';
import { FADE_OPTIONS } from '@/components/navigation/stackOptions';
import { ToastHost } from '@/components/ui';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

export default function RootLayout(): ReactElement {
  const isSignedIn = useIsSignedIn();

  return (
    <Frame>
      <StatusBar style="dark" />
      <Stack screenOptions={FADE_OPTIONS}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </Frame>
  );
}
