import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DownloadsScreen } from '../../screens/Listen/DownloadsScreen';
import { ListenScreen } from '../../screens/Listen/ListenScreen';

export type ListenStackParams = {
  Listen: undefined;
  Downloads: undefined;
};

const Stack = createNativeStackNavigator<ListenStackParams>();

export function ListenStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Listen" component={ListenScreen} />
      <Stack.Screen name="Downloads" component={DownloadsScreen} />
    </Stack.Navigator>
  );
}
