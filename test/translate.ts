import { createI18n } from '../src/i18n/createI18n';

export const { t } = createI18n(['en']);
export const { t: tGerman } = createI18n(['de']);
