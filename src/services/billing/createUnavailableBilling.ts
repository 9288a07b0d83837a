import { BillingError } from '../../types/billing';
import type { Billing } from '../../types/services';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('unavailable'));
}

/** Google Play sells only through Google's billing library, which the app does not include. */
export function createUnavailableBilling(): Billing {
  return {
    getPlans: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    getEntitlement: rejectAsUnavailable,
    onEntitlementChange: () => () => undefined,
  };
}
