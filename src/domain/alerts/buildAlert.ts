import type { Alert, SentAlert } from '../../types/alert';
import type { DayScore } from '../../types/score';
import type { Translate } from '../../types/translate';
import { formatIsoDateTime } from '../../utils/calendar';
import { getDateRange } from '../../utils/timeZone';
import { formatDate } from '../format/formatDate';
import { formatForeignTimeZone } from '../format/formatForeignTimeZone';
import { formatTimeRange } from '../format/formatTime';
import { formatHazards, formatLegalNightNote } from '../format/formatWindow';
import { MIN_GOOD_SCORE } from '../scoreBand';
import { getAlertId } from './alertId';
import type { AlertCandidate } from './chooseAlertCandidate';

/** Names the weekday, because "today" and "tomorrow" are wrong when the alert is read a day later. */
function formatTitle(
  t: Translate,
  { date, speciesId, score }: DayScore,
): string {
  const band = score >= MIN_GOOD_SCORE ? 'good' : 'fair';
  const outlook = t(`alerts.message.${band}`, {
    weekday: formatDate(t, date, 'weekday'),
  });
  return speciesId === 'general'
    ? `${outlook}: ${score}`
    : `${outlook}: ${t(`species.name.${speciesId}`)} ${score}`;
}

function formatWindowTimes(
  t: Translate,
  { location: { timeZone }, window }: AlertCandidate,
  deviceTimeZone: string,
): string {
  const times = formatTimeRange(timeZone, window);
  const zoneName = formatForeignTimeZone(
    t,
    timeZone,
    deviceTimeZone,
    window.start,
  );
  return zoneName === null ? times : `${times} (${zoneName})`;
}

function formatBody(
  t: Translate,
  candidate: AlertCandidate,
  deviceTimeZone: string,
): string {
  const { location, window } = candidate;
  const times = formatWindowTimes(t, candidate, deviceTimeZone);
  const sentences = [
    // `location.name` is not passed to `t`, which would expand a placeholder in it.
    `${location.name}, ${t('alerts.message.bestWindow', { times })}`,
    formatHazards(t, window),
    formatLegalNightNote(t, location.timeZone, window),
  ];
  return `${sentences.filter(sentence => sentence !== null).join('. ')}.`;
}

export function buildAlert(
  t: Translate,
  candidate: AlertCandidate,
  deviceTimeZone: string,
): Alert {
  const { location, dayScore } = candidate;
  return {
    id: getAlertId(dayScore),
    locationId: location.id,
    date: dayScore.date,
    dateStart: getDateRange(location.timeZone, dayScore.date).start,
    title: formatTitle(t, dayScore),
    body: formatBody(t, candidate, deviceTimeZone),
    channelName: t('alerts.name'),
  };
}

export function buildAlertRecord(
  { locationId, date, speciesId, score }: DayScore,
  now: number,
): SentAlert {
  return { locationId, date, speciesId, score, sentAt: formatIsoDateTime(now) };
}
