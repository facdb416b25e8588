import { createNativeAudioPlayer } from '../../src/services/audio';
import { systemClock } from '../../src/services/clock';
import { createNativeConnectivity } from '../../src/services/connectivity';
import { nativeDevice } from '../../src/services/device';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserFiles } from './browserFiles';
import { browserLocation } from './browserLocation';
import { createBrowserStorage } from './browserStorage';
import { getDevApiBaseUrl } from './devApiBaseUrl';
import { createFakeBilling } from './fakeBilling';
import { createFakeHaptics } from './fakeHaptics';
import { createFakeLinking } from './fakeLinking';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeShare } from './fakeShare';
import { createFakeSpeech } from './fakeSpeech';
import type { ServicesWithFakes } from './servicesWithFakes';

/** Uses the phone's adapter wherever its library also runs in a browser. */
export function createPreviewServices(): ServicesWithFakes {
  const clock = systemClock;
  const device = { ...nativeDevice, ...createFakeLinking() };
  const secureStorage = createBrowserStorage('keychain');
  return {
    apiBaseUrl: getDevApiBaseUrl(window.location.href),
    audio: createNativeAudioPlayer(),
    billing: createFakeBilling({ clock, device, secureStorage }),
    clock,
    connectivity: createNativeConnectivity(),
    device,
    files: createBrowserFiles(),
    haptics: createFakeHaptics(),
    location: browserLocation,
    notifications: createFakeNotifications(),
    secureStorage,
    share: createFakeShare(),
    speech: createFakeSpeech(),
    storage: createBrowserStorage('storage'),
    DatePicker: BrowserDatePicker,
    datePickerPresentation: 'inline',
  };
}
