import { computeAccess } from '../src/domain/access';
import { computeDayForecast } from '../src/domain/scoring/computeDayForecast';
import { buildWidgetSnapshot } from '../src/domain/widgets/buildWidgetSnapshot';
import type { Location } from '../src/types/location';
import type { Translate } from '../src/types/translate';
import type { ForecastCache } from '../src/types/weather';
import type { WidgetSnapshot } from '../src/types/widget';
import { buildForecast, buildLocation } from './builders';
import { t as tEnglish } from './translate';

export interface SnapshotOptions {
  location?: Location | null;
  forecast?: ForecastCache | null;
  isPremium?: boolean;
  nightOffsetMin?: number;
  /** ISO datetime. */
  now?: string;
  t?: Translate;
}

/** Returns the snapshot of a free user with eight calm dates in the cache, unless `options` differ. */
export function buildTestSnapshot({
  location = buildLocation(),
  forecast = buildForecast({ dayCount: 8 }),
  isPremium = false,
  nightOffsetMin = 90,
  now = '2027-10-09T15:48+02:00',
  t = tEnglish,
}: SnapshotOptions = {}): WidgetSnapshot {
  const source = location && {
    location,
    access: computeAccess({ premium: isPremium }, [location]),
    fetchedAt: forecast?.fetchedAt ?? null,
    getGeneralScore: (date: string) =>
      forecast
        ? computeDayForecast({ location, date, forecast, nightOffsetMin })
            ?.scores.general
        : undefined,
  };
  return buildWidgetSnapshot(t, source, Date.parse(now));
}
