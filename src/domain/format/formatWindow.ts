import type { SitWindow } from '../../types/score';
import type { Translate } from '../../types/translate';
import { listWindowReasons } from '../scoring/windowReasons';
import { formatClockTime } from './formatTime';

/** Returns null for a window that does not overlap the legal night of deer. */
export function formatLegalNightNote(
  t: Translate,
  timeZone: string,
  { legalNightBoundary }: SitWindow,
): string | null {
  if (!legalNightBoundary) {
    return null;
  }
  const time = formatClockTime(timeZone, legalNightBoundary.time);
  return t(`sit.legalNight.${legalNightBoundary.kind}`, { time });
}

/** Returns null for a window without hazards. */
export function formatHazards(
  t: Translate,
  { hazards }: SitWindow,
): string | null {
  return hazards.length > 0
    ? hazards.map(hazard => t(`sit.hazard.${hazard}`)).join(' · ')
    : null;
}

/** Returns a sentence such as "Cold, little wind, pressure rising." */
export function formatWindowReasons(t: Translate, window: SitWindow): string {
  const text = listWindowReasons(window)
    .map(reason => t(`sit.reason.${reason}`))
    .join(', ');
  return `${text.charAt(0).toUpperCase()}${text.slice(1)}.`;
}
