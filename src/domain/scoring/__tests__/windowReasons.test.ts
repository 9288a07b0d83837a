import { listWindowReasons } from '../windowReasons';
import { buildEveningWindow } from './dayForecastBuilder';

test('a good window lists its favorable weather in reading order', () => {
  const window = buildEveningWindow(hour => ({
    tempC: 0,
    pressureHpa: 1000 + hour / 2,
  }));

  expect(listWindowReasons(window)).toEqual(['cold', 'calm', 'pressureRising']);
});

test('constant pressure is steady', () => {
  expect(listWindowReasons(buildEveningWindow())).toEqual([
    'calm',
    'pressureSteady',
  ]);
});

test('a good window omits its adverse weather', () => {
  expect(listWindowReasons(buildEveningWindow(() => ({ tempC: 30 })))).toEqual([
    'calm',
    'pressureSteady',
  ]);
});

test('a window below 70 lists its adverse weather', () => {
  const window = buildEveningWindow(hour => ({
    windKmh: 25,
    precipMm: 1,
    pressureHpa: 1000 - hour,
  }));

  expect(listWindowReasons(window)).toEqual([
    'windy',
    'precipitation',
    'pressureFalling',
  ]);
});

test('warm air is an adverse reason', () => {
  expect(
    listWindowReasons(buildEveningWindow(() => ({ tempC: 30, windKmh: 35 }))),
  ).toEqual(['warm', 'windy']);
});

test('the weakest of four reasons is omitted', () => {
  const window = buildEveningWindow((hour, normC) => ({
    tempC: normC - 4.5,
    precipMm: hour < 18 ? 2 : 0.2,
  }));

  expect(listWindowReasons(window)).toEqual([
    'calm',
    'drizzleAfterRain',
    'pressureSteady',
  ]);
});

test('the reason is neutral when no weather stands out', () => {
  const window = buildEveningWindow(hour => ({
    windKmh: 15,
    pressureHpa: 1000 - hour / 3,
  }));

  expect(listWindowReasons(window)).toEqual(['neutral']);
});
