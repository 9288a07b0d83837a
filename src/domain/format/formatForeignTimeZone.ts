import type { Translate } from '../../types/translate';
import { getUtcOffsetMinutes } from '../../utils/timeZone';

/** Returns "Helsinki time", or "UTC−1" for a nautical zone, whose name has no city. */
function formatTimeZone(
  t: Translate,
  timeZone: string,
  timestamp: number,
): string {
  if (timeZone.startsWith('Etc/')) {
    const offsetHours = getUtcOffsetMinutes(timeZone, timestamp) / 60;
    return `UTC${offsetHours < 0 ? '−' : '+'}${Math.abs(offsetHours)}`;
  }
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1);
  return t('format.timeZone', { city: city.replaceAll('_', ' ') });
}

/** Returns the name of `timeZone`, or null when it has the device's offset at `timestamp`. */
export function formatForeignTimeZone(
  t: Translate,
  timeZone: string,
  deviceTimeZone: string,
  timestamp: number,
): string | null {
  const hasDeviceOffset =
    getUtcOffsetMinutes(timeZone, timestamp) ===
    getUtcOffsetMinutes(deviceTimeZone, timestamp);
  return hasDeviceOffset ? null : formatTimeZone(t, timeZone, timestamp);
}
