import { getCountry, getLocales } from 'react-native-localize';
import { createDeviceLocale } from '../createDeviceLocale';

jest.mock('react-native-localize', () =>
  jest.requireActual('react-native-localize/mock/jest'),
);

test('returns the language codes in order of preference', () => {
  jest.mocked(getLocales).mockReturnValue([
    {
      languageCode: 'de',
      countryCode: 'AT',
      languageTag: 'de-AT',
      isRTL: false,
    },
    {
      languageCode: 'en',
      countryCode: 'GB',
      languageTag: 'en-GB',
      isRTL: false,
    },
  ]);

  expect(createDeviceLocale().getLanguageCodes()).toEqual(['de', 'en']);
});

test("returns the country code of the device's region", () => {
  jest.mocked(getCountry).mockReturnValue('CH');

  expect(createDeviceLocale().getCountryCode()).toBe('CH');
});
