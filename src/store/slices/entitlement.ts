import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_ENTITLEMENT } from '../../data/defaults';
import type { Entitlement } from '../../types/billing';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: DEFAULT_ENTITLEMENT,
  reducers: {
    setEntitlement: (_state, action: PayloadAction<Entitlement>) =>
      action.payload,
  },
});

export const { setEntitlement } = entitlementSlice.actions;
