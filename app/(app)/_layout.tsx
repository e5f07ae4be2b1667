import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement } from 'react';

import { OfflinePrefetcher } from '@/components/navigation/OfflinePrefetcher';
import { FADE_OPTIONS, MODAL_OPTIONS, STACK_OPTIONS } from '@/components/navigation/stackOptions';
import { useDetachedJobRefresh } from '@/hooks/useDetachedJobRefresh';

const ROUTE_OPTIONS: Record<string, NativeStackNavigationOptions> = {
  generate: MODAL_OPTIONS,
  paywall: MODAL_OPTIONS,
  'score-card/[id]': MODAL_OPTIONS,
  'result/[id]': FADE_OPTIONS,
};

// A deep link opens above the tabs, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout(): ReactElement {
  useDetachedJobRefresh();

  return (
    <>
      <OfflinePrefetcher />
      <Stack screenOptions={({ route }) => ROUTE_OPTIONS[route.name] ?? STACK_OPTIONS} />
    </>
  );
}
