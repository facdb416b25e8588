import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { createTheme, type Theme } from './theme';

export const ThemeContext = createContext<Theme>(
  createTheme('light', 'saffron', 1),
);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. `factory` runs once per theme. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(factory: (theme: Theme) => Styles): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const styles =
      stylesByTheme.get(theme) ?? StyleSheet.create(factory(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
