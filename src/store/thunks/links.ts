import type { AppThunk } from '../types';

export function openUrl(url: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { links }) => links.openUrl(url);
}

export function openSystemSettings(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { links }) => links.openSystemSettings();
}

export function openSubscriptionManagement(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { links }) =>
    links.openSubscriptionManagement(getState().entitlement.productId);
}
