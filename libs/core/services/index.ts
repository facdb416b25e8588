import type { ComponentType } from 'react';

import type { AudioPlayer } from './audio';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { DatePickerPresentation, DatePickerProps } from './datePicker';
import type { Device } from './device';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { LocationService } from './location';
import type { Notifications } from './notifications';
import type { SecureStorage } from './secureStorage';
import type { ShareService } from './share';
import type { Speech } from './speech';
import type { KeyValueStorage } from './storage';

export type * from './audio';
export type * from './billing';
export type * from './clock';
export type * from './connectivity';
export type * from './datePicker';
export type * from './device';
export type * from './emitter';
export type * from './files';
export type * from './haptics';
export type * from './location';
export type * from './notifications';
export type * from './secureStorage';
export type * from './share';
export type * from './speech';
export type * from './storage';

/** Everything that the app takes from its environment. An entry point passes it to `App`. */
export interface Services {
  /** The server's address, without a trailing slash. */
  apiBaseUrl: string;
  audio: AudioPlayer;
  billing: Billing;
  clock: Clock;
  connectivity: Connectivity;
  device: Device;
  files: Files;
  haptics: Haptics;
  location: LocationService;
  notifications: Notifications;
  secureStorage: SecureStorage;
  share: ShareService;
  speech: Speech;
  storage: KeyValueStorage;
  DatePicker: ComponentType<DatePickerProps>;
  datePickerPresentation: DatePickerPresentation;
  /** Supplied only by the dev entries. */
  DebugScreen?: ComponentType;
}
