import type { Device, Services } from '../../libs/core/services';
import type { FakeBilling } from './fakeBilling';
import type { FakeHaptics } from './fakeHaptics';
import type { FakeLinking } from './fakeLinking';
import type { FakeNotifications } from './fakeNotifications';
import type { FakeShare } from './fakeShare';
import type { FakeSpeech } from './fakeSpeech';

/** The services, with the records and controls of the fakes that the preview and Jest share. */
export interface ServicesWithFakes extends Services {
  billing: FakeBilling;
  device: Device & FakeLinking;
  haptics: FakeHaptics;
  notifications: FakeNotifications;
  share: FakeShare;
  speech: FakeSpeech;
}

declare global {
  interface Window {
    /** The preview's services, for Playwright and the browser console. */
    udaya: ServicesWithFakes;
  }
}
