import type { LocationService } from '../../libs/core/services';

export const browserLocation: LocationService = {
  getCurrentPosition: () =>
    new Promise(resolve => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            status: 'granted',
            lat: coords.latitude,
            lon: coords.longitude,
          }),
        error =>
          resolve({
            status:
              error.code === error.PERMISSION_DENIED ? 'denied' : 'failed',
          }),
        { timeout: 15_000 },
      );
    }),
};
