import type { PlanPeriod } from '../types/billing';

/** The identifiers of the two subscriptions in the stores. */
export const PRODUCT_IDS: Readonly<Record<PlanPeriod, string>> = {
  monthly: 'app.highseat.premium.monthly',
  yearly: 'app.highseat.premium.yearly',
};
