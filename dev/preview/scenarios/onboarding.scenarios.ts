import type { ScenarioContext, Scenarios } from './types';

async function requestPosition({
  t,
  pressControl,
}: ScenarioContext): Promise<void> {
  await pressControl(t('onboarding.continue'));
  await pressControl(t('onboarding.usePosition'));
}

export const scenarios: Scenarios = {
  'onboarding-welcome': { setup: { locations: [] } },
  'onboarding-position': {
    setup: { locations: [] },
    runSteps: ({ t, pressControl }) => pressControl(t('onboarding.continue')),
  },
  'onboarding-position-pending': {
    setup: { locations: [], positionMode: 'slow' },
    runSteps: requestPosition,
  },
  'onboarding-position-denied': {
    setup: { locations: [], position: { error: 'denied' } },
    runSteps: requestPosition,
  },
};
