import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import {
  createThemedStyles,
  DURATIONS_MS,
  getHitSlop,
  RADII,
} from '../../styles';

const HEIGHT = 28;
const THUMB_TRAVEL = 20;

interface ToggleProps {
  /** The name that a screen reader announces. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: DURATIONS_MS.toggle,
        }),
      },
    ],
  }));
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      hitSlop={getHitSlop(HEIGHT)}
      onPress={() => onChange(!isOn)}
      style={[styles.track, isOn && styles.trackOn]}
    >
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: HEIGHT + THUMB_TRAVEL,
    height: HEIGHT,
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.borderStrong,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: HEIGHT - 6,
    height: HEIGHT - 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
