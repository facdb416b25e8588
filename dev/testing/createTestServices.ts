import { randomUUID } from 'node:crypto';

import type {
  Clock,
  Connectivity,
  Language,
  LocationService,
  PositionResult,
} from '../../libs/core/services';
import { createEmitter } from '../../libs/core/services/emitter';
import { createFakeBilling } from '../services/fakeBilling';
import { createFakeHaptics } from '../services/fakeHaptics';
import { createFakeLinking } from '../services/fakeLinking';
import { createFakeNotifications } from '../services/fakeNotifications';
import { createFakeShare } from '../services/fakeShare';
import { createFakeSpeech } from '../services/fakeSpeech';
import type { ServicesWithFakes } from '../services/servicesWithFakes';
import { createFakeAudioPlayer, type FakeAudioPlayer } from './fakeAudioPlayer';
import { createMemoryFiles } from './memoryFiles';
import { createMemoryStorage } from './memoryStorage';
import { TestDatePicker } from './TestDatePicker';

export interface TestServices extends ServicesWithFakes {
  audio: FakeAudioPlayer;
  clock: Clock & { setTime(instant: string | number): void };
  connectivity: Connectivity & { setOnline(isOnline: boolean): void };
  location: LocationService & { result: PositionResult };
}

export interface TestServiceOptions {
  /** An ISO instant or epoch milliseconds. The clock stays there until `setTime`. */
  time?: string | number;
  timeZone?: string;
  language?: Language;
  countryCode?: string;
}

function createTestClock(initialTime: string | number): TestServices['clock'] {
  let time = initialTime;
  return {
    getTime: () => new Date(time).getTime(),
    setTime(instant) {
      time = instant;
    },
  };
}

function createTestConnectivity(): TestServices['connectivity'] {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe: changes.subscribe,
    setOnline(value) {
      isOnline = value;
      changes.emit(value);
    },
  };
}

/** In-memory services for Jest: by default an online phone in Edison, New Jersey, at 10 am. */
export function createTestServices({
  time = '2027-01-11T15:00:00Z',
  timeZone = 'America/New_York',
  language = 'en',
  countryCode = 'US',
}: TestServiceOptions = {}): TestServices {
  const clock = createTestClock(time);
  const secureStorage = createMemoryStorage();
  const device = {
    ...createFakeLinking(),
    getTimeZone: () => timeZone,
    getLanguage: () => language,
    getCountryCode: () => countryCode,
    uses24HourClock: () => false,
    createUuid: () => randomUUID(),
  };
  const location: TestServices['location'] = {
    result: { status: 'granted', lat: 40.5187, lon: -74.4121 },
    getCurrentPosition: async () => location.result,
  };
  return {
    apiBaseUrl: 'https://api.udaya.test',
    audio: createFakeAudioPlayer(),
    billing: createFakeBilling({ clock, device, secureStorage }),
    clock,
    connectivity: createTestConnectivity(),
    device,
    files: createMemoryFiles(),
    haptics: createFakeHaptics(),
    location,
    notifications: createFakeNotifications(),
    secureStorage,
    share: createFakeShare(),
    speech: createFakeSpeech(),
    storage: createMemoryStorage(),
    DatePicker: TestDatePicker,
    datePickerPresentation: 'inline',
  };
}
