import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getAlertId } from '../../domain/alerts/alertId';
import type { SentAlert } from '../../types/alert';

const initialState: SentAlert[] = [];

export const sentAlertsSlice = createSlice({
  name: 'sentAlerts',
  initialState,
  reducers: {
    addSentAlert(sentAlerts, action: PayloadAction<SentAlert>) {
      sentAlerts.push(action.payload);
    },
    removeSentAlert: (sentAlerts, { payload }: PayloadAction<SentAlert>) =>
      sentAlerts.filter(alert => getAlertId(alert) !== getAlertId(payload)),
  },
});

export const { addSentAlert, removeSentAlert } = sentAlertsSlice.actions;
