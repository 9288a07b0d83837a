import { buildForecast, buildLocation } from '../../../../test/builders';
import { FLENSBURG, TROMSO } from '../../../../test/referenceLocations';
import type { Location } from '../../../types/location';
import type { ScoreId } from '../../../types/species';
import { computeDayForecast } from '../../scoring/computeDayForecast';
import type { PlotSpan } from '../plotArea';
import { buildScoreChart, type ScoreChartGeometry } from '../scoreChart';

/** One point per minute of a 24-hour date. */
const SIZE = { width: 1440, height: 100 };
const NOON = Date.parse('2027-10-09T12:00+02:00');

interface ChartOptions {
  location?: Location;
  date?: string;
  noonPrecipMm?: number;
}

function buildChart(
  scoreId: ScoreId,
  {
    location = buildLocation(),
    date = '2027-10-09',
    noonPrecipMm = 0,
  }: ChartOptions = {},
): ScoreChartGeometry {
  const forecast = buildForecast({
    location,
    date,
    getHourOverrides: time => ({ precipMm: time === NOON ? noonPrecipMm : 0 }),
  });
  const dayForecast = computeDayForecast({
    location,
    date,
    forecast,
    nightOffsetMin: 90,
  });
  return buildScoreChart(dayForecast!, scoreId, SIZE);
}

function listEdges(spans: PlotSpan[]): number[][] {
  return spans.map(({ x, width }) => [x, x + width].map(Math.round));
}

test('shows the curve of deer only between the legal nights', () => {
  expect(listEdges(buildChart('roe').curveSpans)).toEqual([
    [6 * 60 + 5, 20 * 60 + 12],
  ]);
});

test.each(['general', 'boar', 'fox'] as const)(
  'shades no legal night for %s',
  scoreId => {
    expect(buildChart(scoreId).legalNightSpans).toEqual([]);
  },
);

test('shades a legal night that starts within the last hour', () => {
  const { legalNightSpans } = buildChart('roe', {
    location: FLENSBURG,
    date: '2027-06-21',
  });

  expect(listEdges(legalNightSpans)).toContainEqual([23 * 60 + 34, 24 * 60]);
});

test('marks sunrise at 07:35 and sunset at 18:42', () => {
  const minutes = buildChart('general').sunEventPoints.map(({ x }) =>
    Math.round(x),
  );

  expect(minutes).toEqual([7 * 60 + 35, 18 * 60 + 42]);
});

test('marks both windows', () => {
  expect(buildChart('general').windowSpans).toHaveLength(2);
});

test('marks no sun event, window or legal night in polar day', () => {
  expect(
    buildChart('roe', { location: TROMSO, date: '2027-06-21' }),
  ).toMatchObject({
    sunEventPoints: [],
    windowSpans: [],
    legalNightSpans: [],
  });
});

test.each([
  { date: '2027-03-28', hourCount: 23 },
  { date: '2027-10-31', hourCount: 25 },
])(
  'divides the width into $hourCount hours on $date',
  ({ date, hourCount }) => {
    const { hourPoints } = buildChart('general', { date });

    expect(hourPoints).toHaveLength(hourCount);
    expect(hourPoints[1]?.x).toBeCloseTo(SIZE.width / hourCount);
  },
);

test('centres a precipitation bar on the only wet hour', () => {
  const { precipitationBars } = buildChart('general', { noonPrecipMm: 1 });

  expect(listEdges(precipitationBars)).toEqual([[12 * 60 - 15, 12 * 60 + 15]]);
});

test('limits the height of a precipitation bar', () => {
  const { precipitationBars } = buildChart('general', { noonPrecipMm: 40 });

  expect(precipitationBars).toMatchObject([{ y: 68, height: 32 }]);
});
