import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { request } from 'react-native-permissions';

import { nativeLocation } from '../location';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));

beforeEach(() => {
  jest.restoreAllMocks();
  request.mockResolvedValue('granted');
  Geolocation.getCurrentPosition.mockReset();
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 40.5, longitude: -74.4 } }),
  );
});

test('a granted permission gives the position', async () => {
  expect(await nativeLocation.getCurrentPosition()).toEqual({
    status: 'granted',
    lat: 40.5,
    lon: -74.4,
  });
});

test('Android requests only the coarse permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await nativeLocation.getCurrentPosition();

  expect(request).toHaveBeenLastCalledWith(
    'android.permission.ACCESS_COARSE_LOCATION',
  );
});

test.each(['denied', 'blocked'])(
  'a %s permission reads no position',
  async permission => {
    request.mockResolvedValue(permission);

    expect(await nativeLocation.getCurrentPosition()).toEqual({
      status: 'denied',
    });
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
  },
);

test('a position timeout is a failure', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code: 3, message: 'Location request timed out.' }),
  );

  expect(await nativeLocation.getCurrentPosition()).toEqual({
    status: 'failed',
  });
});
