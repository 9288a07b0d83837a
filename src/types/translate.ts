import type { TFunction } from 'i18next';

/** Returns the text of a key in the user's language. src/i18n/i18next.d.ts declares the keys. */
export type Translate = TFunction;
