import type { TimeRange } from './time';

/** The altitudes that define the sun's events: the horizon, -6° and -12°. */
export type SunLevel = 'horizon' | 'civil' | 'nautical';

/** Why the sun does not cross a level. At the horizon these are polar day and polar night. */
export type MissingSunEventReason = 'staysAbove' | 'staysBelow';

export type SkyState = 'day' | 'twilight' | 'night';

export type MoonPhaseName =
  | 'newMoon'
  | 'waxingCrescent'
  | 'firstQuarter'
  | 'waxingGibbous'
  | 'fullMoon'
  | 'waningGibbous'
  | 'lastQuarter'
  | 'waningCrescent';

export type SolunarKind = 'major' | 'minor';

/**
 * Sun and moon of one local date. Times are epoch milliseconds, or null when the event does not occur.
 * Dawn events precede `solarNoon` and dusk events follow it, so either can lie outside `range`.
 */
export interface AstroDay {
  /** ISO date in the location's zone. */
  date: string;
  locationId: string;
  /** The 23, 24 or 25 hours of `date`. */
  range: TimeRange;
  solarNoon: number;
  sunrise: number | null;
  sunset: number | null;
  civilDawn: number | null;
  civilDusk: number | null;
  nauticalDawn: number | null;
  nauticalDusk: number | null;
  /** Null for a level that has both its dawn and its dusk event. */
  missingSunEventReasons: Record<SunLevel, MissingSunEventReason | null>;
  /** At the middle of the date: 0 is new moon, 0.25 first quarter, 0.5 full moon and 0.75 last quarter. */
  moonPhase: number;
  /** New moon, the quarters and full moon name only the date that contains their instant. */
  moonPhaseName: MoonPhaseName;
  /** Illuminated fraction of the disc at the middle of the date, 0 to 1. */
  illumination: number;
  /** The first moonrise in `range`. */
  moonrise: number | null;
  /** The first moonset in `range`. */
  moonset: number | null;
  /** The parts of `range` in which the moon is above the horizon. */
  moonUpRanges: TimeRange[];
  /** The periods whose centre is in `range`. */
  solunarMajor: TimeRange[];
  solunarMinor: TimeRange[];
}

/** A date and its two neighbours, for the rules that reach across midnight. */
export interface AdjacentAstroDays {
  previous: AstroDay;
  current: AstroDay;
  next: AstroDay;
}
