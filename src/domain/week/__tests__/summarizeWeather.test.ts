import { buildLocation } from '../../../../test/builders';
import { buildDayForecast } from '../../scoring/__tests__/dayForecastBuilder';
import { summarizeWeather } from '../summarizeWeather';

const CLEAR = 0;
const OVERCAST = 3;
const RAIN = 61;
const SNOW = 71;
const THUNDERSTORM = 95;

test('the temperature range includes the night', () => {
  const dayForecast = buildDayForecast({
    getWeather: hour => ({ tempC: hour - 5 }),
  });
  expect(summarizeWeather(dayForecast)).toMatchObject({
    minTempC: -5,
    maxTempC: 18,
  });
});

test.each<[string, string, Record<number, number>]>([
  ['two overcast hours', 'clear', { 9: OVERCAST, 10: OVERCAST }],
  ['one hour of rain', 'clear', { 9: RAIN }],
  ['two hours of rain', 'rain', { 9: RAIN, 15: RAIN }],
  ['rain before dawn', 'clear', { 1: RAIN, 2: RAIN, 3: RAIN }],
  ['more snow than rain', 'snow', { 9: RAIN, 10: SNOW, 11: SNOW }],
  [
    'one hour of thunderstorm',
    'thunderstorm',
    { 9: RAIN, 10: RAIN, 11: THUNDERSTORM },
  ],
])(
  'a clear day with %s is "%s"',
  (_description, expectedCondition, codesByHour) => {
    const dayForecast = buildDayForecast({
      getWeather: hour => ({ weatherCode: codesByHour[hour] ?? CLEAR }),
    });
    expect(summarizeWeather(dayForecast).condition).toBe(expectedCondition);
  },
);

test('a day without weather codes has no condition', () => {
  const dayForecast = buildDayForecast({
    getWeather: () => ({ weatherCode: null }),
  });
  expect(summarizeWeather(dayForecast).condition).toBeNull();
});

test('a day without civil twilight uses all its hours', () => {
  const dayForecast = buildDayForecast({
    location: buildLocation({ lat: 78.22, lon: 15.65 }),
    date: '2027-12-21',
    getWeather: hour => ({ weatherCode: hour < 3 ? SNOW : CLEAR }),
  });
  expect(summarizeWeather(dayForecast).condition).toBe('snow');
});
