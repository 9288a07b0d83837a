import { fireEvent, isInaccessible, waitFor } from '@testing-library/dom';
import { createI18n } from '../../../src/i18n/createI18n';
import type { FakeDevice } from '../../fakes/createFakeDevice';
import type { Scenario } from './types';

const STEP_TIMEOUT_MS = 20_000;
const CONTROL_SELECTOR = [
  'button',
  'checkbox',
  'link',
  'radio',
  'switch',
  'tab',
]
  .map(role => `[role=${role}]:not([aria-disabled=true])`)
  .join();

function findElement(selector: string, name: string): Promise<HTMLElement> {
  return waitFor(
    () => {
      const match = [
        ...document.querySelectorAll<HTMLElement>(selector),
      ].findLast(
        element =>
          (element.ariaLabel ?? element.textContent).startsWith(name) &&
          !isInaccessible(element),
      );
      if (!match) {
        throw new Error(`No control has a name that starts with "${name}"`);
      }
      return match;
    },
    { timeout: STEP_TIMEOUT_MS, onTimeout: error => error },
  );
}

export async function runScenarioSteps(
  scenario: Scenario,
  device: FakeDevice,
): Promise<void> {
  await scenario.runSteps?.({
    device,
    t: createI18n([device.getState().languageCode]).t,
    async pressControl(name) {
      fireEvent.click(await findElement(CONTROL_SELECTOR, name));
    },
    async typeText(name, text) {
      const input = await findElement('input', name);
      input.focus({ preventScroll: true });
      fireEvent.change(input, { target: { value: text } });
    },
  });
}
