import { uuid } from 'expo-modules-core';
import { Linking } from 'react-native';
import {
  findBestLanguageTag,
  getCountry,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';

import type { Device } from '../../libs/core/services';

export const nativeDevice: Device = {
  getTimeZone,
  getLanguage: () => findBestLanguageTag(['en', 'hi'])?.languageTag ?? 'en',
  getCountryCode: getCountry,
  uses24HourClock,
  createUuid: () => uuid.v4(),
  openSettings: () => Linking.openSettings(),
  openUrl: url => Linking.openURL(url),
};
