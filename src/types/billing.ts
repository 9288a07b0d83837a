export interface Entitlement {
  premium: boolean;
  productId: string | null;
  /** ISO datetime in UTC. */
  expiresAt: string | null;
  /** ISO datetime in UTC. */
  checkedAt: string;
}

export type PlanPeriod = 'monthly' | 'yearly';

export interface Plan {
  productId: string;
  period: PlanPeriod;
  /** The price as the store formats it, with its currency. */
  price: string;
  priceAmount: number;
}

export type BillingErrorReason =
  'cancelled' | 'refused' | 'pending' | 'unavailable';

export class BillingError extends Error {
  readonly reason: BillingErrorReason;

  constructor(reason: BillingErrorReason) {
    super(`Billing request failed with reason "${reason}"`);
    this.name = 'BillingError';
    this.reason = reason;
  }
}
