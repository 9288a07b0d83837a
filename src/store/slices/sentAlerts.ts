import { createSlice } from '@reduxjs/toolkit';
import type { SentAlert } from '../../types/alert';

const initialState: SentAlert[] = [];

export const sentAlertsSlice = createSlice({
  name: 'sentAlerts',
  initialState,
  reducers: {},
});
