import { MAX_LOCATION_COUNT } from '../../../src/domain/locations/limits';
import { generateLocations } from '../../generateLocations';
import { ELBE, HARZ, LONGEST_NAME, SOLLING } from '../../sampleData';
import type { ScenarioContext, Scenarios } from './types';

const locations = [SOLLING, HARZ, { ...ELBE, name: LONGEST_NAME }];
const PREMIUM_SETUP = { isPremium: true, locations };

async function openList({ t, pressControl }: ScenarioContext): Promise<void> {
  await pressControl(t('common.screen.settings'));
  await pressControl(t('common.screen.locations'));
}

async function openMenu(context: ScenarioContext, name: string): Promise<void> {
  await openList(context);
  await context.pressControl(context.t('locations.menu.open', { name }));
}

async function openEmptyEditor(context: ScenarioContext): Promise<void> {
  await openList(context);
  await context.pressControl(context.t('locations.list.add'));
}

async function openEditor(context: ScenarioContext): Promise<void> {
  await openMenu(context, SOLLING.name);
  await context.pressControl(context.t('locations.menu.edit'));
}

async function enterQuery(
  context: ScenarioContext,
  query: string,
): Promise<void> {
  await openEmptyEditor(context);
  await context.typeText(context.t('locations.search.label'), query);
}

export const scenarios: Scenarios = {
  'locations-premium': { setup: PREMIUM_SETUP, runSteps: openList },
  'locations-free': { runSteps: openList },
  'locations-expired': { setup: { locations }, runSteps: openList },
  'locations-offline': {
    setup: { ...PREMIUM_SETUP, weatherMode: 'offline' },
    runSteps: openList,
  },
  'locations-limit': {
    setup: {
      isPremium: true,
      locations: generateLocations(MAX_LOCATION_COUNT),
    },
    runSteps: openList,
  },
  'locations-menu': {
    setup: PREMIUM_SETUP,
    runSteps: context => openMenu(context, LONGEST_NAME),
  },
  'locations-menu-last': {
    runSteps: context => openMenu(context, SOLLING.name),
  },
  'locations-delete': {
    setup: PREMIUM_SETUP,
    async runSteps(context) {
      await openMenu(context, LONGEST_NAME);
      await context.pressControl(context.t('locations.menu.delete'));
    },
  },
  'locations-switcher': {
    setup: PREMIUM_SETUP,
    runSteps: ({ t, pressControl }) =>
      pressControl(t('common.switchLocation', { name: SOLLING.name })),
  },
  'locations-night-offset': {
    setup: PREMIUM_SETUP,
    async runSteps(context) {
      await enterQuery(context, '57.4, 15.1');
      await context.pressControl(context.t('locations.editor.save'));
    },
  },
  'editor-new': { setup: PREMIUM_SETUP, runSteps: openEmptyEditor },
  'editor-move': { runSteps: openEditor },
  'editor-search': {
    setup: PREMIUM_SETUP,
    runSteps: context => enterQuery(context, 'neustadt'),
  },
  'editor-no-result': {
    setup: PREMIUM_SETUP,
    runSteps: context => enterQuery(context, 'Silberborn'),
  },
  'editor-pasted': {
    setup: PREMIUM_SETUP,
    runSteps: context => enterQuery(context, "54°28'N 13°22'E"),
  },
  'editor-unsupported': {
    setup: PREMIUM_SETUP,
    runSteps: context => enterQuery(context, '32U 540021 5735610'),
  },
  'editor-unknown-word': {
    setup: PREMIUM_SETUP,
    runSteps: context => enterQuery(context, '52.2 N 3.1 zachód'),
  },
  'editor-invalid-latitude': {
    async runSteps(context) {
      await openEditor(context);
      await context.typeText(context.t('locations.editor.lat'), '95');
    },
  },
  'editor-no-position': {
    setup: { ...PREMIUM_SETUP, countryCode: 'AT' },
    async runSteps(context) {
      await openEmptyEditor(context);
      await context.pressControl(context.t('locations.editor.save'));
    },
  },
  'editor-position-blocked': {
    setup: {
      ...PREMIUM_SETUP,
      countryCode: 'SE',
      position: { error: 'blocked' },
    },
    async runSteps(context) {
      await openEmptyEditor(context);
      await context.pressControl(context.t('locations.map.locate'));
    },
  },
  'editor-discard': {
    async runSteps(context) {
      await openEditor(context);
      await context.typeText(context.t('locations.editor.name'), LONGEST_NAME);
      await context.pressControl(context.t('common.close'));
    },
  },
};
