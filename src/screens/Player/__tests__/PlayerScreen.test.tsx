import { act, screen } from '@testing-library/react-native';

import { openListen, press } from '../../Listen/__tests__/openListen';

async function openLyrics() {
  const context = await openListen();
  await press(/^Gayatri Mantra,/);
  await press('Lyrics and meaning');
  return context;
}

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

test('Close returns from the lyrics to the mala', async () => {
  await openLyrics();

  await press('Close');

  expect(screen.getByRole('radio', { name: '108 times' })).toBeOnTheScreen();
});

test('a pressed reminder opens its subject from the lyrics', async () => {
  const { services } = await openLyrics();
  services.notifications.scheduled = [
    {
      id: 'routine',
      title: 'Light a diya',
      body: '',
      fireAt: 0,
      data: { kind: 'routine' },
    },
  ];

  await act(async () => services.notifications.press('routine'));

  expect(
    screen.getByRole('heading', { name: 'Routine and streak' }),
  ).toBeOnTheScreen();
});

test('the seek bar gives the native view its name and value', async () => {
  await openLyrics();

  expect(screen.getByLabelText('Position in the track').props).toMatchObject({
    accessibilityLabel: 'Position in the track',
    accessibilityValue: { text: '0:00 of 0:19' },
  });
});
