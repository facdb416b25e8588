import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AskScreen } from '../../screens/Ask/AskScreen';

export type AskStackParams = {
  Ask: undefined;
};

const Stack = createNativeStackNavigator<AskStackParams>();

export function AskStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Ask" component={AskScreen} />
    </Stack.Navigator>
  );
}
