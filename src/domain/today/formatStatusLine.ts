import type { SitWindow } from '../../types/score';
import type { Translate } from '../../types/translate';
import { formatPercent } from '../format/formatNumber';
import { formatClockTime } from '../format/formatTime';
import { formatReasonSentence } from '../format/formatWindow';
import { formatCountdown } from './formatCountdown';
import type { MoonStatus, StatusLine } from './statusLine';

function formatHazardWarning(
  t: Translate,
  { hazards, kind }: SitWindow,
): string {
  const hazard = hazards.includes('thunderstorm') ? 'thunderstorm' : 'gusts';
  return t(`today.status.hazard.${hazard}`, {
    timeOfDay: t(`sit.timeOfDay.${kind}`),
  });
}

function formatMoonStatus(
  t: Translate,
  timeZone: string,
  { illumination, isUp, until }: MoonStatus,
): string {
  const percent = formatPercent(t, illumination);
  if (until === null) {
    return t(`today.status.moon.${isUp ? 'staysUp' : 'staysDown'}`, {
      percent,
    });
  }
  return t(`today.status.moon.${isUp ? 'sets' : 'rises'}`, {
    percent,
    time: formatClockTime(timeZone, until),
  });
}

export function formatStatusLine(
  t: Translate,
  timeZone: string,
  status: StatusLine,
  now: number,
): string {
  switch (status.kind) {
    case 'hazard':
      return formatHazardWarning(t, status.window);
    case 'reasons':
      return formatReasonSentence(t, status.window);
    case 'lightChange': {
      const { cause, period, time } = status.change;
      return t(`today.status.${cause}.${period}`, {
        time: formatClockTime(timeZone, time),
        duration: formatCountdown(t, now, time),
      });
    }
    case 'moon':
      return formatMoonStatus(t, timeZone, status);
    default:
      return t(`today.status.${status.kind}`);
  }
}
