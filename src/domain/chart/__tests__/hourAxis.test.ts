import { MS_PER_HOUR } from '../../../utils/calendar';
import { getDateRange } from '../../../utils/timeZone';
import { convertTimeToX, getTickStepHours, listHourTicks } from '../hourAxis';

const TIME_ZONE = 'Europe/Berlin';

describe('listHourTicks', () => {
  test('labels every third local hour with two digits', () => {
    const range = getDateRange(TIME_ZONE, '2027-10-09');

    const labels = listHourTicks(TIME_ZONE, range, 3).map(tick => tick.label);

    expect(labels).toEqual(['00', '03', '06', '09', '12', '15', '18', '21']);
  });

  test.each([
    { date: '2027-03-28', hourCount: 23, expectedHours: [0, 5, 11, 17] },
    { date: '2027-10-31', hourCount: 25, expectedHours: [0, 7, 13, 19] },
  ])(
    'follows the local clock on a date with $hourCount hours',
    ({ date, expectedHours }) => {
      const range = getDateRange(TIME_ZONE, date);

      const elapsedHours = listHourTicks(TIME_ZONE, range, 6).map(
        tick => (tick.time - range.start) / MS_PER_HOUR,
      );

      expect(elapsedHours).toEqual(expectedHours);
    },
  );
});

test.each([
  { axisWidth: 236, fontScale: 1, expectedHours: 3 },
  { axisWidth: 236, fontScale: 1.3, expectedHours: 6 },
  { axisWidth: 306, fontScale: 1.3, expectedHours: 3 },
])(
  'an axis of $axisWidth pt at font scale $fontScale has a tick every $expectedHours h',
  ({ axisWidth, fontScale, expectedHours }) => {
    expect(getTickStepHours(axisWidth, fontScale)).toBe(expectedHours);
  },
);

describe('convertTimeToX', () => {
  const axis = { range: { start: 1000, end: 2000 }, width: 300 };

  test('is linear inside the range', () => {
    expect(convertTimeToX(1250, axis)).toBe(75);
  });

  test('clamps a time after the range to the width', () => {
    expect(convertTimeToX(2500, axis)).toBe(300);
  });
});
