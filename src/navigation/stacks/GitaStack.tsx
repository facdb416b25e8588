import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { GitaScreen } from '../../screens/Gita/GitaScreen';

export type GitaStackParams = {
  Gita: undefined;
};

const Stack = createNativeStackNavigator<GitaStackParams>();

export function GitaStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Gita" component={GitaScreen} />
    </Stack.Navigator>
  );
}
