import type { Texts } from '../en';

export const onboarding: Texts['onboarding'] = {};
