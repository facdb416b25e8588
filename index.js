// Entry point of release builds.
import { registerRootComponent } from 'expo';

import { App } from './App';
import { parseApiBaseUrl } from './src/services/apiBaseUrl';
import { createNativeBilling } from './src/services/billing';
import { createNativeServices } from './src/services/createNativeServices';

const services = createNativeServices({
  apiBaseUrl: parseApiBaseUrl(process.env.EXPO_PUBLIC_API_BASE_URL),
  billing: createNativeBilling(),
});

registerRootComponent(() => <App services={services} />);
