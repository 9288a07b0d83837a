import type { Scenarios } from './types';

export const scenarios: Scenarios = {
  'onboarding-welcome': { setup: { locations: [] } },
  'onboarding-position': {
    setup: { locations: [] },
    runSteps: ({ t, pressControl }) => pressControl(t('onboarding.continue')),
  },
  'onboarding-position-denied': {
    setup: { locations: [], position: { error: 'denied' } },
    async runSteps({ t, pressControl }) {
      await pressControl(t('onboarding.continue'));
      await pressControl(t('onboarding.usePosition'));
    },
  },
};
