import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ListenScreen } from '../../screens/Listen/ListenScreen';

export type ListenStackParams = {
  Listen: undefined;
};

const Stack = createNativeStackNavigator<ListenStackParams>();

export function ListenStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Listen" component={ListenScreen} />
    </Stack.Navigator>
  );
}
