import type { DayScore } from '../../types/score';
import { isWindowSafe } from '../scoring/hazards';

export function hasUnsafeWindow({
  morningWindow,
  eveningWindow,
}: DayScore): boolean {
  return [morningWindow, eveningWindow].some(
    window => window !== null && !isWindowSafe(window),
  );
}
