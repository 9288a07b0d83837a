import type { AboutPage } from '../../../src/navigation/routes';
import { ELBE, HARZ, LONGEST_NAME, SOLLING, TROMSO } from '../../sampleData';
import type { Scenario, ScenarioContext, Scenarios } from './types';

function openSettings({ t, pressControl }: ScenarioContext): Promise<void> {
  return pressControl(t('common.screen.settings'));
}

async function openAboutPage(
  context: ScenarioContext,
  page: AboutPage,
): Promise<void> {
  await openSettings(context);
  await context.pressControl(context.t(`about.${page}.title`));
}

function buildAboutScenario(page: AboutPage): Scenario {
  return { runSteps: context => openAboutPage(context, page) };
}

export const scenarios: Scenarios = {
  'settings-premium': {
    setup: {
      isPremium: true,
      locations: [SOLLING, HARZ, ELBE],
      settings: { notifyEnabled: true },
      notificationPermission: 'granted',
    },
    runSteps: openSettings,
  },
  'settings-free': {
    setup: { locations: [{ ...SOLLING, name: LONGEST_NAME }] },
    runSteps: openSettings,
  },
  'settings-short-night': {
    setup: { locations: [TROMSO], now: Date.parse('2027-05-14T12:00+02:00') },
    runSteps: openSettings,
  },
  'settings-polar-day': {
    setup: { locations: [TROMSO], now: Date.parse('2027-06-21T12:00+02:00') },
    runSteps: openSettings,
  },
  'about-score': buildAboutScenario('score'),
  'about-disclaimers': buildAboutScenario('disclaimers'),
  'about-privacy': buildAboutScenario('privacy'),
  'about-terms': buildAboutScenario('terms'),
  'about-sources': buildAboutScenario('sources'),
  'about-licenses': buildAboutScenario('licenses'),
  'about-license-text': {
    async runSteps(context) {
      await openAboutPage(context, 'licenses');
      await context.pressControl('@babel/code-frame');
    },
  },
};
