import type { DayForecast, DayScore } from '../../types/score';
import type { Translate } from '../../types/translate';
import { addDays } from '../../utils/calendar';
import { WEEK_DAY_COUNT } from '../access';
import { formatDate } from '../format/formatDate';
import { formatNumber } from '../format/formatNumber';
import { formatScoreLabel } from '../format/formatScore';
import { formatHazards } from '../format/formatWindow';
import { isWindowSafe } from '../scoring/hazards';
import { listSitWindows } from '../scoring/listSitWindows';
import type { BestOfWeek } from './bestOfWeek';
import { findTopSpecies } from './highestScore';
import { summarizeWeather } from './summarizeWeather';

interface HazardNote {
  text: string;
  isSafe: boolean;
}

/** Returns "9–15 Oct", or "28 Oct – 3 Nov" for a week that passes the end of a month. */
export function formatWeekRange(t: Translate, firstDate: string): string {
  const lastDate = addDays(firstDate, WEEK_DAY_COUNT - 1);
  const end = formatDate(t, lastDate, 'dayMonth');
  const day = new Date(firstDate).getUTCDate();
  return day < new Date(lastDate).getUTCDate()
    ? t('week.range.oneMonth', { day, end })
    : t('week.range.twoMonths', {
        start: formatDate(t, firstDate, 'dayMonth'),
        end,
      });
}

/** Returns "Today", or the weekday of any other date. */
export function formatDayName(
  t: Translate,
  date: string,
  today: string,
  style: 'weekday' | 'shortWeekday',
): string {
  return date === today ? t('common.today') : formatDate(t, date, style);
}

/** Returns "Wednesday morning" or "This evening". */
export function formatBestOfWeekTitle(
  t: Translate,
  { dayScore, window }: BestOfWeek,
  today: string,
): string {
  const kind = window.kind === 'morning' ? 'morning' : 'evening';
  return dayScore.date === today
    ? t(`week.best.today.${kind}`)
    : t(`week.best.weekday.${kind}`, {
        weekday: formatDate(t, dayScore.date, 'weekday'),
      });
}

/** Returns a note such as "Evening sit: Thunderstorm" per window, or one note for equal hazards. */
export function listHazardNotes(
  t: Translate,
  dayScore: DayScore,
): HazardNote[] {
  const entries = listSitWindows(dayScore).flatMap(window => {
    const hazards = formatHazards(t, window);
    return hazards ? [{ window, hazards }] : [];
  });
  const [first, second] = entries;
  if (first && first.hazards === second?.hazards) {
    const text = `${t('week.day.bothSits')}: ${first.hazards}`;
    return [{ text, isSafe: isWindowSafe(first.window) }];
  }
  return entries.map(({ window, hazards }) => ({
    text: `${t(`sit.title.${window.kind}`)}: ${hazards}`,
    isSafe: isWindowSafe(window),
  }));
}

/** Returns the screen-reader text of a day's score, weather, top species and hazards. */
export function formatDaySummary(
  t: Translate,
  dayForecast: DayForecast,
): string {
  const { scores } = dayForecast;
  const { condition, maxTempC, minTempC } = summarizeWeather(dayForecast);
  const speciesId = findTopSpecies(dayForecast);
  return [
    formatScoreLabel(t, scores.general.score),
    condition && t(`weather.condition.${condition}`),
    t('week.day.temperatures', {
      max: formatNumber(t, maxTempC),
      min: formatNumber(t, minTempC),
    }),
    t('week.day.topSpecies', {
      species: t(`species.name.${speciesId}`),
      score: scores[speciesId].score,
    }),
    ...listHazardNotes(t, scores.general).map(({ text }) => text),
  ]
    .filter(part => part !== null)
    .join(', ');
}
