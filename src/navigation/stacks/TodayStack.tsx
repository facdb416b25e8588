import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AboutScreen } from '../../screens/About/AboutScreen';
import { LicencesScreen } from '../../screens/About/LicencesScreen';
import { ComingSoonScreen } from '../../screens/ComingSoon/ComingSoonScreen';
import { HoroscopeScreen } from '../../screens/Horoscope/HoroscopeScreen';
import { KundliListScreen } from '../../screens/Kundli/KundliListScreen';
import { KundliScreen } from '../../screens/Kundli/KundliScreen';
import { RemindersScreen } from '../../screens/Reminders/RemindersScreen';
import { RoutineScreen } from '../../screens/Routine/RoutineScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import { TodayScreen } from '../../screens/Today/TodayScreen';

export type TodayStackParams = {
  Today: undefined;
  Reminders: undefined;
  Horoscope: undefined;
  KundliList: undefined;
  Kundli: { birthDetailsId: string };
  Routine: undefined;
  ComingSoon: undefined;
  Settings: undefined;
  About: undefined;
  Licences: undefined;
};

const Stack = createNativeStackNavigator<TodayStackParams>();

export function TodayStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Today" component={TodayScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="Horoscope" component={HoroscopeScreen} />
      <Stack.Screen name="KundliList" component={KundliListScreen} />
      <Stack.Screen name="Kundli" component={KundliScreen} />
      <Stack.Screen name="Routine" component={RoutineScreen} />
      <Stack.Screen name="ComingSoon" component={ComingSoonScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
    </Stack.Navigator>
  );
}
