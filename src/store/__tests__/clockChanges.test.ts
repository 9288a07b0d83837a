import type { FakeDeviceState } from '../../../dev/fakes/createFakeDevice';
import {
  generateForecastCache,
  HARZ,
  SAMPLE_NOW,
  SOLLING,
} from '../../../dev/sampleData';
import { buildSentAlert } from '../../../test/alertFixtures';
import { createTestStore } from '../../../test/createTestStore';
import { MS_PER_DAY } from '../../utils/calendar';
import { runBackgroundJob } from '../thunks/backgroundJob';
import { subscribeToDeviceEvents } from '../thunks/lifecycle';
import { saveState } from '../thunks/persistence';

afterEach(() => jest.clearAllTimers());

test.each<[string, Partial<FakeDeviceState>]>([
  ['the clock set back by 400 days', { now: SAMPLE_NOW - 400 * MS_PER_DAY }],
  ['the clock set forward by 400 days', { now: SAMPLE_NOW + 400 * MS_PER_DAY }],
  ['a change of the device zone', { timeZone: 'Pacific/Auckland' }],
  ['midnight', { now: Date.parse('2027-10-10T00:00+02:00') }],
])(
  'offline, a tick and a job after %s change no stored value',
  async (_description, clockChange) => {
    const { device, store } = await createTestStore({
      isPremium: true,
      locations: [SOLLING, HARZ],
      forecasts: [generateForecastCache(SOLLING, SAMPLE_NOW)],
      sentAlerts: [buildSentAlert('2027-10-09')],
      weatherMode: 'offline',
      billingMode: 'unavailable',
    });
    store.dispatch(subscribeToDeviceEvents());
    await store.dispatch(saveState());
    const expectedEntries = device.getState().storageEntries;

    device.updateState(clockChange);
    await store.dispatch(runBackgroundJob());

    expect(device.getState().storageEntries).toEqual(expectedEntries);
  },
);
