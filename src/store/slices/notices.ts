import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface NoticesState {
  hasSaveFailed: boolean;
  /** The lower `nightOffsetMin` to offer after a location was created or moved. */
  suggestedNightOffsetMin: number | null;
}

const initialState: NoticesState = {
  hasSaveFailed: false,
  suggestedNightOffsetMin: null,
};

/** Messages that appear over any screen. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    updateNotices(notices, action: PayloadAction<Partial<NoticesState>>) {
      Object.assign(notices, action.payload);
    },
  },
});

export const { updateNotices } = noticesSlice.actions;
