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

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns a short list such as "Cold, little wind, pressure rising." */
export function formatWindowReasons(t: Translate, window: SitWindow): string {
  const text = listWindowReasons(window)
    .map(reason => t(`sit.reason.${reason}`))
    .join(', ');
  return `${capitalizeText(text)}.`;
}

/** Returns "a", "a and b" or "a, b and c". */
function joinClauses(t: Translate, clauses: readonly string[]): string {
  const leading = clauses.slice(0, -1).join(', ');
  const last = clauses.at(-1) ?? '';
  return leading === '' ? last : t('sit.clauseList', { leading, last });
}

/** Returns a sentence such as "The wind is light and pressure rises towards dusk." */
export function formatReasonSentence(t: Translate, window: SitWindow): string {
  const clauses = listWindowReasons(window).map(reason =>
    t(`sit.reasonClause.${reason}`),
  );
  return capitalizeText(
    t('sit.reasonSentence', {
      clauses: joinClauses(t, clauses),
      timeOfDay: t(`sit.timeOfDay.${window.kind}`),
    }),
  );
}
