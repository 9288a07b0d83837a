import { BillingError, type BillingErrorReason } from '../../types/billing';

/** The reason why a purchase or a restore has not granted premium. */
export type BillingFailure = BillingErrorReason | 'nothingToRestore';

/** An error without a reason counts as an unavailable store, which the user can retry. */
export function getBillingFailure(error: unknown): BillingFailure {
  return error instanceof BillingError ? error.reason : 'unavailable';
}
