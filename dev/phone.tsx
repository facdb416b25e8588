// Entry point of debug builds on a phone: the native adapters, the dev server and fake billing.
import { registerRootComponent } from 'expo';
import { NativeModules } from 'react-native';

import { App } from '../App';
import { systemClock } from '../src/services/clock';
import { createNativeServices } from '../src/services/createNativeServices';
import { nativeDevice } from '../src/services/device';
import { keychainStorage } from '../src/services/secureStorage';
import { addDebugTools } from './debug/addDebugTools';
import { getDevApiBaseUrl } from './services/devApiBaseUrl';
import { createFakeBilling } from './services/fakeBilling';

const bundleUrl: string = NativeModules.SourceCode.getConstants().scriptURL;
const billing = createFakeBilling({
  clock: systemClock,
  device: nativeDevice,
  secureStorage: keychainStorage,
});
const services = addDebugTools(
  createNativeServices({ apiBaseUrl: getDevApiBaseUrl(bundleUrl), billing }),
  billing,
);

registerRootComponent(() => <App services={services} />);
