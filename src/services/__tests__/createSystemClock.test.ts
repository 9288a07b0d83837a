import { getTimeZone } from 'react-native-localize';
import { createSystemClock } from '../createSystemClock';

jest.mock('react-native-localize', () =>
  jest.requireActual('react-native-localize/mock/jest'),
);

const START = Date.parse('2027-10-09T13:48:20Z');

beforeEach(() => jest.useFakeTimers({ now: START }));
afterEach(() => jest.useRealTimers());

test('returns the system time', () => {
  expect(createSystemClock().getNow()).toBe(START);
});

test("returns the device's current time zone", () => {
  const clock = createSystemClock();
  jest.mocked(getTimeZone).mockReturnValue('Europe/Vienna');

  expect(clock.getTimeZone()).toBe('Europe/Vienna');
});

test('ticks at the start of each minute', () => {
  const tickTimes: string[] = [];
  createSystemClock().subscribeToTick(() =>
    tickTimes.push(new Date().toISOString()),
  );

  jest.advanceTimersByTime(120_000);

  expect(tickTimes).toEqual([
    '2027-10-09T13:49:00.000Z',
    '2027-10-09T13:50:00.000Z',
  ]);
});

test('stops ticking after unsubscribe', () => {
  const listener = jest.fn();
  const unsubscribe = createSystemClock().subscribeToTick(listener);
  jest.advanceTimersByTime(60_000);

  unsubscribe();
  jest.advanceTimersByTime(120_000);

  expect(listener).toHaveBeenCalledTimes(1);
});
