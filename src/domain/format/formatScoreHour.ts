import type { ScoreHour } from '../../types/score';
import type { Translate } from '../../types/translate';
import { getScoreBand } from '../scoreBand';
import { formatClockTime } from './formatTime';

/** Returns the name of the hour's band, or "night" during legal night. */
export function formatHourBand(t: Translate, hour: ScoreHour): string {
  return hour.night
    ? t('detail.chart.night')
    : t(`common.band.${getScoreBand(hour.score)}`);
}

/** Returns "night from 20:12" or "night until 06:05" for the hour that contains that time, else null. */
export function formatNightBoundary(
  t: Translate,
  timeZone: string,
  { legalNightBoundary: boundary }: ScoreHour,
): string | null {
  return (
    boundary &&
    t(`detail.chart.nightBoundary.${boundary.kind}`, {
      time: formatClockTime(timeZone, boundary.time),
    })
  );
}

/** Returns the screen-reader text of an hour, such as "20:00, Score 88, Good, night from 20:12". */
export function formatScoreHourLabel(
  t: Translate,
  timeZone: string,
  hour: ScoreHour,
): string {
  const band = formatHourBand(t, hour);
  return [
    formatClockTime(timeZone, hour.time),
    t('common.scoreWithBand', { score: hour.score, band }),
    formatNightBoundary(t, timeZone, hour),
  ]
    .filter(part => part !== null)
    .join(', ');
}
