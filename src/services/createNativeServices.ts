import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { Services } from '../../libs/core/services';
import { refillNotifications } from '../../libs/redux/refillNotifications';
import { createNativeAudioPlayer } from './audio';
import { systemClock } from './clock';
import { createNativeConnectivity } from './connectivity';
import { nativeDevice } from './device';
import { nativeFiles } from './files';
import { nativeHaptics } from './haptics';
import { nativeLocation } from './location';
import { NativeDatePicker } from './NativeDatePicker';
import { createNativeNotifications } from './notifications';
import { keychainStorage } from './secureStorage';
import { nativeShare } from './share';
import { createNativeSpeech } from './speech';

/** Registers process-wide event handlers, so an entry point calls it once, while it loads. */
export function createNativeServices({
  apiBaseUrl,
  billing,
}: Pick<Services, 'apiBaseUrl' | 'billing'>): Services {
  const services: Services = {
    apiBaseUrl,
    billing,
    audio: createNativeAudioPlayer(),
    clock: systemClock,
    connectivity: createNativeConnectivity(),
    device: nativeDevice,
    files: nativeFiles,
    haptics: nativeHaptics,
    location: nativeLocation,
    notifications: createNativeNotifications(() =>
      refillNotifications(services),
    ),
    secureStorage: keychainStorage,
    share: nativeShare,
    speech: createNativeSpeech(),
    storage: AsyncStorage,
    DatePicker: NativeDatePicker,
    datePickerPresentation: Platform.OS === 'ios' ? 'inline' : 'dialog',
  };
  return services;
}
