import { combineSlices } from '@reduxjs/toolkit';
import { clockSlice } from './slices/clock';
import { entitlementSlice } from './slices/entitlement';
import { forecastRequestsSlice } from './slices/forecastRequests';
import { forecastsSlice } from './slices/forecasts';
import { locationsSlice } from './slices/locations';
import { noticesSlice } from './slices/notices';
import { notificationPermissionSlice } from './slices/notificationPermission';
import { promptsSlice } from './slices/prompts';
import { selectionSlice } from './slices/selection';
import { sentAlertsSlice } from './slices/sentAlerts';
import { settingsSlice } from './slices/settings';

export const rootReducer = combineSlices(
  clockSlice,
  entitlementSlice,
  forecastRequestsSlice,
  forecastsSlice,
  locationsSlice,
  noticesSlice,
  notificationPermissionSlice,
  promptsSlice,
  selectionSlice,
  sentAlertsSlice,
  settingsSlice,
);
