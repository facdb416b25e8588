import { act, screen, waitFor } from '@testing-library/react-native';
import { Profiler, type ReactElement } from 'react';

import {
  getTrack,
  mockListenServer,
} from '../../../../dev/testing/mockListenServer';
import { renderWithProviders } from '../../../../dev/testing/renderApp';
import { press } from '../../Listen/__tests__/openListen';
import { TrackRow } from '../../Listen/TrackRow';
import { usePlaybackSync } from '../usePlaybackSync';
import { VerseClipCard } from '../VerseClipCard';

function PlaybackSync() {
  usePlaybackSync();
  return null;
}

function renderClipCard(verseRef: string, sibling?: ReactElement) {
  mockListenServer();
  return renderWithProviders(
    <>
      <PlaybackSync />
      <VerseClipCard verseRef={verseRef} />
      {sibling}
    </>,
  );
}

afterEach(() => jest.restoreAllMocks());

test('a verse without a clip has no card', async () => {
  await renderClipCard('1.2');

  await waitFor(() => expect(screen.queryByRole('button')).toBeNull());
});

test('a premium clip is offered as locked', async () => {
  await renderClipCard('2.20');

  expect(
    await screen.findByLabelText('Unlock Gita minute with Premium'),
  ).toBeVisible();
});

test('the card plays and pauses its verse’s clip', async () => {
  const { services } = await renderClipCard('1.1');

  await press('Play Gita minute');
  expect(services.audio.source?.uri).toContain(getTrack('gita-1-1').audioKey);

  await press('Pause Gita minute');
  expect(services.audio.status.isPlaying).toBe(false);
});

test('a position update renders the remaining time, and not the track’s row', async () => {
  const clip = getTrack('gita-1-1');
  const onRender = jest.fn();
  const { services } = await renderClipCard(
    '1.1',
    <Profiler id="row" onRender={onRender}>
      <TrackRow track={clip} isLocked={false} onPlay={jest.fn()} />
    </Profiler>,
  );
  await press('Play Gita minute');
  onRender.mockClear();

  act(() => services.audio.emitStatus({ positionSec: clip.durationSec - 7 }));

  expect(screen.getByText('0:07')).toBeVisible();
  expect(onRender).not.toHaveBeenCalled();
});
