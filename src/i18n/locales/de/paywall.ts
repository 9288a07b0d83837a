import type { Texts } from '../en';

export const paywall: Texts['paywall'] = {};
