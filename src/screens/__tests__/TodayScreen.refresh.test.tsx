import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { SLOW_RESPONSE_MS } from '../../../dev/fakes/waitForDelay';
import {
  generateForecastCache,
  SAMPLE_NOW,
  SOLLING,
} from '../../../dev/sampleData';
import {
  advanceTimers,
  performAction,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { countScores, SCORE_COUNT } from '../../../test/todayScreen';
import { MS_PER_HOUR } from '../../utils/calendar';

const STALE_CACHE = generateForecastCache(
  SOLLING,
  SAMPLE_NOW - 2 * MS_PER_HOUR,
);

async function pullToRefresh(): Promise<void> {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTimers();
}

describe('first load', () => {
  test('shows a skeleton while the request is pending', async () => {
    await renderApp({ weatherMode: 'slow' });
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(screen.queryByText('Needs weather data')).toBeNull();
  });

  test('replaces the skeleton with the scores', async () => {
    await renderApp({ weatherMode: 'slow' });
    await advanceTimers(SLOW_RESPONSE_MS);
    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(countScores()).toBe(SCORE_COUNT);
  });

  test('with a cache shows the scores without waiting for the request', async () => {
    await renderApp({ forecasts: [STALE_CACHE], weatherMode: 'timeout' });
    expect(countScores()).toBe(SCORE_COUNT);
  });
});

describe('a stale cache during a slow request', () => {
  const setup = { forecasts: [STALE_CACHE], weatherMode: 'slow' as const };

  test('has no notice at first', async () => {
    await renderApp(setup);
    expect(screen.queryByText(/Scores as of/)).toBeNull();
  });

  test('shows its "as of" time after 1.5 s', async () => {
    await renderApp(setup);
    await advanceTimers(1500);
    expect(
      screen.getByText('Updating the forecast. Scores as of 13:48.'),
    ).toBeOnTheScreen();
  });

  test('has no notice after the response', async () => {
    await renderApp(setup);
    await advanceTimers(SLOW_RESPONSE_MS);
    expect(screen.queryByText(/Scores as of/)).toBeNull();
  });
});

describe('without weather data', () => {
  test('the ring and each species need weather data', async () => {
    await renderApp({ weatherMode: 'offline' });
    expect(screen.getAllByText(/^needs weather data$/i)).toHaveLength(
      SCORE_COUNT,
    );
  });

  test.each([
    ['offline', /^No connection/],
    ['errorStatus', /^The weather service is unavailable/],
    ['timeout', /^The connection is too slow/],
  ] as const)(
    'the weather mode "%s" shows its cause',
    async (weatherMode, expectedCause) => {
      await renderApp({ weatherMode });
      await advanceTimers(10_000);
      expect(screen.getByText(expectedCause)).toBeOnTheScreen();
    },
  );

  test('the light times are shown', async () => {
    await renderApp({ weatherMode: 'offline' });
    const times = screen
      .getAllByText(/^\d\d:\d\d$/)
      .flatMap(text => text.children);
    expect(times).toEqual(['07:02', '07:35', '18:42', '19:15']);
  });

  test('the retry button is busy during its request', async () => {
    const device = await renderApp({ weatherMode: 'offline' });
    device.updateState({ weatherMode: 'slow' });
    await pressControl('Try again');
    expect(screen.getByRole('button', { name: 'Try again' })).toBeBusy();
  });

  test('a successful retry shows the scores', async () => {
    const device = await renderApp({ weatherMode: 'offline' });
    device.updateState({ weatherMode: 'generated' });
    await pressControl('Try again');
    expect(countScores()).toBe(SCORE_COUNT);
  });
});

describe('refresh', () => {
  test('a pull replaces a stale cache', async () => {
    const device = await renderApp({
      forecasts: [STALE_CACHE],
      weatherMode: 'offline',
    });
    const notice = screen.getByText(/Scores as of/);
    device.updateState({ weatherMode: 'generated' });
    await pullToRefresh();
    expect(notice).not.toBeOnTheScreen();
  });

  test('a pull sends no request while the cache is fresh', async () => {
    const device = await renderApp();
    await pullToRefresh();
    expect(device.getState().weatherRequestCount).toBe(1);
  });

  test('a failed request does not render the species rows again', async () => {
    await renderApp({ forecasts: [STALE_CACHE], weatherMode: 'offline' });
    const expectedProps = screen.getByLabelText(/^Red deer/).props;
    await pullToRefresh();
    expect(screen.getByLabelText(/^Red deer/).props).toBe(expectedProps);
  });

  test('a return to the foreground replaces a stale cache', async () => {
    const device = await renderApp({
      forecasts: [STALE_CACHE],
      weatherMode: 'offline',
    });
    const notice = screen.getByText(/Scores as of/);
    device.updateState({ weatherMode: 'generated' });
    await performAction(() => device.appOpens.emit());
    expect(notice).not.toBeOnTheScreen();
  });
});
