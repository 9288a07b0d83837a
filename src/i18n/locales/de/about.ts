import type { Texts } from '../en';

export const about: Texts['about'] = {};
