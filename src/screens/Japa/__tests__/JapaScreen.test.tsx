import { fireEvent, screen } from '@testing-library/react-native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { renderWithProviders } from '../../../../dev/testing/renderApp';
import { JapaScreen } from '../JapaScreen';

const Stack = createNativeStackNavigator();

async function renderAtBead107() {
  const progress = { date: '2027-01-11', roundCount: 0, beadCount: 107 };
  await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Japa" component={JapaScreen} />
    </Stack.Navigator>,
    {
      slices: {
        japa: {
          target: 108,
          progressByTarget: { 108: progress },
          routineItemId: null,
        },
      },
    },
  );
  return screen.getByRole('button', { name: /^Count a bead/ });
}

test('the last bead shows a full mala, and the next tap starts another round', async () => {
  const counter = await renderAtBead107();

  fireEvent.press(counter);
  expect(counter).toHaveAccessibleName(/108 of 108, 1 round today/);
  fireEvent.press(counter);

  expect(counter).toHaveAccessibleName(/ 1 of 108, 1 round today/);
});

test('undo removes one bead', async () => {
  const counter = await renderAtBead107();

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(counter).toHaveAccessibleName(/106 of 108/);
});

test('reset clears the count only after confirmation', async () => {
  const counter = await renderAtBead107();

  fireEvent.press(screen.getByRole('button', { name: 'Reset' }));
  expect(counter).toHaveAccessibleName(/107 of 108/);
  fireEvent.press(screen.getByRole('button', { name: 'Reset to zero' }));

  expect(counter).toHaveAccessibleName(/ 0 of 108/);
});
