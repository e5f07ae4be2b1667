import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { STACK_OPTIONS } from '@/components/navigation/stackOptions';

export const unstable_settings = { anchor: 'welcome' };

export default function AuthLayout(): ReactElement {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
