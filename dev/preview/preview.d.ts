import type { FakeDevice } from '../fakes/createFakeDevice';

declare global {
  interface Window {
    /** Set in the app's window, for the control panel and for browser automation. */
    fakeDevice: FakeDevice;
    listScenarioNames: () => Promise<string[]>;
  }
}
