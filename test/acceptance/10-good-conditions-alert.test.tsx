import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../dev/fakes/createFakeDevice';
import { buildWeatherForScore } from '../alertFixtures';
import { performAction, pressControl, renderApp } from '../renderApp';

let device: FakeDevice;

beforeEach(async () => {
  device = await renderApp({ weatherOverrides: buildWeatherForScore(80) });
});

async function enableAlerts(): Promise<void> {
  await pressControl('Settings');
  await pressControl(/^Notifications/);
  await pressControl(/^Good-conditions alerts/, 'switch');
}

test('the forecast scores 80 today', () => {
  expect(
    screen.getByRole('button', { name: /^General, Score 80/ }),
  ).toBeOnTheScreen();
});

test('the background job sends exactly one alert at the default threshold', async () => {
  await enableAlerts();

  await performAction(() => device.backgroundJobs.emit());

  expect(device.getState().deliveredAlerts).toMatchObject([
    {
      title: 'Saturday looks good: 80',
      body: 'Solling North, best 18:50–19:50.',
    },
  ]);
});

test('a second run sends no alert', async () => {
  await enableAlerts();
  await performAction(() => device.backgroundJobs.emit());

  await performAction(() => device.backgroundJobs.emit());

  expect(device.getState().deliveredAlerts).toHaveLength(1);
});
