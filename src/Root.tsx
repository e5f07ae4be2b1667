import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';

import { setApiBaseUrl } from '@/api/client';
import { connectQueryManagers } from '@/api/network';
import type { Device } from '@/device';
import { Providers } from '@/Providers';
import { restoreSession } from '@/services/session';
import { fontAssets } from '@/theme';

interface RootProps {
  apiUrl: string;
  device: Device;
}

const routes = require.context('../app', true, /\.tsx$/);

void SplashScreen.preventAutoHideAsync();

/** The whole app. It keeps the splash screen until the fonts and the stored session have loaded. */
export function Root({ apiUrl, device }: RootProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isSessionRestored, setIsSessionRestored] = useState(false);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    setApiBaseUrl(apiUrl);
    connectQueryManagers();
    // If the token is unreadable, the app opens signed out.
    void restoreSession(device).finally(() => setIsSessionRestored(true));
  }, [apiUrl, device]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Providers device={device}>
      <ExpoRoot context={routes} />
    </Providers>
  );
}
