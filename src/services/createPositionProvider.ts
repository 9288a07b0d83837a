import { Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { PositionResult } from '../types/location';
import type { PositionProvider } from '../types/services';
import { MS_PER_MINUTE } from '../utils/calendar';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 5 * MS_PER_MINUTE;

function readPosition(): Promise<PositionResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      ({ code }) =>
        resolve({
          error: code === PositionError.TIMEOUT ? 'timeout' : 'unavailable',
        }),
      {
        accuracy: { android: 'balanced', ios: 'hundredMeters' },
        timeout: POSITION_TIMEOUT_MS,
        maximumAge: MAX_POSITION_AGE_MS,
        // Continues when the user declines Android's dialog about improved location accuracy.
        forceRequestLocation: true,
      },
    );
  });
}

async function requestPosition(): Promise<PositionResult> {
  // On Android, `request` rejects when the app has no current activity.
  const status = await request(
    Platform.OS === 'ios'
      ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
      : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  ).catch(() => RESULTS.UNAVAILABLE);
  return status === 'granted' || status === 'limited'
    ? readPosition()
    : { error: status };
}

export function createPositionProvider(): PositionProvider {
  return { requestPosition };
}
