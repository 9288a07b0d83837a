import { t, tGerman } from '../../../../test/translate';
import {
  buildDayForecast,
  buildEveningWindow,
} from '../../scoring/__tests__/dayForecastBuilder';
import {
  formatBestOfWeekTitle,
  formatWeekRange,
  listHazardNotes,
} from '../formatWeek';

test.each([
  ['2027-10-09', '9–15 Oct', '9.–15. Okt.'],
  ['2027-12-28', '28 Dec – 3 Jan', '28. Dez. – 3. Jan.'],
])(
  'the week from %s is "%s" and "%s"',
  (date, expectedEnglish, expectedGerman) => {
    expect([formatWeekRange(t, date), formatWeekRange(tGerman, date)]).toEqual([
      expectedEnglish,
      expectedGerman,
    ]);
  },
);

test.each([
  ['2027-10-09', 'This evening', 'Heute Abend'],
  ['2027-10-08', 'Saturday evening', 'Samstag\u00ADabend'],
])(
  'on %s, the evening of 9 October is "%s"',
  (today, expectedEnglish, expectedGerman) => {
    const bestOfWeek = {
      dayScore: buildDayForecast().scores.general,
      window: buildEveningWindow(),
    };
    expect([
      formatBestOfWeekTitle(t, bestOfWeek, today),
      formatBestOfWeekTitle(tGerman, bestOfWeek, today),
    ]).toEqual([expectedEnglish, expectedGerman]);
  },
);

test('windows with different hazards get a note each', () => {
  const { scores } = buildDayForecast({
    getWeather: hour => ({ weatherCode: hour < 12 ? 45 : 95 }),
  });
  expect(listHazardNotes(t, scores.general)).toEqual([
    { text: 'Morning sit: Fog', isSafe: true },
    { text: 'Evening sit: Thunderstorm', isSafe: false },
  ]);
});

test('windows with equal hazards share a note', () => {
  const { scores } = buildDayForecast({ getWeather: () => ({ gustKmh: 70 }) });
  expect(listHazardNotes(t, scores.general)).toEqual([
    { text: 'Morning and evening: Strong gusts', isSafe: false },
  ]);
});
