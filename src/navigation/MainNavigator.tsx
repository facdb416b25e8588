import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useServices } from '../../libs/core/providers/ServicesProvider';
import { LegalScreen } from '../screens/About/LegalScreen';
import { BirthDetailsScreen } from '../screens/BirthDetails/BirthDetailsScreen';
import { ConversationScreen } from '../screens/Conversation/ConversationScreen';
import { FestivalDetailScreen } from '../screens/FestivalDetail/FestivalDetailScreen';
import { FestivalExportScreen } from '../screens/Festivals/FestivalExportScreen';
import { HelplinesScreen } from '../screens/Helplines/HelplinesScreen';
import { JapaScreen } from '../screens/Japa/JapaScreen';
import { LocationScreen } from '../screens/Location/LocationScreen';
import { MonthCalendarScreen } from '../screens/MonthCalendar/MonthCalendarScreen';
import { PanchangDayScreen } from '../screens/PanchangDay/PanchangDayScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { PlayerScreen } from '../screens/Player/PlayerScreen';
import { ReminderFormScreen } from '../screens/Reminders/ReminderFormScreen';
import { RoutineItemScreen } from '../screens/Routine/RoutineItemScreen';
import { VerseDetailScreen } from '../screens/VerseDetail/VerseDetailScreen';
import { BackgroundSync } from './BackgroundSync';
import type { RootParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParams>();

export function MainNavigator(): ReactElement {
  const { DebugScreen } = useServices();
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="PanchangDay" component={PanchangDayScreen} />
        <Stack.Screen name="MonthCalendar" component={MonthCalendarScreen} />
        <Stack.Screen name="FestivalDetail" component={FestivalDetailScreen} />
        <Stack.Screen name="FestivalExport" component={FestivalExportScreen} />
        <Stack.Screen name="ReminderForm" component={ReminderFormScreen} />
        <Stack.Screen name="Conversation" component={ConversationScreen} />
        <Stack.Screen name="Helplines" component={HelplinesScreen} />
        <Stack.Screen name="VerseDetail" component={VerseDetailScreen} />
        <Stack.Screen name="BirthDetails" component={BirthDetailsScreen} />
        <Stack.Screen name="RoutineItem" component={RoutineItemScreen} />
        <Stack.Screen name="Japa" component={JapaScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
        {/* These slide up as cards. A native modal would cover the toast. */}
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
          <Stack.Screen name="Location" component={LocationScreen} />
          <Stack.Screen name="Player" component={PlayerScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
        {DebugScreen && <Stack.Screen name="Debug" component={DebugScreen} />}
      </Stack.Navigator>
      <BackgroundSync />
    </>
  );
}
