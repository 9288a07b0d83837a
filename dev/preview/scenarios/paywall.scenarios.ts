import { buildPlan } from '../../fakes/createFakeBilling';
import type { FakeDeviceState } from '../../fakes/createFakeDevice';
import type { Scenario, ScenarioContext, Scenarios } from './types';

function openPaywall({ pressControl, t }: ScenarioContext): Promise<void> {
  return pressControl(t('common.screen.week'));
}

/** Loads the plans from an available store, then sends `request` in `billingMode`. */
function buildRequestScenario(
  request: 'purchase' | 'restore',
  billingMode: FakeDeviceState['billingMode'],
): Scenario {
  return {
    async runSteps(context) {
      const { device, pressControl, t } = context;
      const { price } = buildPlan('yearly', device.getState().languageCode);
      await openPaywall(context);
      await pressControl(t('paywall.yearly.name'));
      device.updateState({ billingMode });
      await pressControl(
        request === 'purchase'
          ? t('paywall.yearly.buy', { price })
          : t('paywall.restore'),
      );
    },
  };
}

export const scenarios: Scenarios = {
  'paywall-plans': { runSteps: openPaywall },
  'paywall-loading': { setup: { billingMode: 'slow' }, runSteps: openPaywall },
  'paywall-unavailable': {
    setup: { billingMode: 'unavailable' },
    runSteps: openPaywall,
  },
  'paywall-buying': buildRequestScenario('purchase', 'slow'),
  'paywall-pending': buildRequestScenario('purchase', 'pending'),
  'paywall-cancelled': buildRequestScenario('purchase', 'cancelled'),
  'paywall-refused': buildRequestScenario('purchase', 'refused'),
  'paywall-restoring': buildRequestScenario('restore', 'slow'),
  'paywall-nothing-to-restore': buildRequestScenario('restore', 'available'),
};
