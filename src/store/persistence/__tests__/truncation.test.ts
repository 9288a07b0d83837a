import fc from 'fast-check';
import { createFakeDevice } from '../../../../dev/fakes/createFakeDevice';
import { createFakeStorage } from '../../../../dev/fakes/createFakeStorage';
import { createDecimalArbitrary } from '../../../../test/arbitraries';
import { buildLocation } from '../../../../test/builders';
import { DEFAULT_SETTINGS } from '../../../data/defaults';
import { SCORE_IDS } from '../../../types/species';
import { readStoredState } from '../readStoredState';
import type { StoredSliceName } from '../storedState';
import version1 from './storageVersion1.json';

const PROPERTY_OPTIONS = { numRuns: 20 };

const locationsArbitrary = fc
  .array(
    fc.record({
      name: fc.string({
        unit: fc.constantFrom(...'aü🦌 ",:\\[]{}'),
        minLength: 1,
      }),
      lat: createDecimalArbitrary(-90, 90),
      lon: createDecimalArbitrary(-180, 180),
      // Only a truncation in the last field leaves an entry with all of its keys.
      lastKey: fc.constantFrom('name', 'lat', 'isDefault'),
    }),
    { minLength: 1, maxLength: 3 },
  )
  .map(entries =>
    entries.map(({ lastKey, ...fields }, index) => {
      const { [lastKey]: lastValue, ...otherFields } = buildLocation({
        ...fields,
        id: `location-${index}`,
        isDefault: index === 0,
      });
      return { ...otherFields, [lastKey]: lastValue };
    }),
  );

const settingsArbitrary = fc
  .record({
    notifySpecies: fc.subarray([...SCORE_IDS], { minLength: 1 }),
    nightOffsetMin: fc.nat(12).map(stepCount => stepCount * 15),
    appOpens: fc.nat(),
  })
  .map(fields => ({ ...version1.settings.data, ...fields }));

/** Reads the stored text of `data` once for each truncated length, from 1 character to all but 1. */
function readEachTruncation(name: StoredSliceName, data: unknown) {
  const fullText = JSON.stringify({ version: 1, data });
  return Promise.all(
    Array.from({ length: fullText.length - 1 }, async (_, index) => {
      const text = fullText.slice(0, index + 1);
      const device = createFakeDevice({ storageEntries: { [name]: text } });
      return { text, ...(await readStoredState(createFakeStorage(device))) };
    }),
  );
}

/** Only a following `,` or `}` shows that a final number has no more digits. */
function containsFields(text: string, fields: object): boolean {
  const json = JSON.stringify(fields).slice(1, -1);
  return /\d$/.test(json)
    ? text.includes(`${json},`) || text.includes(`${json}}`)
    : text.includes(json);
}

function listCompleteEntries(entries: object[], text: string): object[] {
  return entries.filter(entry => containsFields(text, entry));
}

test('keeps exactly the locations that end before the truncation', async () => {
  await fc.assert(
    fc.asyncProperty(locationsArbitrary, async locations => {
      const results = await readEachTruncation('locations', locations);

      for (const { text, state } of results) {
        expect(state.locations).toEqual(listCompleteEntries(locations, text));
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('keeps exactly the settings that end before the truncation', async () => {
  await fc.assert(
    fc.asyncProperty(settingsArbitrary, async settings => {
      const results = await readEachTruncation('settings', settings);

      for (const { text, state } of results) {
        const completeFields = Object.entries(settings).filter(([key, value]) =>
          containsFields(text, { [key]: value }),
        );
        expect(state.settings).toEqual({
          ...DEFAULT_SETTINGS,
          ...Object.fromEntries(completeFields),
        });
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('keeps exactly the sent alerts that end before the truncation', async () => {
  const sentAlerts = version1.sentAlerts.data;

  const results = await readEachTruncation('sentAlerts', sentAlerts);

  for (const { text, state } of results) {
    expect(state.sentAlerts).toEqual(listCompleteEntries(sentAlerts, text));
  }
});

test.each(['locations', 'settings'] as const)(
  'marks %s for a backup at each truncated length',
  async name => {
    const results = await readEachTruncation(name, version1[name].data);

    for (const { text, backups } of results) {
      expect(backups).toEqual({ [name]: text });
    }
  },
);
