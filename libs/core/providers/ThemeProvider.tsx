import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { StatusBar, useColorScheme, useWindowDimensions } from 'react-native';

import { useAppSelector } from '../../redux/hooks';
import { createTheme, ThemeContext } from '../../styles';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { themePreference, accentName, textScale } = useAppSelector(
    state => state.settings,
  );
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  const { fontScale } = useWindowDimensions();
  const theme = useMemo(
    () => createTheme(scheme, accentName, textScale, fontScale),
    [scheme, accentName, textScale, fontScale],
  );
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
