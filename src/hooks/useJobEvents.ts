import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { openJobEvents } from '@/api/jobEvents';
import { useIsOnline } from '@/api/network';
import type { JobEvent } from '@/api/types';

/** Passes job events to `onEvent` while `isEnabled`, the screen is focused and the phone is online. */
export function useJobEvents(onEvent: (event: JobEvent) => void, isEnabled = true): void {
  const handleEvent = useEffectEvent(onEvent);
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const shouldConnect = isEnabled && isFocused && isOnline;

  useEffect(() => {
    return shouldConnect ? openJobEvents((event) => handleEvent(event)) : undefined;
  }, [shouldConnect]);
}
