import type { Entitlement } from '../types/billing';
import type { Settings } from '../types/settings';

export const DEFAULT_SETTINGS: Settings = {
  units: 'kmh',
  notifyEnabled: false,
  notifyThreshold: 75,
  notifySpecies: ['general'],
  leadDays: 0,
  limitRepeatAlerts: true,
  nightOffsetMin: 90,
  appOpens: 0,
  hintDismissed: false,
  ratingAsked: false,
  installedAt: null,
};

/** The inclusive bounds of each numeric setting. */
export const SETTING_RANGES = {
  notifyThreshold: { min: 50, max: 95, step: 5 },
  leadDays: { min: 0, max: 3, step: 1 },
  nightOffsetMin: { min: 0, max: 180, step: 15 },
} as const;

export const DEFAULT_ENTITLEMENT: Entitlement = {
  premium: false,
  productId: null,
  expiresAt: null,
  checkedAt: '1970-01-01T00:00:00.000Z',
};
