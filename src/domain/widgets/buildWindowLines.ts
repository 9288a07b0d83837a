import type { DayScore, SitWindow } from '../../types/score';
import type { Translate } from '../../types/translate';
import type { WidgetLine } from '../../types/widget';
import { formatClockTime, formatTimeRange } from '../format/formatTime';
import { isWindowSafe } from '../scoring/hazards';
import {
  listRemainingWindows,
  listSitWindows,
} from '../scoring/listSitWindows';
import { findRecommendedWindow } from '../scoring/recommendedWindow';

/** `narrow` is one of the three columns of the medium widget. */
export type ColumnWidth = 'narrow' | 'wide';

export interface LineOptions {
  t: Translate;
  timeZone: string;
  /** Epoch milliseconds at which the lines are shown. */
  time: number;
  columnWidth: ColumnWidth;
}

/** Returns one hazard. The hazard of a window other than `shownWindow` gets that window's start time. */
function buildHazardLine(
  shownWindow: SitWindow,
  remainingWindows: SitWindow[],
  { t, timeZone }: LineOptions,
): WidgetLine | null {
  const window =
    remainingWindows.find(candidate => !isWindowSafe(candidate)) ?? shownWindow;
  const [hazard] = window.hazards;
  if (!hazard) {
    return null;
  }
  const name = t(`sit.hazard.${hazard}`);
  const startTime = formatClockTime(timeZone, window.start);
  return {
    icon: hazard,
    text: window === shownWindow ? name : `${name} ${startTime}`,
  };
}

function buildLegalNightLine(
  { legalNightBoundary }: SitWindow,
  { t, timeZone, columnWidth }: LineOptions,
): WidgetLine | null {
  if (!legalNightBoundary) {
    return null;
  }
  const text = t(
    `widgets.legalNight.${columnWidth}.${legalNightBoundary.kind}`,
    {
      time: formatClockTime(timeZone, legalNightBoundary.time),
    },
  );
  return { icon: 'night', text };
}

/** Returns the best window that has not ended, preferring a safe one, followed by its notes. */
export function buildWindowLines(
  dayScore: DayScore,
  options: LineOptions,
): WidgetLine[] {
  const { t, timeZone, time } = options;
  const remainingWindows = listRemainingWindows(dayScore, time);
  const window = findRecommendedWindow(dayScore, time) ?? remainingWindows[0];
  if (!window) {
    const hasWindows = listSitWindows(dayScore).length > 0;
    const key = hasWindows ? 'widgets.windowsEnded' : 'widgets.noWindow';
    return [{ icon: null, text: t(key) }];
  }
  return [
    { icon: window.kind, text: formatTimeRange(timeZone, window) },
    buildHazardLine(window, remainingWindows, options),
    buildLegalNightLine(window, options),
  ].filter(line => line !== null);
}
