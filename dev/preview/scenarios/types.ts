import type { Translate } from '../../../src/types/translate';
import type { FakeDevice } from '../../fakes/createFakeDevice';
import type { DeviceSetup } from '../../sampleData';

export interface ScenarioContext {
  device: FakeDevice;
  t: Translate;
  /** Waits for the frontmost control whose label or text starts with `name`, and presses it. */
  pressControl: (name: string) => Promise<void>;
  /** Replaces the text of the field whose label starts with `name`. */
  typeText: (name: string, text: string) => Promise<void>;
}

/** One state of one screen: a device, and the user's steps from the app's start. */
export interface Scenario {
  setup?: DeviceSetup;
  runSteps?: (context: ScenarioContext) => Promise<void>;
}

export type Scenarios = Record<string, Scenario>;
