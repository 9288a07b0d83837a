import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../../dev/fakes/createFakeDevice';
import type { DeviceSetup } from '../../../dev/sampleData';
import { buildAlertSetup } from '../../../test/alertFixtures';
import { readStoredSlice } from '../../../test/createTestStore';
import {
  performAction,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import type { PermissionStatus } from '../../types/alert';

const MASTER_TOGGLE = /^Good-conditions alerts/;
const SYSTEM_SETTINGS_LINK = 'Open phone settings';

async function openNotifications(setup?: DeviceSetup): Promise<FakeDevice> {
  const device = await renderApp(setup);
  await pressControl('Settings');
  await pressControl(/^Notifications/);
  return device;
}

async function returnWithPermission(
  device: FakeDevice,
  notificationPermission: PermissionStatus,
): Promise<void> {
  device.updateState({ notificationPermission });
  await performAction(() => device.appOpens.emit());
}

function getMasterToggle() {
  return screen.getByRole('switch', { name: MASTER_TOGGLE });
}

describe('master toggle', () => {
  test('shows no permission problem before the first request', async () => {
    await openNotifications();

    expect(screen.queryByText(SYSTEM_SETTINGS_LINK)).not.toBeOnTheScreen();
  });

  test('turns on when the user grants the permission', async () => {
    await openNotifications();

    await pressControl(MASTER_TOGGLE, 'switch');

    expect(getMasterToggle()).toBeChecked();
  });

  test('stays off on the next open after the user turns it off', async () => {
    const device = await openNotifications();
    await pressControl(MASTER_TOGGLE, 'switch');

    await pressControl(MASTER_TOGGLE, 'switch');
    await returnWithPermission(device, 'granted');

    expect(getMasterToggle()).not.toBeChecked();
  });

  test.each([
    ['denied', 'Alerts need your permission'],
    ['blocked', 'Your phone blocks alerts'],
  ] as const)(
    'stays off and explains a %s permission',
    async (notificationAnswer, expectedTitle) => {
      await openNotifications({ notificationAnswer });

      await pressControl(MASTER_TOGGLE, 'switch');

      expect(getMasterToggle()).not.toBeChecked();
      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    },
  );
});

describe('after a blocked request', () => {
  let device: FakeDevice;

  beforeEach(async () => {
    device = await openNotifications({ notificationPermission: 'blocked' });
    await pressControl(MASTER_TOGGLE, 'switch');
  });

  test('the permission card opens the system settings', async () => {
    await pressControl(SYSTEM_SETTINGS_LINK);

    expect(device.getState().openedUrls).toEqual(['system:settings']);
  });

  test('alerts turn on when the user returns with the permission', async () => {
    await returnWithPermission(device, 'granted');

    expect(getMasterToggle()).toBeChecked();
  });

  test('the state stays blocked when a check reports "denied", as on Android', async () => {
    await returnWithPermission(device, 'denied');

    expect(screen.getByText('Your phone blocks alerts')).toBeOnTheScreen();
  });
});

describe('in the system settings', () => {
  test('a grant does not enable alerts that the user never requested', async () => {
    const device = await openNotifications({
      notificationPermission: 'blocked',
    });

    await returnWithPermission(device, 'granted');

    expect(getMasterToggle()).not.toBeChecked();
  });

  test('a revocation pauses alerts when the user returns', async () => {
    const device = await openNotifications(buildAlertSetup());

    await returnWithPermission(device, 'denied');

    expect(getMasterToggle()).not.toBeChecked();
    expect(screen.getByText('Your alerts are paused')).toBeOnTheScreen();
  });

  test('a new grant resumes paused alerts', async () => {
    const device = await openNotifications(
      buildAlertSetup({ notificationPermission: 'blocked' }),
    );

    await returnWithPermission(device, 'granted');

    expect(getMasterToggle()).toBeChecked();
  });
});

describe('threshold', () => {
  test('rises in steps of 5', async () => {
    const device = await openNotifications();

    await pressControl('Raise the alert score');

    expect(readStoredSlice(device, 'settings').notifyThreshold).toBe(80);
  });

  test('says how often days reach it', async () => {
    await openNotifications();

    expect(
      screen.getByText('About 9 days in 10 reach this score.'),
    ).toBeOnTheScreen();
  });

  test.each([
    [50, 'Lower the alert score'],
    [95, 'Raise the alert score'],
  ])('stops at %i', async (notifyThreshold, name) => {
    await openNotifications({ settings: { notifyThreshold } });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

test('"Fewer alerts" can be turned off', async () => {
  const device = await openNotifications();

  await pressControl(/^Fewer alerts/, 'switch');

  expect(readStoredSlice(device, 'settings').limitRepeatAlerts).toBe(false);
});

describe('species filter', () => {
  test('stores the selected species', async () => {
    const device = await openNotifications();

    await pressControl('Roe deer', 'checkbox');
    await pressControl('General', 'checkbox');

    expect(readStoredSlice(device, 'settings').notifySpecies).toEqual(['roe']);
  });

  test('keeps the last entry and says why', async () => {
    await openNotifications();

    await pressControl('General', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'General' })).toBeChecked();
    expect(screen.getByText(/^Alerts need at least one/)).toBeOnTheScreen();
  });
});

describe('lead time', () => {
  test('a premium user can choose 3 days', async () => {
    const device = await openNotifications({ isPremium: true });

    await pressControl('3 days', 'radio');

    expect(readStoredSlice(device, 'settings').leadDays).toBe(3);
  });

  test('a locked value is not stored when Paywall is closed', async () => {
    const device = await openNotifications();

    await pressControl('2 days, needs Premium', 'radio');
    await pressControl('Close');

    expect(readStoredSlice(device, 'settings').leadDays).toBe(0);
  });

  test('a locked value is selected after the purchase', async () => {
    await openNotifications();

    await pressControl('2 days, needs Premium', 'radio');
    await pressControl(/^Buy for/);

    expect(screen.getByRole('radio', { name: '2 days' })).toBeChecked();
  });

  test('shows Today after premium expires', async () => {
    const device = await openNotifications({
      isPremium: true,
      settings: { leadDays: 3 },
    });

    await performAction(() => device.updateState({ subscription: null }));

    expect(screen.getByRole('radio', { name: 'Today' })).toBeChecked();
  });
});
