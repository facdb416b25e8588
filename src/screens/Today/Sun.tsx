import { type ReactElement, useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { View } from 'react-native';

import { Glow } from '../../../libs/components/Art/Glow';
import { createThemedStyles, DURATIONS_MS, RADII } from '../../../libs/styles';
import { getArcPoint } from './arcGeometry';

const SUN_SIZE = 23;

interface SunProps {
  /** The elapsed part of daylight, from 0 to 1. */
  fraction: number;
  areaWidth: number;
}

/** Travels along the arc from sunrise to its position when it mounts. */
export function Sun({ fraction, areaWidth }: SunProps): ReactElement {
  const styles = useStyles();
  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    animatedFraction.set(
      withTiming(fraction, {
        duration: DURATIONS_MS.sunTravel,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [animatedFraction, fraction]);
  const position = useAnimatedStyle(() => {
    const { x, y } = getArcPoint(animatedFraction.get(), areaWidth);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View style={[styles.anchor, position]}>
      <Glow size={140} opacity={0.75} />
      <View style={styles.disc} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  anchor: {
    position: 'absolute',
    top: -SUN_SIZE / 2,
    left: -SUN_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: SUN_SIZE,
    height: SUN_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.sun,
    boxShadow: `0 0 0 5px ${colors.sun}55`,
  },
}));
