import { getCountry, getLocales } from 'react-native-localize';
import type { DeviceLocale } from '../types/services';

export function createDeviceLocale(): DeviceLocale {
  return {
    getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
    getCountryCode: getCountry,
  };
}
