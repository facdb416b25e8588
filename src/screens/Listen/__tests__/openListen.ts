import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../../dev/testing/createTestServices';
import { mockListenServer } from '../../../../dev/testing/mockListenServer';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createProfile } from '../../../../dev/testing/profiles';
import { FREE_SUBSCRIPTION } from '../../../../libs/core/subscription/subscription';

/** Presses a control, and waits for the work that it starts. */
export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function openListen({
  subscription = FREE_SUBSCRIPTION,
  childModeDefault = false,
  services = createTestServices(),
} = {}) {
  const server = mockListenServer(subscription);
  await renderApp({
    services,
    profile: createProfile('Edison NJ', { childModeDefault }),
    slices: { subscription: { subscription } },
  });
  await press('Listen', 'tab');
  return { server, services };
}
