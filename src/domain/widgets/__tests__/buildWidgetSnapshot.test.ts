import fc from 'fast-check';
import { buildForecast, buildLocation } from '../../../../test/builders';
import { tGerman } from '../../../../test/translate';
import { buildTestSnapshot } from '../../../../test/widgetSnapshot';
import type { ForecastCache } from '../../../types/weather';
import type { WidgetEntry, WidgetSnapshot } from '../../../types/widget';
import { computeDayForecast } from '../../scoring/computeDayForecast';
import { findWidgetEntry } from '../findWidgetEntry';

const NEEDS_WEATHER_DAY = {
  score: null,
  lines: [{ text: 'needs weather data' }],
};

function findEntryAt(snapshot: WidgetSnapshot, dateTime: string): WidgetEntry {
  return findWidgetEntry(snapshot, Date.parse(dateTime));
}

/** Returns a forecast from Thursday 22:50 in which only Friday is windy and wet. */
function buildThursdayForecast(): ForecastCache {
  const fridayStart = Date.parse('2027-10-08T00:00+02:00');
  return buildForecast({
    date: '2027-10-07',
    fetchedAt: '2027-10-07T20:50:00.000Z',
    getHourOverrides: time =>
      time >= fridayStart ? { windKmh: 35, precipMm: 1 } : {},
  });
}

test("the small widget shows the location, the date and today's general score", () => {
  const location = buildLocation();
  const forecast = buildForecast();
  const dayForecast = computeDayForecast({
    location,
    forecast,
    date: '2027-10-09',
    nightOffsetMin: 90,
  });

  const [entry] = buildTestSnapshot({ location, forecast }).entries;

  expect(entry.small).toMatchObject({
    title: 'Solling North',
    caption: 'Sat 9',
    days: [{ score: dayForecast?.scores.general.score, band: 'good' }],
  });
});

test('the medium widget shows three dates and the fetch time to a premium user', () => {
  const [entry] = buildTestSnapshot({ isPremium: true }).entries;

  expect(entry.medium).toMatchObject({
    caption: 'as of 15:40',
    days: [{ heading: 'Sat 9' }, { heading: 'Sun 10' }, { heading: 'Mon 11' }],
    message: null,
  });
});

test('the medium widget shows today and a lock to a free user', () => {
  const [entry] = buildTestSnapshot().entries;

  expect(entry.medium).toMatchObject({
    days: entry.small.days,
    message: { icon: 'lock', body: 'Part of Highseat Premium.' },
  });
});

test('both widgets show a message without a location', () => {
  const message = { title: 'No hunting ground' };

  expect(buildTestSnapshot({ location: null }).entries).toMatchObject([
    { small: { days: [], message }, medium: { days: [], message } },
  ]);
});

test('shows "needs weather data" without a cache', () => {
  const [entry] = buildTestSnapshot({ forecast: null }).entries;

  expect(entry.small).toMatchObject({
    caption: 'Sat 9',
    days: [NEEDS_WEATHER_DAY],
  });
});

test('the medium widget of a premium user has one ring without a cache', () => {
  const [entry] = buildTestSnapshot({
    forecast: null,
    isPremium: true,
  }).entries;

  expect(entry.medium.days).toMatchObject([NEEDS_WEATHER_DAY]);
});

test('the medium widget has a short text for a date that the cache lacks', () => {
  const forecast = buildForecast({ dayCount: 2 });

  const [entry] = buildTestSnapshot({ forecast, isPremium: true }).entries;

  expect(entry.medium.days).toMatchObject([
    { band: 'good' },
    { band: 'good' },
    { score: null, lines: [{ text: 'no forecast' }] },
  ]);
});

test("a snapshot from Thursday 22:50 shows Friday's score on Friday 07:00", () => {
  const snapshot = buildTestSnapshot({
    forecast: buildThursdayForecast(),
    now: '2027-10-07T22:50+02:00',
  });

  expect(findEntryAt(snapshot, '2027-10-07T23:59+02:00').small).toMatchObject({
    caption: 'Thu 7',
    days: [{ band: 'good' }],
  });
  expect(findEntryAt(snapshot, '2027-10-08T07:00+02:00').small).toMatchObject({
    caption: 'Fri 8',
    days: [{ band: 'fair' }],
  });
});

test('"as of" names the weekday of a forecast from an earlier date', () => {
  const [entry] = buildTestSnapshot({
    forecast: buildThursdayForecast(),
    now: '2027-10-08T07:00+02:00',
    isPremium: true,
  }).entries;

  expect(entry.small.days[0].lines.at(-1)?.text).toBe('as of Thu 22:50');
  expect(entry.medium.caption).toBe('as of Thu 22:50');
});

test.each([
  ['before the cache ends', '2027-10-04T12:00+02:00'],
  ['at render time', '2027-10-07T07:00+02:00'],
])(
  'a cache that ends on 5 October needs weather data on 7 October, built %s',
  (_description, now) => {
    const forecast = buildForecast({ date: '2027-10-04', dayCount: 2 });

    const entry = findEntryAt(
      buildTestSnapshot({ forecast, now }),
      '2027-10-07T07:00+02:00',
    );

    expect(entry.small.days).toMatchObject([NEEDS_WEATHER_DAY]);
  },
);

test('today is 12 June in Auckland at 2026-06-11T22:00Z', () => {
  const location = buildLocation({
    lat: -36.85,
    lon: 174.76,
    timeZone: 'Pacific/Auckland',
  });
  const forecast = buildForecast({ location, date: '2026-06-11' });

  const [entry] = buildTestSnapshot({
    location,
    forecast,
    now: '2026-06-11T22:00Z',
  }).entries;

  expect(entry.small.caption).toBe('Fri 12');
});

test('the date changes at midnight after a 23-hour date in Toronto', () => {
  const location = buildLocation({
    lat: 43.65,
    lon: -79.38,
    timeZone: 'America/Toronto',
  });
  const forecast = buildForecast({ location, date: '2026-03-08' });

  const snapshot = buildTestSnapshot({
    location,
    forecast,
    now: '2026-03-08T00:00-05:00',
  });

  expect(findEntryAt(snapshot, '2026-03-08T23:59-04:00').small.caption).toBe(
    'Sun 8',
  );
  expect(findEntryAt(snapshot, '2026-03-09T00:00-04:00').small.caption).toBe(
    'Mon 9',
  );
});

test('at any later time, a free user sees one ring, of the current date or of none', () => {
  const snapshot = buildTestSnapshot();
  const [{ start }] = snapshot.entries;
  const dateFormat = new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Europe/Berlin',
    weekday: 'short',
    day: 'numeric',
  });

  fc.assert(
    fc.property(
      fc.integer({ min: start, max: Date.parse('2027-10-20') }),
      time => {
        const { caption, days } = findWidgetEntry(snapshot, time).medium;
        expect(days).toHaveLength(1);
        expect(caption).toBe(
          days[0].score === null ? '' : dateFormat.format(time),
        );
      },
    ),
  );
});

test('the entries ascend by start', () => {
  const starts = buildTestSnapshot().entries.map(entry => entry.start);

  expect(starts).toEqual(
    [...new Set(starts)].sort((first, second) => first - second),
  );
});

test('translates each text into German', () => {
  const [entry] = buildTestSnapshot({ t: tGerman, forecast: null }).entries;

  expect(entry.medium.accessibilityLabel).toBe(
    'Solling North, Sa 9., Wetterdaten fehlen, Drei Tage, Teil von Highseat Premium.',
  );
});

test('the accessibility label names the band', () => {
  const [entry] = buildTestSnapshot().entries;

  expect(entry.small.accessibilityLabel).toMatch(
    /^Solling North, Sat 9, Score \d+, Good, \d\d:\d\d–\d\d:\d\d/,
  );
});
