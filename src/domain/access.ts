import { SETTING_RANGES } from '../data/defaults';
import type { Entitlement } from '../types/billing';
import type { Location } from '../types/location';
import { listDates } from '../utils/calendar';
import { getLocalDate } from '../utils/timeZone';

export const WEEK_DAY_COUNT = 7;

export interface Access {
  isPremium: boolean;
  /** The locations that are not locked. */
  locations: readonly Location[];
  /** The number of visible dates, from today on. */
  dayCount: number;
  maxLeadDays: number;
}

/** Decides what an entitlement allows, for screens, deep links, alerts and widgets. */
export function computeAccess(
  { premium }: Pick<Entitlement, 'premium'>,
  locations: readonly Location[],
): Access {
  if (premium) {
    return {
      isPremium: true,
      locations,
      dayCount: WEEK_DAY_COUNT,
      maxLeadDays: SETTING_RANGES.leadDays.max,
    };
  }
  return {
    isPremium: false,
    locations: locations.filter(location => location.isDefault),
    dayCount: 1,
    maxLeadDays: 0,
  };
}

export function listAccessibleDates(
  access: Access,
  location: Location,
  now: number,
): string[] {
  return listDates(getLocalDate(location.timeZone, now), access.dayCount);
}
