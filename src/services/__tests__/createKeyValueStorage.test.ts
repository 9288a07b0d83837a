import { createKeyValueStorage } from '../createKeyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

test('reads the values that another instance wrote', async () => {
  await createKeyValueStorage().setMany({ settings: '{}', locations: '[]' });

  expect(
    await createKeyValueStorage().getMany(['settings', 'locations']),
  ).toEqual({ settings: '{}', locations: '[]' });
});

test('maps a missing key to null', async () => {
  expect(await createKeyValueStorage().getMany(['missing'])).toEqual({
    missing: null,
  });
});
