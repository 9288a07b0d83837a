import fc from 'fast-check';
import { createFakeDevice } from '../../../../dev/fakes/createFakeDevice';
import { createFakeStorage } from '../../../../dev/fakes/createFakeStorage';
import { buildForecast, buildWeatherHour } from '../../../../test/builders';
import { DEFAULT_ENTITLEMENT, DEFAULT_SETTINGS } from '../../../data/defaults';
import { readStoredState } from '../readStoredState';
import { STORED_SLICE_NAMES } from '../storedState';
// The released format version 1. Every later release must read it, so never edit it.
import version1 from './storageVersion1.json';

const VERSION_1_ENTRIES = Object.fromEntries(
  STORED_SLICE_NAMES.map(name => [name, JSON.stringify(version1[name])]),
);
const VERSION_1_STATE = Object.fromEntries(
  STORED_SLICE_NAMES.map(name => [name, version1[name].data]),
);
const DEFAULT_STATE = {
  locations: [],
  settings: DEFAULT_SETTINGS,
  forecasts: [],
  entitlement: DEFAULT_ENTITLEMENT,
  sentAlerts: [],
};

function readEntries(storageEntries: Record<string, string>) {
  return readStoredState(
    createFakeStorage(createFakeDevice({ storageEntries })),
  );
}

function serializeData(data: unknown, version = 1) {
  return JSON.stringify({ version, data });
}

test('format version 1 is read without loss', async () => {
  expect(await readEntries(VERSION_1_ENTRIES)).toEqual({
    state: VERSION_1_STATE,
    backups: {},
  });
});

test('missing keys give the defaults', async () => {
  expect(await readEntries({})).toEqual({ state: DEFAULT_STATE, backups: {} });
});

describe.each(STORED_SLICE_NAMES)('the key %s', name => {
  test.each([
    ['truncated in its first entry', VERSION_1_ENTRIES[name].slice(0, 30)],
    ['of the wrong shape', serializeData('text')],
  ])('%s resets only its own slice', async (_description, text) => {
    const { state } = await readEntries({ ...VERSION_1_ENTRIES, [name]: text });

    expect(state).toEqual({ ...VERSION_1_STATE, [name]: DEFAULT_STATE[name] });
  });

  test('from a newer version keeps its valid entries', async () => {
    const { state } = await readEntries({
      [name]: serializeData(version1[name].data, 2),
    });

    expect(state[name]).toEqual(version1[name].data);
  });
});

describe.each(['locations', 'settings'] as const)(
  'the user input in %s',
  name => {
    test.each([
      ['truncated', VERSION_1_ENTRIES[name].slice(0, 40)],
      ['of the wrong shape', serializeData('text')],
      ['from a newer version', serializeData(version1[name].data, 2)],
    ])('is marked for a backup when %s', async (_description, text) => {
      const { backups } = await readEntries({ [name]: text });

      expect(backups).toEqual({ [name]: text });
    });
  },
);

test('an invalid default location leaves the valid one as the default', async () => {
  const [validLocation, defaultLocation] = version1.locations.data;

  const { state } = await readEntries({
    locations: serializeData([validLocation, { ...defaultLocation, lat: 95 }]),
  });

  expect(state.locations).toEqual([{ ...validLocation, isDefault: true }]);
});

describe('two locations with the same id', () => {
  const [otherLocation, defaultLocation] = version1.locations.data;
  const locations = serializeData([
    defaultLocation,
    { ...otherLocation, id: defaultLocation.id },
  ]);

  test('open as the first of them', async () => {
    const { state } = await readEntries({ locations });

    expect(state.locations).toEqual([defaultLocation]);
  });

  test('are marked for a backup', async () => {
    const { backups } = await readEntries({ locations });

    expect(backups).toEqual({ locations });
  });
});

test.each([
  ['descending', ['2027-10-09T13:00:00.000Z', '2027-10-09T12:00:00.000Z']],
  ['duplicate', ['2027-10-09T12:00:00.000Z', '2027-10-09T12:00:00.000Z']],
])('a forecast with %s hours is discarded', async (_description, times) => {
  const hours = times.map(time => buildWeatherHour({ time }));

  const { state } = await readEntries({
    forecasts: serializeData([buildForecast({ hours })]),
  });

  expect(state.forecasts).toEqual([]);
});

test('an invalid setting leaves the other settings', async () => {
  const { state } = await readEntries({
    settings: serializeData({
      ...version1.settings.data,
      notifyThreshold: 500,
    }),
  });

  expect(state.settings).toEqual({
    ...version1.settings.data,
    notifyThreshold: 75,
  });
});

test('any corruption of one key leaves the other slices unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...STORED_SLICE_NAMES),
      fc.nat(300),
      fc.nat(10),
      fc.oneof(fc.string(), fc.json()),
      async (name, startIndex, deleteCount, insertedText) => {
        const text = VERSION_1_ENTRIES[name];
        const corruptedText =
          text.slice(0, startIndex) +
          insertedText +
          text.slice(startIndex + deleteCount);

        const { state } = await readEntries({
          ...VERSION_1_ENTRIES,
          [name]: corruptedText,
        });

        expect(state).toEqual({
          ...VERSION_1_STATE,
          [name]: expect.any(Object),
        });
      },
    ),
    { numRuns: 500 },
  );
});
