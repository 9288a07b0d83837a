import { screen } from '@testing-library/react-native';
import type {
  FakeDevice,
  FakeDeviceState,
} from '../../../dev/fakes/createFakeDevice';
import {
  generateForecastCache,
  SAMPLE_NOW,
  SOLLING,
} from '../../../dev/sampleData';
import { buildForecast } from '../../../test/builders';
import {
  getChart,
  getSelectedHourText,
  renderDetail,
  scrubThroughHours,
} from '../../../test/detailScreen';
import { performAction, pressControl } from '../../../test/renderApp';
import { MS_PER_DAY, MS_PER_HOUR } from '../../utils/calendar';

describe('with 12:00 missing from the forecast', () => {
  const forecast = buildForecast();
  const hours = forecast.hours.filter(
    ({ time }) => time !== '2027-10-09T10:00:00.000Z',
  );

  beforeEach(() =>
    renderDetail('General', { forecasts: [{ ...forecast, hours }] }),
  );

  test('names the missing hour', () => {
    expect(
      screen.getByText('No weather data for 12:00–13:00.'),
    ).toBeOnTheScreen();
  });

  test('steps from 11:00 to 13:00', async () => {
    await scrubThroughHours([11]);

    await pressControl('Next hour');

    expect(getSelectedHourText()).toContain('13:00');
  });
});

describe('without a fresh forecast', () => {
  async function reopenOnUncoveredDate(
    weatherMode: FakeDeviceState['weatherMode'],
  ): Promise<FakeDevice> {
    const device = await renderDetail('Roe deer');
    await performAction(() => {
      device.updateState({ now: SAMPLE_NOW + 3 * MS_PER_DAY, weatherMode });
      return device.appOpens.emit();
    });
    return device;
  }

  test('shows the time of a stale cache', async () => {
    await renderDetail('Roe deer', {
      forecasts: [generateForecastCache(SOLLING, SAMPLE_NOW - 2 * MS_PER_HOUR)],
      weatherMode: 'offline',
    });

    expect(screen.getByText(/as of 13:48/)).toBeOnTheScreen();
  });

  test('shows a skeleton while the request is pending', async () => {
    await reopenOnUncoveredDate('slow');

    expect(
      screen.getByLabelText('Loading the hourly scores'),
    ).toBeOnTheScreen();
  });

  test('gives the reason when the request fails', async () => {
    await reopenOnUncoveredDate('offline');

    expect(screen.getByText('Needs weather data')).toBeOnTheScreen();
    expect(screen.getByText(/^No connection\./)).toBeOnTheScreen();
  });

  test('shows the chart after a successful retry', async () => {
    const device = await reopenOnUncoveredDate('offline');
    device.updateState({ weatherMode: 'generated' });

    await pressControl('Try again');

    expect(getChart()).toBeOnTheScreen();
  });
});
