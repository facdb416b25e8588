import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { createTestServices } from '../../../../dev/testing/createTestServices';
import { createProfile } from '../../../../dev/testing/profiles';
import { renderWithProviders } from '../../../../dev/testing/renderApp';
import {
  createRoutineState,
  listEpochDays,
} from '../../../../dev/testing/routineState';
import { listeningRecorded } from '../../../../libs/redux/listeningRecorded';
import { citySelected } from '../../../../libs/redux/reducers/profileSlice';
import { toggleRoutineItem } from '../../../../libs/redux/thunks/routineThunks';
import { BackgroundSync } from '../../../navigation/BackgroundSync';
import { PracticeCard } from '../PracticeCard';
import { StreakButton } from '../StreakButton';
import { useAddTrackToRoutine } from '../useAddTrackToRoutine';

const TRACK = { id: 'gayatri-mantra', title: 'Gayatri Mantra' };

function AddTrackButton() {
  const addTrack = useAddTrackToRoutine();
  return <Button title="Add" onPress={() => addTrack(TRACK)} />;
}

test('a tick on Today extends the streak and the progress', async () => {
  const routine = createRoutineState(['Diya', 'Verse'], {
    countedDays: listEpochDays('2027-01-10', 3),
  });
  await renderWithProviders(<PracticeCard />, { slices: { routine } });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Diya' }));

  expect(screen.getByText('4-day streak · 1 of 2 done')).toBeOnTheScreen();
});

test('an item’s play button starts its linked track', async () => {
  const routine = createRoutineState([], {
    items: [{ id: 'morning', title: 'Morning mantra', trackId: TRACK.id }],
  });
  const { store } = await renderWithProviders(<PracticeCard />, {
    slices: { routine },
  });
  // The card is rendered without a navigator, which reports the Player route as an error.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  await act(async () =>
    fireEvent.press(
      screen.getByRole('button', { name: 'Play Morning mantra' }),
    ),
  );

  expect(store.getState().player.playback?.track.id).toBe(TRACK.id);
});

test('selecting a city across the date line keeps the streak', async () => {
  const { store } = await renderWithProviders(
    <>
      <StreakButton />
      <BackgroundSync />
    </>,
    {
      services: createTestServices({ time: '2027-01-12T20:00:00Z' }),
      profile: createProfile('Los Angeles'),
      slices: {
        routine: createRoutineState([], {
          countedDays: listEpochDays('2027-01-11', 5),
        }),
      },
    },
  );

  act(() => {
    store.dispatch(citySelected(createProfile('Sydney').city));
  });

  expect(
    screen.getByRole('button', { name: 'Streak: 5 days' }),
  ).toBeOnTheScreen();
});

describe('the success haptic', () => {
  const date = '2027-01-11';
  const listening = listeningRecorded({ date, trackId: TRACK.id, seconds: 60 });

  test('is triggered when listening first counts the day', async () => {
    const { services, store } = await renderWithProviders(<StreakButton />);

    await act(async () => store.dispatch(listening));

    expect(services.haptics.triggeredTypes).toEqual(['notificationSuccess']);
  });

  test('is not repeated by listening after a tick', async () => {
    const { services, store } = await renderWithProviders(<StreakButton />);

    await act(async () => store.dispatch(toggleRoutineItem('Diya', date)));
    await act(async () => store.dispatch(listening));

    expect(services.haptics.triggeredTypes).toEqual(['notificationSuccess']);
  });
});

test('a track is added to the routine only once', async () => {
  const { store } = await renderWithProviders(<AddTrackButton />);

  fireEvent.press(screen.getByText('Add'));
  fireEvent.press(screen.getByText('Add'));

  expect(store.getState().routine.items).toMatchObject([
    { title: TRACK.title, trackId: TRACK.id },
  ]);
  expect(
    screen.getByText('Already in your routine: Gayatri Mantra'),
  ).toBeOnTheScreen();
});
