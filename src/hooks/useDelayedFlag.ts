import { useEffect, useState } from 'react';

/** Returns true once `isActive` has been true for `delayMs` without interruption. */
export function useDelayedFlag(isActive: boolean, delayMs: number): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setHasDelayElapsed(true), delayMs);
    return () => {
      clearTimeout(timeoutId);
      setHasDelayElapsed(false);
    };
  }, [isActive, delayMs]);
  return isActive && hasDelayElapsed;
}
