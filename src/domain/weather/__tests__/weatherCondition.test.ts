import { getWeatherCondition } from '../weatherCondition';

test.each([
  [[0, 1], 'clear'],
  [[2], 'partlyCloudy'],
  [[3], 'cloudy'],
  [[45, 48], 'fog'],
  [[51, 57], 'drizzle'],
  [[61, 67], 'rain'],
  [[71, 77, 85, 86], 'snow'],
  [[80, 82], 'showers'],
  [[95, 99], 'thunderstorm'],
  [[null, 100], null],
])('the weather codes %j are %s', (weatherCodes, expectedCondition) => {
  for (const weatherCode of weatherCodes) {
    expect(getWeatherCondition({ weatherCode })).toBe(expectedCondition);
  }
});
