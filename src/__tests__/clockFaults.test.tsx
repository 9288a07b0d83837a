import { screen } from '@testing-library/react-native';
import {
  generateForecastCache,
  SAMPLE_NOW,
  SOLLING,
} from '../../dev/sampleData';
import { buildLocation } from '../../test/builders';
import { readStoredSlice } from '../../test/createTestStore';
import { performAction, renderApp } from '../../test/renderApp';
import { countScores, SCORE_COUNT } from '../../test/todayScreen';
import { formatIsoDateTime, MS_PER_DAY } from '../utils/calendar';

const OFFLINE_SETUP = {
  forecasts: [generateForecastCache(SOLLING, SAMPLE_NOW, 2)],
  weatherMode: 'offline' as const,
};

describe.each([
  { direction: 'back', sign: -1, expectedSubtitle: 'Today · Fri 8 Oct' },
  { direction: 'forward', sign: 1, expectedSubtitle: 'Today · Sun 10 Oct' },
])('the clock set $direction', ({ sign, expectedSubtitle }) => {
  const adjacentTime = SAMPLE_NOW + sign * MS_PER_DAY;
  const uncoveredTime = SAMPLE_NOW + sign * 30 * MS_PER_DAY;

  test('by a day scores that date from the cache', async () => {
    const device = await renderApp(OFFLINE_SETUP);

    await performAction(() => device.updateState({ now: adjacentTime }));

    expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
    expect(countScores()).toBe(SCORE_COUNT);
  });

  test('by a day requests a new forecast', async () => {
    const device = await renderApp();

    await performAction(() => device.updateState({ now: adjacentTime }));

    expect(readStoredSlice(device, 'forecasts')[0].fetchedAt).toBe(
      formatIsoDateTime(adjacentTime),
    );
  });

  test('beyond the cache needs weather data', async () => {
    const device = await renderApp(OFFLINE_SETUP);

    await performAction(() => device.updateState({ now: uncoveredTime }));

    expect(screen.getByText('Needs weather data')).toBeOnTheScreen();
  });

  test('and then corrected shows the cached scores again', async () => {
    const device = await renderApp(OFFLINE_SETUP);
    await performAction(() => device.updateState({ now: uncoveredTime }));

    await performAction(() => device.updateState({ now: SAMPLE_NOW }));

    expect(countScores()).toBe(SCORE_COUNT);
  });
});

test('an app that stays open over midnight scores the new date offline', async () => {
  const device = await renderApp(OFFLINE_SETUP);

  await performAction(() =>
    device.updateState({ now: Date.parse('2027-10-10T00:00+02:00') }),
  );

  expect(screen.getByText('Today · Sun 10 Oct')).toBeOnTheScreen();
  expect(countScores()).toBe(SCORE_COUNT);
});

describe('the device zone changed', () => {
  function listWindowTimes(): unknown[] {
    return screen
      .getAllByText(/^\d\d:\d\d–\d\d:\d\d$/)
      .flatMap(text => text.children);
  }

  test.each(['Pacific/Auckland', 'Unknown/Zone'])(
    'to %s keeps the date and names the zone of the location',
    async timeZone => {
      const device = await renderApp();

      await performAction(() => device.updateState({ timeZone }));

      expect(
        screen.getByText('Today · Sat 9 Oct · Berlin time'),
      ).toBeOnTheScreen();
    },
  );

  test('keeps the times of the windows', async () => {
    const device = await renderApp();
    const expectedTimes = listWindowTimes();

    await performAction(() =>
      device.updateState({ timeZone: 'Pacific/Auckland' }),
    );

    expect(listWindowTimes()).toEqual(expectedTimes);
  });
});

test('on 11 June in Toronto, a free user gets the scores of 12 June in Auckland', async () => {
  await renderApp({
    now: Date.parse('2026-06-11T22:00Z'),
    timeZone: 'America/Toronto',
    locations: [
      buildLocation({ lat: -36.85, lon: 174.76, timeZone: 'Pacific/Auckland' }),
    ],
  });

  expect(
    screen.getByText('Today · Fri 12 Jun · Auckland time'),
  ).toBeOnTheScreen();
  expect(countScores()).toBe(SCORE_COUNT);
});
