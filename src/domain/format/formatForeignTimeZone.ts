import type { Translate } from '../../types/translate';
import { getUtcOffsetMinutes } from '../../utils/timeZone';
import { formatTimeZone } from './formatTime';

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
