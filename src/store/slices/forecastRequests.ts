import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ForecastError } from '../../types/weather';
import { moveLocation } from './locations';

interface ForecastRequestsState {
  /** The number of refreshes that wait for a response, by location id. */
  pendingCounts: Partial<Record<string, number>>;
  /** The error of the last response, by location id: null for a success, and absent before the first. */
  lastErrors: Partial<Record<string, ForecastError | null>>;
}

interface RequestResult {
  locationId: string;
  error: ForecastError | null;
}

const initialState: ForecastRequestsState = {
  pendingCounts: {},
  lastErrors: {},
};

export const forecastRequestsSlice = createSlice({
  name: 'forecastRequests',
  initialState,
  reducers: {
    startRefresh({ pendingCounts }, { payload: id }: PayloadAction<string>) {
      pendingCounts[id] = (pendingCounts[id] ?? 0) + 1;
    },
    finishRefresh({ pendingCounts }, { payload: id }: PayloadAction<string>) {
      pendingCounts[id] = (pendingCounts[id] ?? 1) - 1;
    },
    recordRequestResult(state, { payload }: PayloadAction<RequestResult>) {
      state.lastErrors[payload.locationId] = payload.error;
    },
  },
  extraReducers: builder => {
    builder.addCase(moveLocation, (state, { payload }) => {
      state.lastErrors[payload.id] = undefined;
    });
  },
});

export const { finishRefresh, recordRequestResult, startRefresh } =
  forecastRequestsSlice.actions;
