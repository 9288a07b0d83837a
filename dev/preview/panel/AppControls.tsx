import type { JSX } from 'react';
import { createFakeDevice } from '../../fakes/createFakeDevice';
import { listScenarioNames } from '../scenarios/registry';
import SelectField from './SelectField';
import type { ControlsProps } from './types';

const scenarioOptions = Object.fromEntries(
  (await listScenarioNames()).map(name => [name, name]),
);

interface AppControlsProps extends ControlsProps {
  appWindow: Window;
}

export default function AppControls({
  device,
  state,
  appWindow,
}: AppControlsProps): JSX.Element {
  function restartApp(): void {
    appWindow.location.replace('/');
  }

  function resetApp(): void {
    device.updateState(createFakeDevice().getState());
    restartApp();
  }

  function changeLanguage(languageCode: string): void {
    device.updateState({ languageCode });
    restartApp();
  }

  function openScenario(name: string): void {
    appWindow.location.replace(
      name ? `/?scenario=${name}&language=${state.languageCode}` : '/',
    );
  }

  return (
    <fieldset>
      <legend>App</legend>
      <SelectField
        label="Scenario"
        value={
          new URLSearchParams(appWindow.location.search).get('scenario') ?? ''
        }
        options={{ '': 'None', ...scenarioOptions }}
        onChange={openScenario}
      />
      <SelectField
        label="Language"
        value={state.languageCode}
        options={{ en: 'English', de: 'German' }}
        onChange={changeLanguage}
      />
      <button onClick={() => void device.appOpens.emit()}>Reopen</button>
      <button onClick={restartApp}>Restart</button>
      <button onClick={resetApp}>Reset</button>
      <p>Last opened link: {state.openedUrls.at(-1) ?? 'none'}</p>
    </fieldset>
  );
}
