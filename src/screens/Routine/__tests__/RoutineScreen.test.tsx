import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../dev/testing/renderApp';
import {
  createRoutineState,
  listEpochDays,
} from '../../../../dev/testing/routineState';
import type { TodayStackParams } from '../../../navigation/stacks/TodayStack';
import { RoutineItemScreen } from '../RoutineItemScreen';
import { RoutineScreen } from '../RoutineScreen';

const Stack = createNativeStackNavigator<TodayStackParams>();

async function renderRoutine(
  titles: string[] = [],
  countedDays: number[] = [],
) {
  const { services, store } = await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Routine" component={RoutineScreen} />
      <Stack.Screen name="RoutineItem" component={RoutineItemScreen} />
    </Stack.Navigator>,
    {
      slices: { routine: createRoutineState(titles, { countedDays }) },
    },
  );
  const getItems = () => store.getState().routine.items;
  return {
    services,
    store,
    getItems,
    getTitles: () => getItems().map(item => item.title),
  };
}

async function pressButton(name: string | RegExp) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function openFormWithTitle(title: string) {
  await pressButton('Add my first item');
  fireEvent.changeText(screen.getByLabelText('Name'), title);
}

test('a suggestion adds its item with its track, and is no longer offered', async () => {
  const { getItems } = await renderRoutine();

  await pressButton('Hanuman Chalisa');

  expect(getItems()).toMatchObject([
    { title: 'Hanuman Chalisa', trackId: 'hanuman-chalisa' },
  ]);
  expect(screen.queryByRole('button', { name: 'Hanuman Chalisa' })).toBeNull();
});

test.each([
  ['  ', 'Give this item a name.'],
  ['a'.repeat(61), 'Keep the name to 60 characters or fewer.'],
])(
  'an invalid name shows its message and stays in the field',
  async (title, message) => {
    const { getItems } = await renderRoutine();
    await openFormWithTitle(title);

    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name').props.value).toBe(title);
    expect(getItems()).toEqual([]);
  },
);

test('leaving the form with typed text asks first', async () => {
  await renderRoutine();
  await openFormWithTitle('Diya');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Diya');
});

test('choosing a track fills an empty name', async () => {
  const { getItems } = await renderRoutine();
  await openFormWithTitle('');

  await pressButton(/^Linked track,/);
  await act(async () =>
    fireEvent.press(screen.getByRole('radio', { name: /Gayatri Mantra/ })),
  );
  await pressButton('Save');

  expect(getItems()).toMatchObject([
    { title: 'Gayatri Mantra', trackId: 'gayatri-mantra' },
  ]);
});

test('a new reminder asks for the notification permission and shows under its item', async () => {
  const { services } = await renderRoutine();
  const requestPermission = jest.spyOn(
    services.notifications,
    'requestPermission',
  );
  await openFormWithTitle('Diya');

  await pressButton(/^Daily reminder,/);
  fireEvent.changeText(screen.getByTestId('date-picker'), '18:30');
  await pressButton('Done');
  await pressButton('Save');

  expect(requestPermission).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Reminder · 6:30 PM')).toBeOnTheScreen();
});

test('a renamed item keeps its position', async () => {
  const { getTitles } = await renderRoutine(['Diya', 'Verse']);

  await pressButton('Edit Diya');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Evening diya');
  await pressButton('Save');

  expect(getTitles()).toEqual(['Evening diya', 'Verse']);
});

test('the form’s buttons move an item without dragging', async () => {
  const { getTitles } = await renderRoutine(['Diya', 'Verse']);

  await pressButton('Edit Diya');
  await pressButton('Move down');

  expect(getTitles()).toEqual(['Verse', 'Diya']);
  expect(screen.getByRole('button', { name: 'Move down' })).toBeDisabled();
});

test('the handle’s screen reader action moves an item', async () => {
  const { getTitles } = await renderRoutine(['Diya', 'Verse']);

  fireEvent(screen.getByLabelText(/^Reorder Verse/), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  expect(getTitles()).toEqual(['Verse', 'Diya']);
});

test('the streak and the calendar stay after the last item is deleted', async () => {
  const { getItems } = await renderRoutine(
    ['Diya'],
    listEpochDays('2027-01-10', 2),
  );

  await pressButton('Edit Diya');
  await pressButton('Delete Diya');
  await pressButton('Delete');

  expect(getItems()).toEqual([]);
  expect(screen.getByLabelText(/^Streak: 2 days/)).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Saturday, 9 January, practised'),
  ).toBeOnTheScreen();
});
