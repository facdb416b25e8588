import type { ViewStyle } from 'react-native';

import {
  type AccentName,
  type Colors,
  type ColorScheme,
  createColors,
} from './colors';

const LARGE_TEXT_SCALE = 1.35;

export interface Theme {
  isDark: boolean;
  colors: Colors;
  textScale: number;
  /** Whether the app's and the system's text sizes together call for stacked layouts. */
  isLargeText: boolean;
  /** The background and edge of a raised surface: a shadow in light, a border in dark. */
  raisedSurface: ViewStyle;
}

export function createTheme(
  scheme: ColorScheme,
  accentName: AccentName,
  textScale: number,
  systemFontScale = 1,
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
    isLargeText: textScale * systemFontScale > LARGE_TEXT_SCALE,
    raisedSurface: { backgroundColor: colors.surface, boxShadow },
  };
}
