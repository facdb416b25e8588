import { fireEvent, screen } from '@testing-library/react-native';

import { createProfile } from '../../../../dev/testing/profiles';
import { renderWithProviders } from '../../../../dev/testing/renderApp';
import { HelplinesScreen } from '../HelplinesScreen';

function renderHelplines(cityQuery: string) {
  return renderWithProviders(<HelplinesScreen />, {
    profile: createProfile(cityQuery),
  });
}

test('a row of the profile’s country opens the dialler with its digits', async () => {
  const { services } = await renderHelplines('London UK');

  fireEvent.press(screen.getByLabelText('Call Samaritans, 116 123'));

  expect(services.device.openedUrls).toEqual(['tel:116123']);
});

test('a device without a dialler is told the number', async () => {
  const { services } = await renderHelplines('Mumbai');
  jest
    .spyOn(services.device, 'openUrl')
    .mockRejectedValue(new Error('no handler for tel:'));

  fireEvent.press(screen.getByLabelText('Call Tele MANAS, 14416'));

  expect(await screen.findByText(/Dial 14416 from a phone/)).toBeOnTheScreen();
});

test('a country without listed numbers gets advice and no other country’s numbers', async () => {
  await renderHelplines('Tokyo');

  expect(
    screen.getByText(/call your local emergency number/),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Call /)).toBeNull();
});

test('another country can be chosen', async () => {
  await renderHelplines('Tokyo');

  fireEvent.press(screen.getByLabelText('Country, Another country'));
  fireEvent.press(screen.getByRole('radio', { name: 'Fiji' }));

  expect(screen.getByLabelText('Call Lifeline Fiji, 1543')).toBeOnTheScreen();
});
