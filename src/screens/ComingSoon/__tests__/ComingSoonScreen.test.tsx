import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../dev/testing/renderApp';
import { ComingSoonScreen } from '../ComingSoonScreen';

test('the tiles have no button that could play them', async () => {
  await renderWithProviders(<ComingSoonScreen />);

  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', { name: 'Back' }),
  ]);
});

test('“Notify me” is stored for its own tile', async () => {
  const { services } = await renderWithProviders(<ComingSoonScreen />);

  fireEvent.press(
    screen.getByRole('switch', { name: 'Notify me: Bedtime stories' }),
  );

  await waitFor(async () => {
    const slice = JSON.parse(
      (await services.storage.getItem('slice:comingSoon'))!,
    );
    expect(JSON.parse(slice.shouldNotify)).toEqual({
      bedtime: true,
      deity_stories: false,
    });
  });
});
