import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import {
  buildDeviceState,
  generateForecastCache,
  SAMPLE_NOW,
  SOLLING,
  type DeviceSetup,
} from '../../dev/sampleData';
import { registerApp } from '../registerApp';

/** Evaluates the bundle as a headless task does, without mounting the UI. */
function startHeadless(setup?: DeviceSetup) {
  const device = createFakeDevice(buildDeviceState(setup));
  registerApp(createFakeServices(device));
  return device;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('the background job publishes the widget snapshot before it finishes', async () => {
  const device = startHeadless();

  await device.backgroundJobs.emit();

  expect(device.getState().widgetSnapshot?.entries[0].small).toMatchObject({
    caption: 'Sat 9',
    days: [{ score: expect.any(Number) }],
  });
});

test('a widget render after midnight shows the new date from the cache', async () => {
  const device = startHeadless({
    forecasts: [generateForecastCache(SOLLING, SAMPLE_NOW, 2)],
    weatherMode: 'offline',
  });
  await device.widgetRenders.emit();
  device.updateState({ now: Date.parse('2027-10-10T07:00+02:00') });

  await device.widgetRenders.emit();

  expect(device.getState().widgetSnapshot?.entries[0].small).toMatchObject({
    caption: 'Sun 10',
    days: [{ score: expect.any(Number) }],
  });
});

test('a widget render sends no weather request', async () => {
  const device = startHeadless();

  await device.widgetRenders.emit();

  expect(device.getState().weatherRequestCount).toBe(0);
});
