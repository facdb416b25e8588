import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';

import { saveConversations } from '../../../../dev/testing/conversations';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { renderWithProviders } from '../../../../dev/testing/renderApp';
import { AskScreen } from '../AskScreen';
import { useConversationSync } from '../useConversationSync';

function SyncedAskScreen() {
  useConversationSync();
  return <AskScreen />;
}

async function renderAsk() {
  const services = createTestServices({ time: '2027-01-11T15:00:00Z' });
  await saveConversations(services.storage, [
    { id: 'a', texts: ['Why a diya?', 'Light.'], time: '2027-01-11T14:00:00Z' },
    { id: 'b', texts: ['Why Om?', 'Sound.'], time: '2027-01-11T03:00:00Z' },
    { id: 'c', texts: ['Why Holi?', 'Joy.'], time: '2026-03-04T15:00:00Z' },
  ]);
  await renderWithProviders(<SyncedAskScreen />, { services });
  await screen.findByText('Why a diya?');
  // FlashList finishes its first layout on the next frame.
  await act(() => new Promise(requestAnimationFrame));
  return services;
}

function deleteWithScreenReader(title: string) {
  fireEvent(screen.getByText(title), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Delete conversation' }));
}

beforeEach(() => jest.spyOn(axios, 'request').mockResolvedValue({ data: '' }));
afterEach(() => jest.restoreAllMocks());

test('rows show a time, a weekday or a date in the profile’s zone', async () => {
  await renderAsk();

  expect(screen.getByText('9:00 AM')).toBeOnTheScreen();
  expect(screen.getByText('Sun')).toBeOnTheScreen();
  expect(screen.getByText('4 Mar 2026')).toBeOnTheScreen();
});

test('a screen reader’s action deletes a conversation', async () => {
  await renderAsk();

  deleteWithScreenReader('Why Om?');

  await waitFor(() => expect(screen.queryByText('Why Om?')).toBeNull());
  expect(screen.getByText('Why Holi?')).toBeOnTheScreen();
});

test('a deletion made offline reaches the server on reconnection', async () => {
  const services = await renderAsk();
  act(() => services.connectivity.setOnline(false));
  deleteWithScreenReader('Why Om?');
  await act(async () => {});
  expect(axios.request).not.toHaveBeenCalled();

  act(() => services.connectivity.setOnline(true));

  await waitFor(() =>
    expect(axios.request).toHaveBeenCalledWith(
      expect.objectContaining({ url: '/conversations/b' }),
    ),
  );
});
