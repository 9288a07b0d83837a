import type { Entitlement } from '../../types/billing';
import { setEntitlement } from '../slices/entitlement';
import type { AppThunk } from '../types';

/**
 * Stores `entitlement`. Each call without `premium` cancels the alerts about future dates, so the
 * next check repeats a cancellation that failed.
 */
export function applyEntitlement(
  entitlement: Entitlement,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifier }) => {
    dispatch(setEntitlement(entitlement));
    if (!entitlement.premium) {
      await notifier.cancelFuture().catch(() => undefined);
    }
  };
}

/** A failed `getEntitlement` keeps the last entitlement, even past `expiresAt`. */
export function checkEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    const wasPremium = getState().entitlement.premium;
    const entitlement = await billing.getEntitlement().catch(() => null);
    // A purchase or an expiry during the request is newer than its response.
    const isOutdated = getState().entitlement.premium !== wasPremium;
    if (entitlement && !isOutdated) {
      await dispatch(applyEntitlement(entitlement));
    }
  };
}
