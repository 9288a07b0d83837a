import type { Texts } from '../en';

export const widgets: Texts['widgets'] = {};
