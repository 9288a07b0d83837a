import type { AstroDay, SolunarKind } from './astro';
import type { PhaseName, ScoreId } from './species';
import type { TimeRange } from './time';
import type { WeatherValues } from './weather';

/** A WeatherHour whose `time` is in epoch milliseconds. */
export interface HourlyWeather extends WeatherValues {
  time: number;
}

/** The inputs of each factor's points, unrounded and in fixed units. */
export interface FactorRawValues {
  /** The nearest sun event; `offsetMin` is negative before it. Null in polar day and polar night. */
  twilight: { event: 'sunrise' | 'sunset'; offsetMin: number } | null;
  wind: { windKmh: number; windDirDeg: number | null };
  precipitation: { precipMm: number; isDrizzleAfterRain: boolean };
  /** `changeHpa` is the change over 3 h, or null when the earlier hour is missing. */
  pressure: { pressureHpa: number; changeHpa: number | null };
  /** `anomalyC` is `tempC` minus the seasonal norm. */
  temperature: { tempC: number; anomalyC: number };
  moon: { illumination: number; isMoonUp: boolean; isSunUp: boolean };
  solunar: { period: SolunarKind | null };
  season: { phase: PhaseName };
  limit: { unclampedScore: number };
  legalNight: TimeRange;
}

export type FactorKey = keyof FactorRawValues;

/** A union that `key` discriminates. `points` is an integer. */
export type Factor = {
  [Key in FactorKey]: { key: Key; points: number; raw: FactorRawValues[Key] };
}[FactorKey];

export interface LegalNightBoundary {
  kind: 'starts' | 'ends';
  time: number;
}

/** The whole nights that end on a date's morning and start on its evening. Null when there is none. */
export interface LegalNights {
  morning: TimeRange | null;
  evening: TimeRange | null;
}

export interface ScoreHour {
  time: number;
  speciesId: ScoreId;
  /** An integer from 0 to 100: 50 plus the points of `factors`. */
  score: number;
  /** The score without the `limit` factor. */
  unclampedScore: number;
  /** In display order. `season` is absent for the general score; `limit` and `legalNight` appear when they apply. */
  factors: Factor[];
  /** Whether legal night forces the score to 0. */
  night: boolean;
  /** Set when legal night applies to the species and starts or ends within this hour. */
  legalNightBoundary: LegalNightBoundary | null;
}

export type SitKind = 'morning' | 'evening' | 'night';

export type Hazard = 'thunderstorm' | 'gusts' | 'fog';

export interface SitWindow extends TimeRange {
  kind: SitKind;
  /** The rounded mean score of the window's 10-minute slots. */
  score: number;
  /** The factors of the window's middle slot. */
  factors: Factor[];
  /** The most severe first. */
  hazards: Hazard[];
  /** Set for a general window that overlaps the legal night of deer. */
  legalNightBoundary: LegalNightBoundary | null;
}

export interface DayScore {
  locationId: string;
  date: string;
  speciesId: ScoreId;
  /** The rounded mean of the three highest hourly scores. */
  score: number;
  /** The unrounded mean of the three highest unclamped hourly scores, which breaks ties. */
  unclampedScore: number;
  morningWindow: SitWindow | null;
  eveningWindow: SitWindow | null;
  /** One entry per entry of `DayForecast.weatherHours`. */
  hours: ScoreHour[];
}

export interface DayForecast {
  locationId: string;
  date: string;
  /** The 23, 24 or 25 hours of `date`. */
  range: TimeRange;
  astro: AstroDay;
  legalNights: LegalNights;
  /** The hours that start in `range`, ascending. An hour without data is absent. */
  weatherHours: HourlyWeather[];
  /** Every hour of the forecast, for ranges that pass midnight. */
  allWeatherHours: readonly HourlyWeather[];
  scores: Record<ScoreId, DayScore>;
}

export type DayRank = 'best' | 'aboveAverage' | 'typical' | 'belowAverage';

export type WindowReason =
  | 'cold'
  | 'calm'
  | 'drizzleAfterRain'
  | 'pressureRising'
  | 'pressureSteady'
  | 'warm'
  | 'windy'
  | 'precipitation'
  | 'pressureFalling'
  | 'neutral';

export type MoonlightLevel = 'none' | 'dim' | 'bright';

export interface MoonlightHour {
  time: number;
  /** 0 is no moonlight and 1 is a high full moon in a clear sky. */
  brightness: number;
  level: MoonlightLevel;
}
