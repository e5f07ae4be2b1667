import { useEffect } from 'react';

import { subscribeToJobEvents } from '@/api/jobEvents';
import { useIsOnline } from '@/api/network';
import { AI_TIMEOUT_MS, refreshJobQueries } from '@/services/aiRequest';

/** Shows the result of a job whose request was lost to a restart or a disconnection. */
export function useDetachedJobRefresh(): void {
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return undefined;
    const unsubscribe = subscribeToJobEvents(({ status }) => {
      if (status === 'ready') refreshJobQueries();
    });
    // A job that started before this launch or reconnection ends within AI_TIMEOUT_MS.
    const timer = setTimeout(unsubscribe, AI_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isOnline]);
}
