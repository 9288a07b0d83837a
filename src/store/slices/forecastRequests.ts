import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ForecastError } from '../../types/weather';
import { moveLocation } from './locations';

interface ForecastRequest {
  isPending: boolean;
  /** The result of the last finished request; it stays set during a retry. */
  error: ForecastError | null;
}

interface RequestResult {
  locationId: string;
  error: ForecastError | null;
}

const initialState: Partial<Record<string, ForecastRequest>> = {};

/** The state of each location's latest request, by location id. */
export const forecastRequestsSlice = createSlice({
  name: 'forecastRequests',
  initialState,
  reducers: {
    startForecastRequest(requests, action: PayloadAction<string>) {
      const error = requests[action.payload]?.error ?? null;
      requests[action.payload] = { isPending: true, error };
    },
    finishForecastRequest(requests, action: PayloadAction<RequestResult>) {
      const { locationId, error } = action.payload;
      requests[locationId] = { isPending: false, error };
    },
  },
  extraReducers: builder => {
    builder.addCase(moveLocation, (requests, { payload }) => {
      requests[payload.id] = undefined;
    });
  },
});

export const { finishForecastRequest, startForecastRequest } =
  forecastRequestsSlice.actions;
