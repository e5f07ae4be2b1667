import { onlineManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Device } from '@/device';
import { Providers } from '@/Providers';

import { createFakeDevice } from './fakeDevice';

// expo-router's testing library replaces Reanimated with a mock that lacks useReducedMotion.
jest.dontMock('react-native-reanimated');

interface RenderOptions {
  /** Methods that replace the fake Device's. */
  device?: Partial<Device>;
}

interface RenderedComponent {
  device: ReturnType<typeof createFakeDevice>;
}

interface RenderedApp extends RenderedComponent {
  getPathname(): string;
  getSearchParams(): Record<string, string | string[]>;
}

/** Returns the providers as a `wrapper`, for `renderHook`. */
export function createWrapper(device: Device = createFakeDevice()) {
  return function Wrapper({ children }: PropsWithChildren): ReactElement {
    return (
      <Providers device={device}>
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </Providers>
    );
  };
}

/** Renders the app's real routes at `url`. expo-router switches Jest to fake timers. */
export async function renderApp(url: string, options: RenderOptions = {}): Promise<RenderedApp> {
  const device = createFakeDevice(options.device);
  const { getPathname, getSearchParams } = renderRouter('./app', {
    initialUrl: url,
    wrapper: createWrapper(device),
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { device, getPathname, getSearchParams };
}

/** Renders one component inside the providers, without a router. */
export function renderWithProviders(
  element: ReactElement,
  options: RenderOptions = {},
): RenderedComponent {
  const device = createFakeDevice(options.device);
  render(element, { wrapper: createWrapper(device) });
  return { device };
}

export function setOnline(isOnline: boolean): void {
  act(() => onlineManager.setOnline(isOnline));
}
