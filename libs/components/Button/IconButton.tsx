import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, getHitSlop, RADII, useTheme } from '../../styles';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';

const ICON_COLORS = {
  raised: 'textPrimary',
  plain: 'textSecondary',
  tonal: 'accent',
  primary: 'onAccentFill',
  artwork: 'onArtwork',
} as const satisfies Record<string, ColorName>;

type IconButtonVariant = keyof typeof ICON_COLORS;

export interface IconButtonProps {
  icon: IconName;
  /** The name that a screen reader announces. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color = ICON_COLORS[variant],
  size = 40,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors, raisedSurface } = useTheme();
  const backgrounds: Record<IconButtonVariant, ViewStyle | null> = {
    raised: raisedSurface,
    plain: null,
    tonal: { backgroundColor: colors.accentContainer },
    primary: { backgroundColor: colors.accentFill },
    artwork: { backgroundColor: colors.artworkSurface },
  };
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={label}
      hitSlop={getHitSlop(size)}
      style={[
        styles.button,
        { width: size, height: size },
        backgrounds[variant],
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  disabled: { opacity: 0.4 },
});
