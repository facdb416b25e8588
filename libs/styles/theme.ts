import type { ViewStyle } from 'react-native';

import {
  type AccentName,
  type Colors,
  type ColorScheme,
  createColors,
} from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  textScale: number;
  /** The background and edge of a raised surface: a shadow in light, a border in dark. */
  raisedSurface: ViewStyle;
}

export function createTheme(
  scheme: ColorScheme,
  accentName: AccentName,
  textScale: number,
): Theme {
  const isDark = scheme === 'dark';
  const colors = createColors(scheme, accentName);
  const boxShadow = isDark
    ? `0 0 0 1px ${colors.border}`
    : '0 3px 12px rgba(90, 50, 20, 0.07)';
  return {
    isDark,
    colors,
    textScale,
    raisedSurface: { backgroundColor: colors.surface, boxShadow },
  };
}
