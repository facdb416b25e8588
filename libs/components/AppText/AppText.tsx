import { Children, type ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import {
  type ColorName,
  getTextStyle,
  MAX_TEXT_SCALES,
  type TextVariant,
  useTheme,
} from '../../styles';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

/**
 * Text in one of the theme's variants. The font follows the script of the string children.
 * `maxFontSizeMultiplier` limits the app's and the system's text scale together.
 */
export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  maxFontSizeMultiplier: maxScale = MAX_TEXT_SCALES[variant],
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, textScale } = useTheme();
  const text = Children.toArray(children)
    .filter(child => typeof child === 'string')
    .join('');
  const appScale = Math.min(textScale, maxScale ?? textScale);
  return (
    <Text
      {...textProps}
      maxFontSizeMultiplier={maxScale && maxScale / appScale}
      style={[
        getTextStyle(variant, text, appScale),
        { color: colors[color], textAlign: align },
        style,
      ]}
    >
      {children}
    </Text>
  );
}
