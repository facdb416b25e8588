import { Platform } from 'react-native';
import Geolocation, {
  type GeoPosition,
} from 'react-native-geolocation-service';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { LocationService } from '../../libs/core/services';

const POSITION_TIMEOUT_MS = 15_000;
const MAXIMUM_POSITION_AGE_MS = 10 * 60_000;

/** A kilometre moves sunrise by about 3 seconds, so a coarse position is sufficient. */
function readCoarsePosition(): Promise<GeoPosition> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(resolve, reject, {
      accuracy: { android: 'balanced', ios: 'kilometer' },
      timeout: POSITION_TIMEOUT_MS,
      maximumAge: MAXIMUM_POSITION_AGE_MS,
    });
  });
}

export const nativeLocation: LocationService = {
  async getCurrentPosition() {
    try {
      const permission = await request(
        Platform.OS === 'ios'
          ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
          : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      );
      if (permission === RESULTS.DENIED || permission === RESULTS.BLOCKED) {
        return { status: 'denied' };
      }
      const { coords } = await readCoarsePosition();
      return { status: 'granted', lat: coords.latitude, lon: coords.longitude };
    } catch {
      return { status: 'failed' };
    }
  },
};
