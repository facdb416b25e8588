import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { App } from '../../App';
import { AppProviders } from '../../libs/core/providers/AppProviders';
import { createTestServices, type TestServices } from './createTestServices';
import { loadStore, saveState } from './loadStore';
import type { SavedStateOptions } from './storedSlices';

interface RenderOptions extends SavedStateOptions {
  services?: TestServices;
}

/** Launches the whole app, by default after onboarding, and waits for its first screen. */
export async function renderApp({
  services = createTestServices(),
  ...savedState
}: RenderOptions = {}) {
  await saveState(services, savedState);
  render(<App services={services} />);
  await screen.findAllByRole('heading', {}, { timeout: 30_000 });
  return { services };
}

/** Renders one component inside the app's providers. */
export async function renderWithProviders(
  element: ReactElement,
  { services = createTestServices(), ...savedState }: RenderOptions = {},
) {
  await saveState(services, savedState);
  const { store } = await loadStore(services);
  render(
    <AppProviders services={services} store={store}>
      <NavigationContainer>{element}</NavigationContainer>
    </AppProviders>,
  );
  return { services, store };
}
