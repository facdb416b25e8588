import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Text } from 'react-native';

import { App } from '../../../../App';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { saveState } from '../../../../dev/testing/loadStore';
import {
  renderApp,
  renderWithProviders,
} from '../../../../dev/testing/renderApp';
import { ErrorBoundary } from '../ErrorBoundary';

const RENDER_TIMEOUT = { timeout: 20_000 };

afterEach(() => jest.restoreAllMocks());

test('after a render error, the button mounts the app again', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  let isBroken = true;
  function Content() {
    if (isBroken) throw new Error('render failed');
    return <Text>Content</Text>;
  }
  await renderWithProviders(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Back to Today' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});

test('after a failed read, Try again opens the saved profile', async () => {
  const services = createTestServices();
  const getItem = jest
    .spyOn(services.storage, 'getItem')
    .mockRejectedValue(new Error('disk I/O error'));
  await renderApp({ services });

  getItem.mockRestore();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(
    await screen.findByText('Edison, NJ', {}, RENDER_TIMEOUT),
  ).toBeOnTheScreen();
});

test('discarding a corrupt slice keeps the others', async () => {
  const services = createTestServices();
  await saveState(services);
  await services.storage.setItem('slice:settings', 'not JSON');
  render(<App services={services} />);

  fireEvent.press(
    await screen.findByRole(
      'button',
      { name: 'Continue without it' },
      RENDER_TIMEOUT,
    ),
  );
  fireEvent.press(screen.getByRole('button', { name: 'Erase and continue' }));

  expect(
    await screen.findByText('Edison, NJ', {}, RENDER_TIMEOUT),
  ).toBeOnTheScreen();
});

test('a change made while the storage is full is saved by Retry', async () => {
  const { services } = await renderApp({ profile: null });
  const setItem = jest
    .spyOn(services.storage, 'setItem')
    .mockRejectedValue(new Error('database or disk is full'));
  fireEvent.press(screen.getByRole('radio', { name: 'हिन्दी' }));
  const retryButton = await screen.findByRole(
    'button',
    { name: 'फिर कोशिश करें' },
    RENDER_TIMEOUT,
  );
  await waitFor(() =>
    expect(setItem).toHaveBeenCalledWith(
      'slice:settings',
      expect.stringContaining('\\"hi\\"'),
    ),
  );

  setItem.mockRestore();
  fireEvent.press(retryButton);

  expect(await services.storage.getItem('slice:settings')).toContain(
    '\\"hi\\"',
  );
});
