import type { Texts } from '../en';

export const sunMoon: Texts['sunMoon'] = {};
