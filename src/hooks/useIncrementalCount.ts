import { startTransition, useEffect, useState } from 'react';

/**
 * Returns a count that rises from `initialCount` to `totalCount`, by 1 per commit. Each step is a
 * transition, so React yields to input between the steps.
 */
export function useIncrementalCount(
  initialCount: number,
  totalCount: number,
): number {
  const [count, setCount] = useState(initialCount);

  useEffect(() => {
    if (count < totalCount) {
      startTransition(() => setCount(count + 1));
    }
  }, [count, totalCount]);

  return Math.min(count, totalCount);
}
