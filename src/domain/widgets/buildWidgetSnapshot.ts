import type { Translate } from '../../types/translate';
import type { WidgetEntry, WidgetSnapshot } from '../../types/widget';
import { addDays } from '../../utils/calendar';
import { isInRange } from '../../utils/timeRange';
import { getDateRange, getLocalDate } from '../../utils/timeZone';
import { listSitWindows } from '../scoring/listSitWindows';
import {
  buildDatedEntry,
  buildUnscoredDay,
  type WidgetSource,
} from './buildDatedEntry';
import { buildWidgetContent } from './buildWidgetContent';
import { memoizeTranslate } from './memoizeTranslate';

function buildNoLocationEntry(t: Translate, start: number): WidgetEntry {
  const content = buildWidgetContent(t, {
    title: t('common.appName'),
    message: {
      icon: 'location',
      title: t('widgets.noLocation.title'),
      body: t('widgets.noLocation.body'),
    },
  });
  return { start, small: content, medium: content };
}

function buildFinalEntry(
  t: Translate,
  { location }: WidgetSource,
  start: number,
): WidgetEntry {
  const content = buildWidgetContent(t, {
    title: location.name,
    days: [buildUnscoredDay(t, 'wide')],
  });
  return { start, small: content, medium: content };
}

/** Returns today and each following date up to the first one that needs weather data. */
function listEntryDates(source: WidgetSource, today: string): string[] {
  const dates = [today];
  while (source.getGeneralScore(addDays(today, dates.length))) {
    dates.push(addDays(today, dates.length));
  }
  return dates;
}

/** The content changes at the location's midnight and at the end of each window. */
function listChangeTimes(source: WidgetSource, date: string): number[] {
  const range = getDateRange(source.location.timeZone, date);
  const dayScore = source.getGeneralScore(date);
  const windows = dayScore ? listSitWindows(dayScore) : [];
  const windowEnds = windows.map(window => window.end);
  return [range.start, ...windowEnds.filter(end => isInRange(end, range))];
}

/**
 * Returns what the widgets show from `now` until the forecast ends, so that they stay correct while
 * the app does not run. `source` is null until onboarding has created a location.
 */
export function buildWidgetSnapshot(
  t: Translate,
  source: WidgetSource | null,
  now: number,
): WidgetSnapshot {
  if (!source) {
    return { entries: [buildNoLocationEntry(t, now)] };
  }
  const { timeZone } = source.location;
  const today = getLocalDate(timeZone, now);
  const dates = listEntryDates(source, today);
  const laterStarts = dates
    .flatMap(date => listChangeTimes(source, date))
    .filter(time => time > now);
  const finalStart = getDateRange(timeZone, addDays(today, dates.length)).start;
  // The entries repeat most of their texts, and translation dominates the cost of an entry.
  const memoizedTranslate = memoizeTranslate(t);
  const datedEntries = [now, ...laterStarts].map(start =>
    buildDatedEntry(memoizedTranslate, source, start),
  );
  return { entries: [...datedEntries, buildFinalEntry(t, source, finalStart)] };
}
