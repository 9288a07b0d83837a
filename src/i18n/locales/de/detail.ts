import type { Texts } from '../en';

export const detail: Texts['detail'] = {};
