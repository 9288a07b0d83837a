import type { DayScore } from '../../types/score';
import { isWindowSafe } from '../scoring/hazards';
import { listSitWindows } from '../scoring/listSitWindows';

export function hasUnsafeWindow(dayScore: DayScore): boolean {
  return listSitWindows(dayScore).some(window => !isWindowSafe(window));
}
