import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ForecastCache } from '../../types/weather';
import { moveLocation, removeLocation } from './locations';

const initialState: ForecastCache[] = [];

function omitLocation(
  forecasts: ForecastCache[],
  locationId: string,
): ForecastCache[] {
  return forecasts.filter(forecast => forecast.locationId !== locationId);
}

export const forecastsSlice = createSlice({
  name: 'forecasts',
  initialState,
  reducers: {
    setForecast: (forecasts, { payload }: PayloadAction<ForecastCache>) => [
      ...omitLocation(forecasts, payload.locationId),
      payload,
    ],
  },
  extraReducers: builder => {
    builder
      .addCase(moveLocation, (forecasts, { payload }) =>
        omitLocation(forecasts, payload.id),
      )
      .addCase(removeLocation, (forecasts, { payload }) =>
        omitLocation(forecasts, payload),
      );
  },
});

export const { setForecast } = forecastsSlice.actions;
