import type { Location } from '../../types/location';
import type { DayScore } from '../../types/score';
import type { Translate } from '../../types/translate';
import type { WidgetContent, WidgetDay, WidgetEntry } from '../../types/widget';
import { getLocalDate } from '../../utils/timeZone';
import { listAccessibleDates, type Access } from '../access';
import { formatDate } from '../format/formatDate';
import { formatFetchTime } from '../format/formatTime';
import { getScoreBand } from '../scoreBand';
import { buildWidgetContent } from './buildWidgetContent';
import { buildWindowLines, type ColumnWidth } from './buildWindowLines';

const MEDIUM_WIDGET_DAY_COUNT = 3;

/** The default location and what the app knows about it. */
export interface WidgetSource {
  location: Location;
  access: Access;
  /** The `fetchedAt` of the cached forecast, or null without a cache. */
  fetchedAt: string | null;
  /** Returns undefined for an ISO date that needs weather data. */
  getGeneralScore: (date: string) => DayScore | undefined;
}

interface EntryContext extends WidgetSource {
  t: Translate;
  /** The entry's start, and the local ISO date at that time. */
  time: number;
  today: string;
}

export function buildUnscoredDay(
  t: Translate,
  columnWidth: ColumnWidth,
): WidgetDay {
  const key = columnWidth === 'wide' ? 'weather.needsData' : 'widgets.noData';
  const lines = [{ icon: null, text: t(key) }];
  return { heading: null, score: null, band: null, lines };
}

function buildDay(
  { t, time, location, getGeneralScore }: EntryContext,
  date: string,
  columnWidth: ColumnWidth,
): WidgetDay {
  const dayScore = getGeneralScore(date);
  if (!dayScore) {
    return buildUnscoredDay(t, columnWidth);
  }
  const { timeZone } = location;
  return {
    heading: null,
    score: dayScore.score,
    band: getScoreBand(dayScore.score),
    lines: buildWindowLines(dayScore, { t, timeZone, time, columnWidth }),
  };
}

function formatAsOf({ t, location, fetchedAt, today }: EntryContext): string {
  if (fetchedAt === null) {
    return '';
  }
  const time = formatFetchTime(t, location.timeZone, fetchedAt, today);
  return t('widgets.asOf', { time });
}

/** The header shows the date, so a forecast from an earlier date gets an "as of" line. */
function buildSmallContent(context: EntryContext): WidgetContent {
  const { t, location, fetchedAt, today } = context;
  const day = buildDay(context, today, 'wide');
  const isFromAnotherDate =
    fetchedAt !== null &&
    getLocalDate(location.timeZone, Date.parse(fetchedAt)) !== today;
  if (day.score !== null && isFromAnotherDate) {
    day.lines.push({ icon: 'stale', text: formatAsOf(context) });
  }
  return buildWidgetContent(t, {
    title: location.name,
    caption: formatDate(t, today, 'weekdayDay'),
    days: [day],
  });
}

function buildLockedContent(
  t: Translate,
  smallContent: WidgetContent,
): WidgetContent {
  return buildWidgetContent(t, {
    ...smallContent,
    message: {
      icon: 'lock',
      title: t('widgets.locked.title'),
      body: t('widgets.locked.body'),
    },
  });
}

function buildMediumContent(
  context: EntryContext,
  dates: string[],
): WidgetContent {
  const { t, location } = context;
  const days = dates.map(date => ({
    ...buildDay(context, date, 'narrow'),
    heading: formatDate(t, date, 'weekdayDay'),
  }));
  if (days.every(day => day.score === null)) {
    return buildSmallContent(context);
  }
  return buildWidgetContent(t, {
    title: location.name,
    caption: formatAsOf(context),
    days,
  });
}

/** Returns what both widgets show from `start` on. */
export function buildDatedEntry(
  t: Translate,
  source: WidgetSource,
  start: number,
): WidgetEntry {
  const { access, location } = source;
  const today = getLocalDate(location.timeZone, start);
  const context = { ...source, t, time: start, today };
  const dates = listAccessibleDates(access, location, start);
  const small = buildSmallContent(context);
  const medium =
    dates.length >= MEDIUM_WIDGET_DAY_COUNT
      ? buildMediumContent(context, dates.slice(0, MEDIUM_WIDGET_DAY_COUNT))
      : buildLockedContent(t, small);
  return { start, small, medium };
}
