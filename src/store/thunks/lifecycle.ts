import type { Unsubscribe } from '../../types/services';
import type { AppThunk, RootState } from '../types';
import { updateClock } from './clock';
import { applyEntitlement, checkEntitlement } from './entitlement';
import { refreshExpiredForecasts, refreshForecasts } from './forecasts';
import { checkNotificationPermission } from './notificationPermission';
import { recordAppOpen } from './prompts';

/** `Billing` emits no event when a subscription expires, so `expiresAt` triggers a check. */
function isEntitlementCheckDue({ entitlement, clock }: RootState): boolean {
  const { premium, expiresAt } = entitlement;
  return premium && expiresAt !== null && Date.parse(expiresAt) <= clock.now;
}

function handleMinuteTick(): AppThunk {
  return (dispatch, getState) => {
    dispatch(updateClock());
    void dispatch(refreshExpiredForecasts());
    if (isEntitlementCheckDue(getState())) {
      void dispatch(checkEntitlement());
    }
  };
}

function handleAppOpen(): AppThunk {
  return dispatch => {
    dispatch(updateClock());
    dispatch(recordAppOpen());
    void dispatch(checkNotificationPermission());
    void dispatch(checkEntitlement());
    void dispatch(refreshForecasts());
  };
}

/** Connects the store to the device's events for as long as the UI is mounted. */
export function subscribeToDeviceEvents(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { appLifecycle, billing, clock }) => {
    const subscriptions = [
      appLifecycle.subscribeToOpen(() => dispatch(handleAppOpen())),
      clock.subscribeToTick(() => dispatch(handleMinuteTick())),
      billing.onEntitlementChange(
        entitlement => void dispatch(applyEntitlement(entitlement)),
      ),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
