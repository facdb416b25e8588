import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../../dev/testing/createTestServices';
import { renderApp } from '../../../../dev/testing/renderApp';

async function openLocationStep(services = createTestServices()) {
  await renderApp({ services, profile: null });
  fireEvent.press(screen.getByRole('button', { name: 'Begin' }));
}

test('the first screen is in the language of the device', async () => {
  await renderApp({
    services: createTestServices({ language: 'hi' }),
    profile: null,
  });

  expect(screen.getByRole('button', { name: 'शुरू करें' })).toBeOnTheScreen();
});

test('Continue is disabled until a location is set', async () => {
  await openLocationStep();

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test.each([
  ['denied', 'Location is turned off'],
  ['failed', 'We couldn’t find your location'],
] as const)(
  'a %s location request points to the city search',
  async (status, expectedTitle) => {
    const services = createTestServices();
    services.location.result = { status };
    await openLocationStep(services);

    fireEvent.press(screen.getByRole('button', { name: 'Use my location' }));

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  },
);

test('a position takes the name of the nearest city', async () => {
  await openLocationStep();

  fireEvent.press(screen.getByRole('button', { name: 'Use my location' }));

  expect(await screen.findByText('Edison')).toBeOnTheScreen();
});

test('a searched city enables Continue', async () => {
  await openLocationStep();
  fireEvent.changeText(screen.getByLabelText('Search for a city'), ' वृंदावन ');

  fireEvent.press(await screen.findByText('Vrindavan'));

  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});
