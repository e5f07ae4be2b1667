import { useEffect, useState } from 'react';

/** Reports whether `flag` has been true for `delayMs` without interruption. */
export function useDelayedFlag(flag: boolean, delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!flag) return undefined;
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [flag, delayMs]);

  return flag && hasElapsed;
}
