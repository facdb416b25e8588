import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { useAppSelector } from '../../redux/hooks';
import { createTheme, ThemeContext } from '../../styles';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { themePreference, accentName, textScale } = useAppSelector(
    state => state.settings,
  );
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  const theme = useMemo(
    () => createTheme(scheme, accentName, textScale),
    [scheme, accentName, textScale],
  );
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
