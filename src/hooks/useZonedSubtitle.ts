import { useTranslation } from 'react-i18next';
import { formatForeignTimeZone } from '../domain/format/formatForeignTimeZone';
import { selectVisibleLocation } from '../store/selectors/selection';
import { useAppSelector } from './useAppStore';

/** Appends the visible location's zone to `subtitle` when its offset differs from the device's. */
export function useZonedSubtitle(subtitle: string): string {
  const { t } = useTranslation();
  return useAppSelector(state => {
    const { timeZone } = selectVisibleLocation(state);
    const { now, deviceTimeZone } = state.clock;
    const zoneName = formatForeignTimeZone(t, timeZone, deviceTimeZone, now);
    return zoneName === null ? subtitle : `${subtitle} · ${zoneName}`;
  });
}
