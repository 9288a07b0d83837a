import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildSubscription } from '../../../dev/fakes/createFakeBilling';
import type { FakeDevice } from '../../../dev/fakes/createFakeDevice';
import { SLOW_RESPONSE_MS } from '../../../dev/fakes/waitForDelay';
import {
  HARZ,
  SAMPLE_NOW,
  SOLLING,
  type DeviceSetup,
} from '../../../dev/sampleData';
import { readStoredSlice } from '../../../test/createTestStore';
import { navigateToLocations } from '../../../test/locationSteps';
import {
  BUY_YEARLY,
  queryPaywall,
  setSubscriptionStatus,
} from '../../../test/premiumFlows';
import {
  advanceTimers,
  performAction,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { t } from '../../../test/translate';

async function openPaywall(setup?: DeviceSetup): Promise<FakeDevice> {
  const device = await renderApp(setup);
  await pressControl('Week');
  return device;
}

describe('the plans', () => {
  test("have the store's prices and the saving", async () => {
    await openPaywall();

    const labels = screen
      .getAllByRole('radio')
      .map(plan => plan.props.accessibilityLabel);
    expect(labels).toEqual([
      'Yearly, €19.99 a year, Save 44\u00A0%',
      'Monthly, €2.99 a month',
    ]);
  });

  test('cannot be bought while they load', async () => {
    await openPaywall({ billingMode: 'slow' });

    expect(
      screen.getByRole('button', { name: 'Loading prices…' }),
    ).toBeDisabled();
  });

  test('are replaced by a message when the store is unavailable', async () => {
    await openPaywall({ billingMode: 'unavailable' });

    expect(screen.getByRole('alert')).toHaveTextContent(/store is unavailable/);
  });

  test('load on a retry', async () => {
    const device = await openPaywall({ billingMode: 'unavailable' });
    device.updateState({ billingMode: 'available' });

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: BUY_YEARLY })).toBeEnabled();
  });
});

describe('a purchase', () => {
  test.each([
    ['cancelled', /not been charged/],
    ['refused', /refused the purchase/],
    ['pending', /waiting for approval/],
    ['unavailable', /store is unavailable/],
  ] as const)(
    'with the result "%s" shows its message',
    async (billingMode, expectedMessage) => {
      const device = await openPaywall();
      device.updateState({ billingMode });

      await pressControl(BUY_YEARLY);

      expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    },
  );

  test('announces its failure to VoiceOver', async () => {
    await openPaywall({ billingMode: 'refused' });

    await pressControl(BUY_YEARLY);

    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenLastCalledWith(t('paywall.failure.refused'), { queue: true });
  });

  test('shows that it waits for the store', async () => {
    const device = await openPaywall();
    device.updateState({ billingMode: 'slow' });

    await pressControl(BUY_YEARLY);

    expect(screen.getByRole('button', { name: /^Waiting/ })).toBeBusy();
  });

  test('is made once on a double tap', async () => {
    const device = await openPaywall();
    const button = screen.getByRole('button', { name: BUY_YEARLY });

    await performAction(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(device.getState().purchaseCount).toBe(1);
  });

  test('can be repeated after a refusal', async () => {
    const device = await openPaywall({ billingMode: 'refused' });
    await pressControl(BUY_YEARLY);
    device.updateState({ billingMode: 'available' });

    await pressControl(BUY_YEARLY);

    expect(queryPaywall()).toBeNull();
  });

  test('closes Paywall when its approval arrives', async () => {
    const device = await openPaywall({ billingMode: 'pending' });
    await pressControl(BUY_YEARLY);

    await setSubscriptionStatus(device, 'active');

    expect(queryPaywall()).toBeNull();
  });

  test('grants premium after Paywall was closed', async () => {
    const device = await openPaywall();
    device.updateState({ billingMode: 'slow' });
    await pressControl(BUY_YEARLY);

    await pressControl('Close');
    await advanceTimers(SLOW_RESPONSE_MS);

    expect(readStoredSlice(device, 'entitlement').premium).toBe(true);
  });
});

describe('Restore', () => {
  test('unlocks a subscription from another device', async () => {
    await openPaywall({
      subscription: buildSubscription('restorable', SAMPLE_NOW),
    });

    await pressControl('Restore purchases');

    expect(screen.getByText('Compare')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressControl('Restore purchases');

    expect(screen.getByRole('alert')).toHaveTextContent(/Nothing to restore/);
  });

  test('reports a cancelled sign-in without mentioning a purchase', async () => {
    await openPaywall({ billingMode: 'cancelled' });

    await pressControl('Restore purchases');

    expect(
      screen.getByText('Cancelled. You have not been charged.'),
    ).toBeOnTheScreen();
  });
});

test.each(['terms', 'privacy'] as const)(
  'a link opens the %s page',
  async page => {
    await openPaywall();

    await pressControl(t(`paywall.${page}`), 'link');

    expect(
      screen.getByRole('heading', { name: t(`about.${page}.title`) }),
    ).toBeOnTheScreen();
  },
);

test('an approval behind the terms closes Paywall when the user returns', async () => {
  const device = await openPaywall();
  await pressControl('Terms', 'link');
  await setSubscriptionStatus(device, 'active');

  await pressControl('Back');

  expect(screen.getByText('Compare')).toBeOnTheScreen();
});

test('the chosen locked location becomes the default after a purchase', async () => {
  await renderApp({ locations: [SOLLING, HARZ] });
  await navigateToLocations();
  await pressControl('Options for Harz Edge');
  await pressControl('Set as default');

  await pressControl(BUY_YEARLY);

  expect(screen.getByLabelText(/^Harz Edge, Default/)).toBeOnTheScreen();
});
