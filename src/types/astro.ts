import type { TimeRange } from './time';

/** Sun and moon of one local date. Times are epoch milliseconds, or null when the event does not occur. */
export interface AstroDay {
  /** ISO date in the location's zone. */
  date: string;
  locationId: string;
  sunrise: number | null;
  sunset: number | null;
  civilDawn: number | null;
  civilDusk: number | null;
  nauticalDawn: number | null;
  nauticalDusk: number | null;
  /** 0 is new moon, 0.25 first quarter, 0.5 full moon and 0.75 last quarter. */
  moonPhase: number;
  /** Illuminated fraction of the disc, 0 to 1. */
  illumination: number;
  moonrise: number | null;
  moonset: number | null;
  solunarMajor: TimeRange[];
  solunarMinor: TimeRange[];
}
