import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { FestivalsScreen } from '../../screens/Festivals/FestivalsScreen';

export type FestivalsStackParams = {
  Festivals: undefined;
};

const Stack = createNativeStackNavigator<FestivalsStackParams>();

export function FestivalsStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Festivals" component={FestivalsScreen} />
    </Stack.Navigator>
  );
}
