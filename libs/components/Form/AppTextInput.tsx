import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { getTextStyle, useTheme } from '../../styles';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A frameless TextInput in the theme's font and colours. */
export function AppTextInput({
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colors, isDark, textScale } = useTheme();
  const { fontFamily, fontSize } = getTextStyle('body', '', textScale);
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accentFill}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      style={[
        styles.input,
        { fontFamily, fontSize, color: colors.textPrimary },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 11,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
