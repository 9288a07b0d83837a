import { Platform } from 'react-native';
import Geolocation, {
  PositionError,
  type GeoPosition,
} from 'react-native-geolocation-service';
import { request } from 'react-native-permissions';
import { createPositionProvider } from '../createPositionProvider';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
  PositionError: { POSITION_UNAVAILABLE: 2, TIMEOUT: 3 },
}));

const { requestPosition } = createPositionProvider();
const getCurrentPosition = jest.mocked(Geolocation.getCurrentPosition);

beforeEach(() => {
  jest.clearAllMocks();
  getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 51.77, longitude: 9.58 } } as GeoPosition),
  );
});

test('returns the coordinates when the permission is granted', async () => {
  expect(await requestPosition()).toEqual({ lat: 51.77, lon: 9.58 });
});

test.each([
  ['android', 'android.permission.ACCESS_COARSE_LOCATION'],
  ['ios', 'ios.permission.LOCATION_WHEN_IN_USE'],
] as const)('on %s, requests %s', async (os, expectedPermission) => {
  Platform.OS = os;

  await requestPosition();

  expect(request).toHaveBeenCalledWith(expectedPermission);
});

test('limits the request to 15 s and the age of a cached position to 5 min', async () => {
  await requestPosition();

  expect(getCurrentPosition.mock.calls[0][2]).toMatchObject({
    timeout: 15_000,
    maximumAge: 300_000,
  });
});

test.each(['denied', 'blocked', 'unavailable'] as const)(
  'returns the permission status "%s" as the error',
  async status => {
    jest.mocked(request).mockResolvedValueOnce(status);

    expect(await requestPosition()).toEqual({ error: status });
  },
);

test('returns the error "unavailable" when the permission request rejects', async () => {
  jest.mocked(request).mockRejectedValueOnce(new Error('E_INVALID_ACTIVITY'));

  expect(await requestPosition()).toEqual({ error: 'unavailable' });
});

test.each([
  [PositionError.TIMEOUT, 'timeout'],
  [PositionError.POSITION_UNAVAILABLE, 'unavailable'],
])('maps the error code %d to "%s"', async (code, expectedError) => {
  getCurrentPosition.mockImplementation((_, onError) =>
    onError?.({ code, message: '' }),
  );

  expect(await requestPosition()).toEqual({ error: expectedError });
});
