import { Children, type ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import {
  type ColorName,
  getTextStyle,
  type TextVariant,
  useTheme,
} from '../../styles';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

/** Text in one of the theme's variants. The font follows the script of the string children. */
export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, textScale } = useTheme();
  const text = Children.toArray(children)
    .filter(child => typeof child === 'string')
    .join('');
  return (
    <Text
      {...textProps}
      style={[
        getTextStyle(variant, text, textScale),
        { color: colors[color], textAlign: align },
        style,
      ]}
    >
      {children}
    </Text>
  );
}
