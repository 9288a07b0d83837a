import type { DeviceSetup } from '../../sampleData';
import type { ScenarioContext, Scenarios } from './types';

const ALERTS_ON: DeviceSetup = {
  settings: { notifyEnabled: true, notifySpecies: ['general', 'roe'] },
  notificationPermission: 'granted',
};

const THIRD_OPEN: DeviceSetup = { settings: { appOpens: 2 } };

async function openNotifications({
  pressControl,
  t,
}: ScenarioContext): Promise<void> {
  await pressControl(t('common.screen.settings'));
  await pressControl(t('common.screen.notifications'));
}

async function pressMasterToggle(context: ScenarioContext): Promise<void> {
  await openNotifications(context);
  await context.pressControl(context.t('alerts.name'));
}

function acceptHint({ pressControl, t }: ScenarioContext): Promise<void> {
  return pressControl(t('alerts.hint.accept'));
}

export const scenarios: Scenarios = {
  'alerts-off': { runSteps: openNotifications },
  'alerts-on': { setup: ALERTS_ON, runSteps: openNotifications },
  'alerts-premium': {
    setup: {
      ...ALERTS_ON,
      isPremium: true,
      settings: {
        notifyEnabled: true,
        notifyThreshold: 90,
        notifySpecies: ['roe', 'boar', 'red'],
        limitRepeatAlerts: false,
        leadDays: 2,
      },
    },
    runSteps: openNotifications,
  },
  'alerts-permission-denied': {
    setup: { notificationAnswer: 'denied' },
    runSteps: pressMasterToggle,
  },
  'alerts-permission-blocked': {
    setup: { notificationAnswer: 'blocked' },
    runSteps: pressMasterToggle,
  },
  'alerts-permission-revoked': {
    setup: { ...ALERTS_ON, notificationPermission: 'blocked' },
    runSteps: openNotifications,
  },
  'alerts-species-required': {
    async runSteps(context) {
      await pressMasterToggle(context);
      await context.pressControl(context.t('species.name.general'));
    },
  },
  'alerts-delivered': {
    setup: ALERTS_ON,
    runSteps: ({ device }) => device.backgroundJobs.emit(),
  },
  'alerts-rating-request': {
    setup: {
      settings: { appOpens: 5, installedAt: '2027-10-01T08:00:00.000Z' },
    },
  },
  'alerts-hint': { setup: THIRD_OPEN },
  'alerts-hint-accepted': { setup: THIRD_OPEN, runSteps: acceptHint },
  'alerts-hint-refused': {
    setup: { ...THIRD_OPEN, notificationAnswer: 'denied' },
    runSteps: acceptHint,
  },
};
