import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createTestServices } from '../../../../dev/testing/createTestServices';
import { createProfile } from '../../../../dev/testing/profiles';
import { renderWithProviders } from '../../../../dev/testing/renderApp';
import { TodayScreen } from '../TodayScreen';

function renderToday(time: string, profile = createProfile()) {
  return renderWithProviders(<TodayScreen />, {
    services: createTestServices({ time }),
    profile,
  });
}

test('Today names the tithi at sunrise and its end', async () => {
  await renderToday('2026-10-22T08:40:00-04:00');

  expect(screen.getByText('Shukla Dwadashi')).toBeOnTheScreen();
  expect(screen.getByText('Ashvina · until 5:06 AM Fri')).toBeOnTheScreen();
});

test('before sunrise it says which tithi holds until then', async () => {
  await renderToday('2026-10-23T04:30:00-04:00');

  expect(
    screen.getByText('Ashvina · Dwadashi holds until sunrise'),
  ).toBeOnTheScreen();
});

test('after the tithi has ended it names the one in force', async () => {
  await renderToday('2026-10-26T22:30:00-04:00');

  expect(screen.getByText(/Dwitiya since 9:\d\d PM/)).toBeOnTheScreen();
});

test('the date rolls over at midnight', async () => {
  const { services } = await renderToday('2026-10-22T23:59:00-04:00');

  services.clock.setTime('2026-10-23T00:00:01-04:00');

  expect(
    await screen.findByText('Friday, 23 October', {}, { timeout: 10_000 }),
  ).toBeOnTheScreen();
});

test('the date is current at once on return to the foreground', async () => {
  const { services } = await renderToday('2026-10-22T12:00:00-04:00');
  services.clock.setTime('2026-10-24T12:00:00-04:00');

  act(() =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener('active')),
  );

  expect(screen.getByText('Saturday, 24 October')).toBeOnTheScreen();
});

test("the date is that of the profile's city, not the device's", async () => {
  await renderToday('2026-10-22T21:00:00-04:00', createProfile('Singapore'));

  expect(screen.getByText('Friday, 23 October')).toBeOnTheScreen();
});

test('a polar night has a notice', async () => {
  await renderToday('2026-12-21T12:00:00Z', createProfile('Tromso'));

  expect(
    screen.getByText('The sun doesn’t rise here on this day'),
  ).toBeOnTheScreen();
});
