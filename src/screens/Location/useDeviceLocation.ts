import { useState } from 'react';

import { type City, locateCity } from '../../../libs/core/cities';
import { useServices } from '../../../libs/core/providers/ServicesProvider';

export type LocationStatus = 'idle' | 'locating' | 'denied' | 'failed';

interface DeviceLocation {
  status: LocationStatus;
  requestLocation: () => Promise<void>;
}

/** Asks for the device's position on request, and gives `onLocated` the city there. */
export function useDeviceLocation(
  onLocated: (city: City) => void,
): DeviceLocation {
  const { clock, device, location } = useServices();
  const [status, setStatus] = useState<LocationStatus>('idle');

  async function requestLocation(): Promise<void> {
    setStatus('locating');
    const position = await location.getCurrentPosition();
    if (position.status !== 'granted') {
      setStatus(position.status);
      return;
    }
    const { lat, lon } = position;
    setStatus('idle');
    onLocated(
      locateCity({ lat, lon, timeZone: device.getTimeZone() }, clock.getTime()),
    );
  }

  return { status, requestLocation };
}
