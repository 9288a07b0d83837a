import { buildDayForecast } from '../../scoring/__tests__/dayForecastBuilder';
import { hasUnsafeWindow } from '../hasUnsafeWindow';

test.each([
  ['a thunderstorm in the evening window is unsafe', 95, 15, true],
  ['a thunderstorm after both windows is safe', 95, 22, false],
  ['fog in the evening window is safe', 45, 15, false],
])('%s', (_description, weatherCode, startHour, expectedResult) => {
  const { scores } = buildDayForecast({
    getWeather: hour => (hour >= startHour ? { weatherCode } : {}),
  });
  expect(hasUnsafeWindow(scores.general)).toBe(expectedResult);
});
