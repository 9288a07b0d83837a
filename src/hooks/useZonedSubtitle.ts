import { useTranslation } from 'react-i18next';
import { formatTimeZone } from '../domain/format/formatTime';
import { selectVisibleLocation } from '../store/selectors/selection';
import { getUtcOffsetMinutes } from '../utils/timeZone';
import { useAppSelector } from './useAppStore';

/** Appends the visible location's zone to `subtitle` when its offset differs from the device's. */
export function useZonedSubtitle(subtitle: string): string {
  const { t } = useTranslation();
  return useAppSelector(state => {
    const { timeZone } = selectVisibleLocation(state);
    const { now, deviceTimeZone } = state.clock;
    const hasDeviceOffset =
      getUtcOffsetMinutes(timeZone, now) ===
      getUtcOffsetMinutes(deviceTimeZone, now);
    return hasDeviceOffset
      ? subtitle
      : `${subtitle} · ${formatTimeZone(t, timeZone, now)}`;
  });
}
