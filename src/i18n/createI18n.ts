import { createInstance, type i18n } from 'i18next';
import { de } from './locales/de';
import { en } from './locales/en';

const resources = { en: { translation: en }, de: { translation: de } };

/** Uses the first of `languageCodes` that the app has texts for, or English. */
export function createI18n(languageCodes: readonly string[]): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: languageCodes.find(code => code in resources) ?? 'en',
    initAsync: false,
    // No text is rendered as HTML, so escaping would only corrupt a location's name.
    interpolation: { escapeValue: false },
  });
  return instance;
}
