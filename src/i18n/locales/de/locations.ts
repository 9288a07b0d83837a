import type { Texts } from '../en';

export const locations: Texts['locations'] = {};
