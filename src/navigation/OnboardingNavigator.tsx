import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { City } from '../../libs/core/cities';
import type { Tradition } from '../../libs/redux/reducers/profileSlice';
import { LocationStep } from '../screens/Onboarding/LocationStep';
import { RashiStep } from '../screens/Onboarding/RashiStep';
import { TraditionStep } from '../screens/Onboarding/TraditionStep';
import { WelcomeStep } from '../screens/Onboarding/WelcomeStep';

/** Each step receives the answers to the steps before it. */
type OnboardingParams = {
  WelcomeStep: undefined;
  LocationStep: undefined;
  TraditionStep: { city: City };
  RashiStep: { city: City; tradition: Tradition };
};

export type OnboardingStepProps<Step extends keyof OnboardingParams> =
  NativeStackScreenProps<OnboardingParams, Step>;

const Stack = createNativeStackNavigator<OnboardingParams>();

export function OnboardingNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="WelcomeStep" component={WelcomeStep} />
      <Stack.Screen name="LocationStep" component={LocationStep} />
      <Stack.Screen name="TraditionStep" component={TraditionStep} />
      <Stack.Screen name="RashiStep" component={RashiStep} />
    </Stack.Navigator>
  );
}
