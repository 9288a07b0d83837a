import { screen } from '@testing-library/react-native';
import { buildSubscription } from '../../dev/fakes/createFakeBilling';
import { HARZ, SAMPLE_NOW, SOLLING } from '../../dev/sampleData';
import type { Alert } from '../../src/types/alert';
import { MS_PER_DAY } from '../../src/utils/calendar';
import { readStoredSlice } from '../createTestStore';
import { navigateToLocations } from '../locationSteps';
import {
  listDayCardLabels,
  setSubscriptionStatus,
  TODAY_SUBTITLE,
} from '../premiumFlows';
import {
  performAction,
  pressControl,
  renderApp,
  restartApp,
} from '../renderApp';

const PREMIUM_SETUP = { isPremium: true, locations: [SOLLING, HARZ] };
const TIME_AFTER_EXPIRY = SAMPLE_NOW + 366 * MS_PER_DAY;

function buildDeliveredAlert(date: string): Alert {
  return {
    id: date,
    locationId: SOLLING.id,
    date,
    dateStart: Date.parse(`${date}T00:00+02:00`),
    title: 'Title',
    body: 'Body',
    channelName: 'Channel',
  };
}

test('after a restart, the second location is locked but still listed', async () => {
  const device = await renderApp(PREMIUM_SETUP);

  await restartApp(device, {
    subscription: buildSubscription('expired', SAMPLE_NOW),
  });
  await navigateToLocations();

  expect(screen.getByLabelText(/^Harz Edge, .*Locked$/)).toBeOnTheScreen();
});

test('a new subscription unlocks the second location again', async () => {
  const device = await renderApp(PREMIUM_SETUP);
  await setSubscriptionStatus(device, 'expired');
  await navigateToLocations();

  await setSubscriptionStatus(device, 'active');

  expect(screen.getByLabelText(/^Harz Edge, .*Score \d+/)).toBeOnTheScreen();
});

describe('an expiry while the app is open', () => {
  async function expireAfterOpeningCompare(cellName?: RegExp): Promise<void> {
    const device = await renderApp(PREMIUM_SETUP);
    await pressControl('Week');
    await pressControl('Compare', 'radio');
    if (cellName) {
      await pressControl(cellName);
    }
    await setSubscriptionStatus(device, 'expired');
  }

  test('replaces Compare with the locked preview', async () => {
    await expireAfterOpeningCompare();

    expect(screen.queryByText(HARZ.name)).toBeNull();
    expect(listDayCardLabels('locked')).toHaveLength(6);
  });

  test('returns Today from a future date at the second location', async () => {
    await expireAfterOpeningCompare(/^Harz Edge, Monday/);

    expect(screen.getByText(SOLLING.name)).toBeOnTheScreen();
    expect(screen.getByText(TODAY_SUBTITLE)).toBeOnTheScreen();
  });

  test('returns Detail from a future date', async () => {
    await expireAfterOpeningCompare(/^Roe deer, Monday/);

    expect(screen.getByText(/Sat 9 Oct/)).toBeOnTheScreen();
  });
});

test('an expiry cancels the alerts about future dates', async () => {
  const alertAboutToday = buildDeliveredAlert('2027-10-09');
  const device = await renderApp({
    ...PREMIUM_SETUP,
    deliveredAlerts: [alertAboutToday, buildDeliveredAlert('2027-10-11')],
  });

  await setSubscriptionStatus(device, 'expired');

  expect(device.getState().deliveredAlerts).toEqual([alertAboutToday]);
});

test('an expiry without a store event ends premium on the first tick after expiresAt', async () => {
  const device = await renderApp({
    ...PREMIUM_SETUP,
    billingMode: 'unavailable',
    subscription: null,
  });
  device.updateState({ billingMode: 'available' });

  await performAction(() => device.updateState({ now: TIME_AFTER_EXPIRY }));

  expect(readStoredSlice(device, 'entitlement').premium).toBe(false);
});

test('an unreachable store keeps premium across a restart, even past expiresAt', async () => {
  const device = await renderApp();
  await setSubscriptionStatus(device, 'active');

  await restartApp(device, {
    billingMode: 'unavailable',
    now: TIME_AFTER_EXPIRY,
  });
  await pressControl('Week');

  expect(listDayCardLabels('Score')).toHaveLength(7);
});
