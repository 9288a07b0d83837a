import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../../dev/fakes/createFakeDevice';
import {
  HARZ,
  SOLLING,
  TROMSO,
  type DeviceSetup,
} from '../../../dev/sampleData';
import { version } from '../../../package.json';
import { pressControl, renderApp, restartApp } from '../../../test/renderApp';
import { PRODUCT_IDS } from '../../data/products';

async function openSettings(setup?: DeviceSetup): Promise<FakeDevice> {
  const device = await renderApp(setup);
  await pressControl('Settings');
  return device;
}

describe('premium card', () => {
  test('opens Paywall for a free user', async () => {
    await openSettings();

    await pressControl(/Upgrade$/);

    expect(screen.getByRole('button', { name: /^Buy for/ })).toBeOnTheScreen();
  });

  test('shows the plan and its end date', async () => {
    await openSettings({ isPremium: true });

    expect(screen.getByText('Yearly · until 8 Oct 2028')).toBeOnTheScreen();
  });

  test('links to the subscription in the store', async () => {
    const device = await openSettings({ isPremium: true });

    await pressControl(/Manage$/, 'link');

    expect(device.getState().openedUrls).toEqual([
      `store:subscriptions/${PRODUCT_IDS.yearly}`,
    ]);
  });
});

describe('rows', () => {
  test.each(['Hunting grounds', 'Notifications'])('open %s', async name => {
    await openSettings();

    await pressControl(new RegExp(`^${name}`));

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  test('count locked locations too', async () => {
    await openSettings({ locations: [SOLLING, HARZ] });

    expect(screen.getByLabelText('Hunting grounds, 2')).toBeOnTheScreen();
  });

  test.each([
    ['On', true, 'granted'],
    ['Off', false, 'granted'],
    ['Off', true, 'blocked'],
  ] as const)(
    'show %s when notifyEnabled is %s and the permission is %s',
    async (expectedValue, notifyEnabled, notificationPermission) => {
      await openSettings({
        settings: { notifyEnabled },
        notificationPermission,
      });

      expect(
        screen.getByLabelText(`Notifications, ${expectedValue}`),
      ).toBeOnTheScreen();
    },
  );
});

describe('wind unit', () => {
  test('applies to Today', async () => {
    await openSettings({ weatherOverrides: { wind_speed_10m: 18 } });

    await pressControl('m/s', 'radio');
    await pressControl('Back');

    expect(screen.queryAllByText(/5\.0 m\/s/)).not.toHaveLength(0);
    expect(screen.queryByText(/km\/h/)).toBeNull();
  });

  test('persists across a restart', async () => {
    const device = await openSettings();
    await pressControl('m/s', 'radio');

    await restartApp(device);
    await pressControl('Settings');

    expect(screen.getByRole('radio', { name: 'm/s' })).toBeChecked();
  });
});

describe('legal night', () => {
  test.each([
    ['20:12–06:07', '2027-10-09T15:48+02:00', SOLLING],
    ['20:12–06:07', '2027-10-10T02:00+02:00', SOLLING],
    ['Night too short for this setting', '2027-05-14T12:00+02:00', TROMSO],
    ['No times in polar day or night', '2027-06-21T12:00+02:00', TROMSO],
    ['No times in polar day or night', '2027-12-21T12:00+01:00', TROMSO],
  ])('shows "%s" at %s', async (expectedText, isoDateTime, location) => {
    await openSettings({ locations: [location], now: Date.parse(isoDateTime) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('moves both times by 15 min per step', async () => {
    await openSettings();

    await pressControl('Fewer minutes');

    expect(screen.getByText('19:57–06:22')).toBeOnTheScreen();
  });

  test.each([
    ['Fewer minutes', 0],
    ['More minutes', 180],
  ])('disables "%s" at %i min', async (name, nightOffsetMin) => {
    await openSettings({ settings: { nightOffsetMin } });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('persists across a restart', async () => {
    const device = await openSettings();
    await pressControl('More minutes');

    await restartApp(device);
    await pressControl('Settings');

    expect(screen.getByText('105 min')).toBeOnTheScreen();
  });

  test('shows the name of the location as plain text', async () => {
    await openSettings({
      locations: [{ ...SOLLING, name: '{{range}} $t(x) <b>' }],
    });

    expect(screen.getByText('Tonight · {{range}} $t(x) <b>')).toBeOnTheScreen();
  });
});

test('links to Open-Meteo', async () => {
  const device = await openSettings();

  await pressControl('Weather data by Open-Meteo.com', 'link');

  expect(device.getState().openedUrls).toEqual(['https://open-meteo.com/']);
});

test('shows the version of package.json', async () => {
  await openSettings();

  expect(screen.getByText(`Highseat ${version}`)).toBeOnTheScreen();
});
