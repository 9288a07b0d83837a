import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ClockState {
  /** Epoch milliseconds. */
  now: number;
  deviceTimeZone: string;
}

const initialState: ClockState = { now: 0, deviceTimeZone: 'UTC' };

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    setClock: (_state, action: PayloadAction<ClockState>) => action.payload,
  },
});

export const { setClock } = clockSlice.actions;
