import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { subscribeToJobEvents, type JobEventListener } from '@/api/jobEvents';
import { useIsOnline } from '@/api/network';

/** Passes job events to `listener` while the screen is focused and the phone is online. */
export function useJobEvents(listener: JobEventListener): void {
  const handleEvent = useEffectEvent(listener);
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();

  useEffect(() => {
    return isFocused && isOnline ? subscribeToJobEvents((event) => handleEvent(event)) : undefined;
  }, [isFocused, isOnline]);
}
