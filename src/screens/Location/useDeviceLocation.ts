import { useState } from 'react';

import { type City, findNearestCity } from '../../../libs/core/cities';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import { isKnownTimeZone } from '../../../libs/panchang';

export type LocationStatus = 'idle' | 'locating' | 'denied' | 'failed';

interface DeviceLocation {
  status: LocationStatus;
  requestLocation: () => Promise<void>;
}

/** Gives `onLocated` the device's position and time zone under the name of the nearest listed city. */
export function useDeviceLocation(
  onLocated: (city: City) => void,
): DeviceLocation {
  const { device, location } = useServices();
  const [status, setStatus] = useState<LocationStatus>('idle');

  async function requestLocation(): Promise<void> {
    setStatus('locating');
    const position = await location.getCurrentPosition();
    if (position.status !== 'granted') {
      setStatus(position.status);
      return;
    }
    const { lat, lon } = position;
    const nearestCity = findNearestCity(lat, lon);
    const deviceTimeZone = device.getTimeZone();
    setStatus('idle');
    onLocated({
      ...nearestCity,
      lat,
      lon,
      timeZone: isKnownTimeZone(deviceTimeZone)
        ? deviceTimeZone
        : nearestCity.timeZone,
    });
  }

  return { status, requestLocation };
}
