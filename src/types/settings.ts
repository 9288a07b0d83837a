import type { ScoreId } from './species';

export const WIND_UNITS = ['kmh', 'ms'] as const;

export type WindUnit = (typeof WIND_UNITS)[number];

export interface Settings {
  units: WindUnit;
  notifyEnabled: boolean;
  notifyThreshold: number;
  notifySpecies: ScoreId[];
  leadDays: number;
  limitRepeatAlerts: boolean;
  nightOffsetMin: number;
  appOpens: number;
  hintDismissed: boolean;
  ratingAsked: boolean;
  /** ISO datetime in UTC of the first app open; null before it. */
  installedAt: string | null;
}
