import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { useUncaughtErrorReporting } from '../../libs/core/diagnostics/useUncaughtErrorReporting';
import { useOnResume } from '../../libs/core/hooks/useOnResume';
import { useAppDispatch, useAppSelector } from '../../libs/redux/hooks';
import { sendPendingPurge } from '../../libs/redux/thunks/privacyThunks';
import { useTheme } from '../../libs/styles';
import { MainNavigator } from './MainNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';

export function RootNavigation(): ReactElement {
  const { colors, isDark } = useTheme();
  const dispatch = useAppDispatch();
  const hasProfile = useAppSelector(state => state.profile.profile !== null);
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
    };
  }, [colors, isDark]);

  useUncaughtErrorReporting();
  useOnResume(() => dispatch(sendPendingPurge()));

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      {hasProfile ? <MainNavigator /> : <OnboardingNavigator />}
    </NavigationContainer>
  );
}
