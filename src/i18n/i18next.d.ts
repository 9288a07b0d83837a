import 'i18next';
import type { Texts } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
    strictKeyChecks: true;
  }
}
