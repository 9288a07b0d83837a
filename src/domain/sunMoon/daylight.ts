import type { AstroDay } from '../../types/astro';
import type { Translate } from '../../types/translate';
import { MS_PER_DAY } from '../../utils/calendar';
import { formatDuration } from '../format/formatTime';

/** Returns "11 h 7 min of daylight". In polar day, solar midnight replaces a missing sunrise or sunset. */
export function formatDaylight(t: Translate, day: AstroDay): string {
  if (day.missingSunEventReasons.horizon === 'staysBelow') {
    return t('sunMoon.noDaylight');
  }
  const start = day.sunrise ?? day.solarNoon - MS_PER_DAY / 2;
  const end = day.sunset ?? day.solarNoon + MS_PER_DAY / 2;
  return t('sunMoon.daylight', { duration: formatDuration(t, end - start) });
}
