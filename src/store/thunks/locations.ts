import lookUpTimeZone from '@photostructure/tz-lookup';
import { nanoid } from '@reduxjs/toolkit';
import { getAlertId } from '../../domain/alerts/alertId';
import { getSuggestedNightOffsetMin } from '../../domain/locations/nightOffset';
import { proposeLocationName } from '../../domain/map/findNearestTown';
import { loadMapData } from '../../domain/map/loadMapData';
import type {
  Coordinates,
  Location,
  LocationInput,
  PositionError,
  PositionResult,
} from '../../types/location';
import { formatIsoDateTime } from '../../utils/calendar';
import { isKnownTimeZone } from '../../utils/timeZone';
import {
  addLocation,
  moveLocation,
  removeLocation,
  renameLocation,
} from '../slices/locations';
import { updateNotices } from '../slices/notices';
import type { AppThunk, RootState } from '../types';

/** The device's zone replaces a zone that is newer than the device's zone database. */
function findTimeZone(state: RootState, { lat, lon }: Coordinates): string {
  const timeZone = lookUpTimeZone(lat, lon);
  return isKnownTimeZone(timeZone) ? timeZone : state.clock.deviceTimeZone;
}

function suggestNightOffset(timeZone: string): AppThunk {
  return (dispatch, getState) => {
    const suggestedNightOffsetMin = getSuggestedNightOffsetMin(timeZone);
    if (suggestedNightOffsetMin < getState().settings.nightOffsetMin) {
      dispatch(updateNotices({ suggestedNightOffsetMin }));
    }
  };
}

export function createLocation({ name, lat, lon }: LocationInput): AppThunk {
  return (dispatch, getState, { clock }) => {
    const timeZone = findTimeZone(getState(), { lat, lon });
    const createdAt = formatIsoDateTime(clock.getNow());
    dispatch(
      addLocation({ id: nanoid(), name, lat, lon, timeZone, createdAt }),
    );
    dispatch(suggestNightOffset(timeZone));
  };
}

export function requestPosition(): AppThunk<Promise<PositionResult>> {
  return (_dispatch, _getState, { positionProvider }) =>
    positionProvider.requestPosition();
}

export function getDeviceCountryCode(): AppThunk<string> {
  return (_dispatch, _getState, { deviceLocale }) =>
    deviceLocale.getCountryCode();
}

/** Creates a location at the device's position, named after the nearest town. Resolves with null on success. */
export function createLocationAtPosition(): AppThunk<
  Promise<PositionError | null>
> {
  return async (dispatch, _getState, { t }) => {
    const position = await dispatch(requestPosition());
    if ('error' in position) {
      return position.error;
    }
    const name =
      proposeLocationName(await loadMapData(), position) ??
      t('locations.fallbackName');
    dispatch(createLocation({ ...position, name }));
    return null;
  };
}

/** Renames `location`. A changed position also drops its forecast. */
export function editLocation(
  location: Location,
  { name, lat, lon }: LocationInput,
): AppThunk {
  return (dispatch, getState) => {
    dispatch(renameLocation({ id: location.id, name }));
    if (lat !== location.lat || lon !== location.lon) {
      const timeZone = findTimeZone(getState(), { lat, lon });
      dispatch(moveLocation({ id: location.id, lat, lon, timeZone }));
      dispatch(suggestNightOffset(timeZone));
    }
  };
}

/** Deletes a location with its forecast and cancels its alerts. The last location is kept. */
export function deleteLocation(locationId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifier }) => {
    const { locations, sentAlerts } = getState();
    if (locations.length === 1) {
      return;
    }
    dispatch(removeLocation(locationId));
    // A failed `cancel` leaves an alert whose press opens the default location.
    await Promise.allSettled(
      sentAlerts
        .filter(alert => alert.locationId === locationId)
        .map(alert => notifier.cancel(getAlertId(alert))),
    );
  };
}
