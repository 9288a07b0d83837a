import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  ensureOneDefault,
  markDefault,
} from '../../domain/locations/defaultLocation';
import { MAX_LOCATION_COUNT } from '../../domain/locations/limits';
import type { Location } from '../../types/location';

type UpdateAction<Field extends keyof Location> = PayloadAction<
  Pick<Location, 'id' | Field>
>;

const initialState: Location[] = [];

function assignFields<Field extends keyof Location>(
  locations: Location[],
  { payload }: UpdateAction<Field>,
): void {
  const location = locations.find(({ id }) => id === payload.id);
  if (location) {
    Object.assign(location, payload);
  }
}

export const locationsSlice = createSlice({
  name: 'locations',
  initialState,
  reducers: {
    addLocation(locations, action: PayloadAction<Omit<Location, 'isDefault'>>) {
      if (locations.length < MAX_LOCATION_COUNT) {
        locations.push({
          ...action.payload,
          isDefault: locations.length === 0,
        });
      }
    },
    renameLocation: assignFields<'name'>,
    moveLocation: assignFields<'lat' | 'lon' | 'timeZone'>,
    setLocationTimeZone: assignFields<'timeZone'>,
    setDefaultLocation: (locations, { payload: id }: PayloadAction<string>) =>
      locations.some(location => location.id === id)
        ? markDefault(locations, id)
        : locations,
    removeLocation: (locations, { payload: id }: PayloadAction<string>) =>
      ensureOneDefault(locations.filter(location => location.id !== id)),
  },
});

export const {
  addLocation,
  moveLocation,
  removeLocation,
  renameLocation,
  setDefaultLocation,
  setLocationTimeZone,
} = locationsSlice.actions;
