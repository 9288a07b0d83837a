import {
  buildDeviceState,
  generateForecastCache,
  HARZ,
  SAMPLE_NOW,
  SOLLING,
  type DeviceSetup,
} from '../../../dev/sampleData';
import { buildAlertSetup, buildSentAlert } from '../../../test/alertFixtures';
import {
  createTestStore,
  readStoredSlice,
} from '../../../test/createTestStore';
import type { StoredSliceName } from '../persistence/storedState';
import { updateSettings } from '../slices/settings';
import { runBackgroundJob } from '../thunks/backgroundJob';
import { createLocation } from '../thunks/locations';
import { saveState } from '../thunks/persistence';

const SETUP: DeviceSetup = buildAlertSetup({
  isPremium: true,
  locations: [SOLLING, HARZ],
  forecasts: [generateForecastCache(SOLLING, SAMPLE_NOW)],
  sentAlerts: [buildSentAlert('2027-09-20')],
});

function getValidText(name: StoredSliceName): string {
  return buildDeviceState(SETUP).storageEntries![name]!;
}

describe.each<[string, (text: string) => string]>([
  ['truncated', text => text.slice(0, text.length / 2)],
  ['of the wrong shape', text => `[${text}]`],
  ['from a newer version', text => text.replace('"version":1', '"version":2')],
])('a stored value that is %s', (_description, corruptText) => {
  function createStoreWithCorruptKey(name: StoredSliceName) {
    const storageEntries = { [name]: corruptText(getValidText(name)) };
    return createTestStore({ ...SETUP, storageEntries });
  }

  test.each(['locations', 'settings'] as const)(
    'in %s is in a backup key after the next change',
    async name => {
      const { device, store } = await createStoreWithCorruptKey(name);

      store.dispatch(createLocation({ name: 'Oak Hill', lat: 51, lon: 9 }));
      store.dispatch(updateSettings({ units: 'ms' }));
      await store.dispatch(saveState());

      expect(
        device.getState().storageEntries[`${name}.backup.${SAMPLE_NOW}`],
      ).toBe(corruptText(getValidText(name)));
    },
  );

  test('in forecasts is complete after the next job', async () => {
    const { device, store } = await createStoreWithCorruptKey('forecasts');

    await store.dispatch(runBackgroundJob());

    expect(readStoredSlice(device, 'forecasts')).toMatchObject([
      { locationId: SOLLING.id },
      { locationId: HARZ.id },
    ]);
  });

  test('in entitlement is premium after the next job', async () => {
    const { device, store } = await createStoreWithCorruptKey('entitlement');

    await store.dispatch(runBackgroundJob());

    expect(readStoredSlice(device, 'entitlement').premium).toBe(true);
  });

  test('in sentAlerts lets two jobs send exactly one alert', async () => {
    const { device, store } = await createStoreWithCorruptKey('sentAlerts');

    await store.dispatch(runBackgroundJob());
    await store.dispatch(runBackgroundJob());

    expect(device.getState().deliveredAlerts).toHaveLength(1);
  });
});
