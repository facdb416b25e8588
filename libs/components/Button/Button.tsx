import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { type ColorName, getHitSlop, RADII, useTheme } from '../../styles';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';

const VARIANTS = {
  primary: { fill: 'accentFill', content: 'onAccentFill' },
  tonal: { fill: 'accentContainer', content: 'accent' },
  text: { fill: null, content: 'accent' },
  danger: { fill: 'danger', content: 'onDanger' },
  artwork: { fill: 'artworkAccent', content: 'onArtworkAccent' },
  artworkText: { fill: null, content: 'onArtwork' },
} as const satisfies Record<
  string,
  { fill: ColorName | null; content: ColorName }
>;

const SMALL_HEIGHT = 44;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isSmall?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isSmall = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANTS[variant];
  const contentColor = isDisabled ? 'textSecondary' : content;
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      hitSlop={isSmall ? getHitSlop(SMALL_HEIGHT) : 0}
      style={[
        styles.button,
        isSmall && styles.small,
        fill
          ? { backgroundColor: colors[isDisabled ? 'surfaceMuted' : fill] }
          : styles.unfilled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[contentColor]} />}
      {icon && !isLoading && (
        <Icon name={icon} size={isSmall ? 18 : 20} color={contentColor} />
      )}
      <AppText
        variant={isSmall ? 'value' : 'button'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: RADII.pill,
  },
  small: { minHeight: SMALL_HEIGHT, paddingHorizontal: 16, gap: 6 },
  unfilled: { paddingHorizontal: 4 },
  label: { flexShrink: 1 },
});
