import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { OfflinePrefetcher } from '@/components/navigation/OfflinePrefetcher';
import { MODAL_OPTIONS, STACK_OPTIONS } from '@/components/navigation/stackOptions';

const MODAL_ROUTES = new Set(['generate', 'result/[id]', 'paywall', 'score-card/[id]']);

// A deep link opens above the tabs, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout(): ReactElement {
  return (
    <>
      <OfflinePrefetcher />
      <Stack
        screenOptions={({ route }) =>
          MODAL_ROUTES.has(route.name) ? MODAL_OPTIONS : STACK_OPTIONS
        }
      />
    </>
  );
}
