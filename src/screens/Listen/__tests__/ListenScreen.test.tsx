import { act, screen } from '@testing-library/react-native';

import { createSubscription } from '../../../../dev/testing/mockListenServer';
import { openListen, press } from './openListen';

afterEach(() => jest.restoreAllMocks());

test('filters without a match offer to show all tracks', async () => {
  await openListen();
  await press('Shiva', 'checkbox');
  await press('Chalisa', 'checkbox');
  expect(screen.queryByText('Hanuman Chalisa')).toBeNull();

  await press('Show all tracks');

  expect(screen.getByText('Hanuman Chalisa')).toBeOnTheScreen();
});

test('a quick pick skips to the next free track of its slot', async () => {
  const { services } = await openListen();
  await press(/^Quick pick: Morning/);
  expect(services.audio.source?.title).toBe('Gayatri Mantra');

  await press('Next chant');

  expect(services.audio.source?.title).toBe('Vakratunda Mahakaya');
});

test('an offline track says so and leaves the current one playing', async () => {
  const { services } = await openListen();
  await press(/^Gayatri Mantra,/);
  await press('Close');
  act(() => services.connectivity.setOnline(false));

  await press(/^Hanuman Chalisa,/);

  expect(screen.getByText(/^You’re offline\. Connect/)).toBeOnTheScreen();
  expect(services.audio.source?.title).toBe('Gayatri Mantra');
});

test('a failure shows a toast whose Retry plays the track', async () => {
  const { server, services } = await openListen();
  server.failures.audio = 'network';
  await press(/^Hanuman Chalisa,/);
  await screen.findByText('Couldn’t play Hanuman Chalisa');
  server.failures = {};

  await press('Retry');

  expect(services.audio.status.isPlaying).toBe(true);
});

test('a 403 opens the Paywall', async () => {
  const { server } = await openListen({
    subscription: createSubscription('active'),
  });
  server.failures.audio = 'premium_required';
  server.subscription = createSubscription('expired');

  await press(/^Mahamrityunjaya Mantra,/);

  expect(await screen.findByText('Go deeper, every day')).toBeOnTheScreen();
});

test('full storage is named as the cause of a failed download', async () => {
  const { services } = await openListen();
  jest.spyOn(services.files, 'download').mockRejectedValue(new Error('ENOSPC'));
  await press(/^Gayatri Mantra,/);

  await press(/^Save for offline/);

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

test('the mini player stops playback and disappears', async () => {
  const { services } = await openListen();
  await press(/^Gayatri Mantra,/);
  await press('Close');

  await press('Stop and close the player');

  expect(services.audio.source).toBeNull();
  expect(screen.queryByRole('button', { name: /^Open the player/ })).toBeNull();
});
