import {
  getBillingFailure,
  type BillingFailure,
} from '../../domain/billing/billingFailure';
import { sortPlans } from '../../domain/billing/plans';
import type { Entitlement, Plan } from '../../types/billing';
import type { AppThunk } from '../types';
import { applyEntitlement } from './entitlement';

/** Resolves with null when premium was granted. */
export type BillingThunk = AppThunk<Promise<BillingFailure | null>>;

/** Resolves with no plans when `getPlans` rejects. */
export function fetchPlans(): AppThunk<Promise<Plan[]>> {
  return (_dispatch, _getState, { billing }) =>
    billing.getPlans().then(sortPlans, () => []);
}

function applyBillingResponse(
  response: Promise<Entitlement>,
  failureWithoutPremium: BillingFailure,
): BillingThunk {
  return async dispatch => {
    try {
      const entitlement = await response;
      await dispatch(applyEntitlement(entitlement));
      return entitlement.premium ? null : failureWithoutPremium;
    } catch (error) {
      return getBillingFailure(error);
    }
  };
}

export function purchasePlan({ productId }: Plan): BillingThunk {
  return (dispatch, _getState, { billing }) =>
    dispatch(applyBillingResponse(billing.purchase(productId), 'refused'));
}

export function restorePurchases(): BillingThunk {
  return (dispatch, _getState, { billing }) =>
    dispatch(applyBillingResponse(billing.restore(), 'nothingToRestore'));
}
