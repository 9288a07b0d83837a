import { AppRegistry, TextInput } from 'react-native';
import { name as appName } from '../../app.json';
import { registerApp } from '../../src/registerApp';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { createFakeServices } from '../fakes/createFakeServices';
import { buildDeviceState } from '../sampleData';
import { loadDeviceState, saveDeviceState } from './deviceStorage';
import { emulateFontScale } from './emulateFontScale';
import { listScenarioNames, loadScenario } from './scenarios/registry';
import { showSystemBars } from './showSystemBars';

// BottomSheetTextInput calls these two functions, which react-native-web lacks.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.querySelector('input:focus'),
});
Object.assign(HTMLInputElement.prototype, {
  getNativeScrollRef(this: HTMLInputElement): HTMLInputElement {
    return this;
  },
});

/** Starts the app on the saved device state, or on `?scenario=NAME` with optional `language` and `fontScale`. */
export async function startApp(rootElement: HTMLElement): Promise<void> {
  const query = new URLSearchParams(window.location.search);
  const scenarioName = query.get('scenario');
  const scenario =
    scenarioName === null ? null : await loadScenario(scenarioName);
  const languageCode = query.get('language') ?? 'en';
  const device = createFakeDevice(
    scenario
      ? buildDeviceState({ languageCode, ...scenario.setup })
      : loadDeviceState(),
  );
  window.addEventListener('pagehide', () => saveDeviceState(device.getState()));
  window.fakeDevice = device;
  window.listScenarioNames = listScenarioNames;
  window.frameElement?.dispatchEvent(new Event('appstart'));

  if (query.has('fontScale')) {
    emulateFontScale(Number(query.get('fontScale')));
  }
  showSystemBars(device);
  performance.mark('registerApp');
  registerApp(createFakeServices(device));
  AppRegistry.runApplication(appName, { rootTag: rootElement });
  if (scenario) {
    const { runScenarioSteps } = await import('./scenarios/runScenarioSteps');
    await runScenarioSteps(scenario, device);
  }
  document.body.dataset.ready = 'true';
}
