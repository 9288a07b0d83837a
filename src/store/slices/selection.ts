import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { setEntitlement } from './entitlement';

/** A request only: the selectors replace a value that the entitlement does not allow. */
interface SelectionState {
  /** Null selects the default location. */
  locationId: string | null;
  /** Null selects today. */
  date: string | null;
}

const initialState: SelectionState = { locationId: null, date: null };

export const selectionSlice = createSlice({
  name: 'selection',
  initialState,
  reducers: {
    resetSelection: () => initialState,
    updateSelection(selection, action: PayloadAction<Partial<SelectionState>>) {
      Object.assign(selection, action.payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(setEntitlement, (selection, { payload }) =>
      payload.premium ? selection : initialState,
    );
  },
});

export const { resetSelection, updateSelection } = selectionSlice.actions;
