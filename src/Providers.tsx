import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { queryClient } from '@/api/queryClient';
import { onSessionEnd } from '@/api/session';
import { FontScaleContext } from '@/components/ui/fontScale';
import { DeviceContext, type Device } from '@/device';
import { clearAccountData } from '@/services/session';

/** The contexts that every screen needs. expo-router adds the safe area's. */
export function Providers({
  device,
  children,
}: PropsWithChildren<{ device: Device }>): ReactElement {
  const { fontScale } = useWindowDimensions();

  useEffect(() => onSessionEnd(() => clearAccountData(device)), [device]);

  return (
    <DeviceContext value={device}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <FontScaleContext value={fontScale}>{children}</FontScaleContext>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </DeviceContext>
  );
}
