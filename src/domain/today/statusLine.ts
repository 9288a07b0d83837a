import type { Location } from '../../types/location';
import type { DayForecast, SitWindow } from '../../types/score';
import { MS_PER_MINUTE } from '../../utils/calendar';
import { computeAdjacentAstroDays } from '../astro/computeAstroDay';
import { computeMoonIllumination } from '../astro/moonPhase';
import { getMoonVisibility } from '../astro/moonVisibility';
import { isWindowSafe } from '../scoring/hazards';
import { listRemainingWindows } from '../scoring/listSitWindows';
import { findRecommendedWindow } from '../scoring/recommendedWindow';
import { findNextLightChange, type LightChange } from './lightChanges';
import { getPolarPeriod, type PolarPeriod } from './polarPeriod';

const LIGHT_COUNTDOWN_MS = 90 * MS_PER_MINUTE;

export interface MoonStatus {
  kind: 'moon';
  illumination: number;
  isUp: boolean;
  /** The next moonrise or moonset. */
  until: number | null;
}

/** The subject of the line beside the score ring. */
export type StatusLine =
  | { kind: 'hazard' | 'reasons'; window: SitWindow }
  | { kind: 'lightChange'; change: LightChange }
  | MoonStatus
  | { kind: PolarPeriod | 'noWindow' | 'windowsOver' };

function getStatusWithoutWindow({ astro, scores }: DayForecast): StatusLine {
  const { morningWindow, eveningWindow } = scores.general;
  if (morningWindow || eveningWindow) {
    return { kind: 'windowsOver' };
  }
  return { kind: getPolarPeriod(astro) ?? 'noWindow' };
}

/** Returns the countdown before a light change, the moon at night, and null by day. */
function getLightStatus(
  location: Location,
  { date, astro, legalNights }: DayForecast,
  now: number,
): StatusLine | null {
  const days = computeAdjacentAstroDays(location, date);
  const change = findNextLightChange(days, legalNights, now);
  if (change && change.time - now <= LIGHT_COUNTDOWN_MS) {
    return { kind: 'lightChange', change };
  }
  const isNight = change
    ? change.period === 'dawn'
    : astro.missingSunEventReasons.horizon === 'staysBelow';
  if (!isNight) {
    return null;
  }
  return {
    kind: 'moon',
    illumination: computeMoonIllumination(now),
    ...getMoonVisibility(location, now),
  };
}

function getTodayStatus(
  location: Location,
  dayForecast: DayForecast,
  now: number,
  overnightWindow: SitWindow | null,
): StatusLine {
  const window =
    overnightWindow ?? listRemainingWindows(dayForecast.scores.general, now)[0];
  if (window && !isWindowSafe(window)) {
    return { kind: 'hazard', window };
  }
  return (
    getLightStatus(location, dayForecast, now) ??
    (window ? { kind: 'reasons', window } : getStatusWithoutWindow(dayForecast))
  );
}

/** A hazard in either window has priority; otherwise the better window explains the date's score. */
function getFutureStatus(dayForecast: DayForecast, now: number): StatusLine {
  const { general } = dayForecast.scores;
  const unsafeWindow = listRemainingWindows(general, now).find(
    window => !isWindowSafe(window),
  );
  if (unsafeWindow) {
    return { kind: 'hazard', window: unsafeWindow };
  }
  const window = findRecommendedWindow(general, now);
  return window
    ? { kind: 'reasons', window }
    : getStatusWithoutWindow(dayForecast);
}

/** `overnightWindow` is the previous date's evening window while it has not ended. */
export function getStatusLine(
  location: Location,
  dayForecast: DayForecast,
  now: number,
  overnightWindow: SitWindow | null,
): StatusLine {
  return now < dayForecast.range.start
    ? getFutureStatus(dayForecast, now)
    : getTodayStatus(location, dayForecast, now, overnightWindow);
}
