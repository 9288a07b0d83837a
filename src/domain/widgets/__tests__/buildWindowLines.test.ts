import { t, tGerman } from '../../../../test/translate';
import type { DayScore, SitWindow } from '../../../types/score';
import type { WidgetLine } from '../../../types/widget';
import { buildWindowLines, type LineOptions } from '../buildWindowLines';

function parseClockTime(clockTime: string): number {
  return Date.parse(`2027-10-09T${clockTime}+02:00`);
}

const MORNING: SitWindow = {
  kind: 'morning',
  start: parseClockTime('07:10'),
  end: parseClockTime('08:20'),
  score: 88,
  factors: [],
  hazards: [],
  legalNightBoundary: null,
};
const EVENING: SitWindow = {
  ...MORNING,
  kind: 'evening',
  start: parseClockTime('18:50'),
  end: parseClockTime('19:50'),
  score: 84,
};
const DAY_SCORE: DayScore = {
  locationId: 'solling',
  date: '2027-10-09',
  speciesId: 'general',
  score: 86,
  unclampedScore: 86,
  morningWindow: null,
  eveningWindow: null,
  hours: [],
};
const MORNING_LINE = { icon: 'morning', text: '07:10–08:20' };
const EVENING_LINE = { icon: 'evening', text: '18:50–19:50' };

function buildLines(
  morningWindow: SitWindow | null,
  eveningWindow: SitWindow | null,
  options: Partial<LineOptions> = {},
): WidgetLine[] {
  return buildWindowLines(
    { ...DAY_SCORE, morningWindow, eveningWindow },
    {
      t,
      timeZone: 'Europe/Berlin',
      time: parseClockTime('05:00'),
      columnWidth: 'wide',
      ...options,
    },
  );
}

test('shows the window with the higher score', () => {
  expect(buildLines(MORNING, { ...EVENING, score: 90 })).toEqual([
    EVENING_LINE,
  ]);
});

test('shows the evening window from the end of the morning window on', () => {
  expect(buildLines(MORNING, EVENING, { time: MORNING.end })).toEqual([
    EVENING_LINE,
  ]);
});

test('says that the sits are over after both windows', () => {
  expect(buildLines(MORNING, EVENING, { time: EVENING.end })).toEqual([
    { icon: null, text: 'sits are over' },
  ]);
});

test('says "no good window" for a date without windows', () => {
  expect(buildLines(null, null)).toEqual([
    { icon: null, text: 'no good window' },
  ]);
});

test.each([
  ['thunderstorm', 'Thunderstorm'],
  ['gusts', 'Strong gusts'],
  ['fog', 'Fog'],
] as const)('shows the hazard "%s" below its window', (hazard, text) => {
  expect(buildLines(null, { ...EVENING, hazards: [hazard] })).toEqual([
    EVENING_LINE,
    { icon: hazard, text },
  ]);
});

test('shows the safe window and warns about the unsafe one with the higher score', () => {
  expect(
    buildLines(MORNING, { ...EVENING, score: 92, hazards: ['thunderstorm'] }),
  ).toEqual([
    MORNING_LINE,
    { icon: 'thunderstorm', text: 'Thunderstorm 18:50' },
  ]);
});

test('omits the hazard of a window that has ended', () => {
  expect(
    buildLines({ ...MORNING, hazards: ['gusts'] }, EVENING, {
      time: MORNING.end,
    }),
  ).toEqual([EVENING_LINE]);
});

test.each([
  ['Deer: night from 19:42', {}],
  ['Night from 19:42', { columnWidth: 'narrow' }],
  ['Nachtzeit ab 19:42', { t: tGerman }],
] as const)('notes the start of legal night as "%s"', (text, options) => {
  const legalNightBoundary = {
    kind: 'starts',
    time: parseClockTime('19:42'),
  } as const;

  expect(buildLines(null, { ...EVENING, legalNightBoundary }, options)).toEqual(
    [EVENING_LINE, { icon: 'night', text }],
  );
});
