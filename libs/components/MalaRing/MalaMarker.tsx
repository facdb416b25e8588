import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { DURATIONS_MS, useTheme } from '../../styles';
import { CENTER, RING_RADIUS, VIEW_WIDTH } from './malaGeometry';

interface MalaMarkerProps {
  /** Degrees clockwise from the tassel. */
  angle: number;
  size: number;
}

/** The bright bead that marks the current count. It is animated forwards only. */
export function MalaMarker({ angle, size }: MalaMarkerProps): ReactElement {
  const { onArtwork } = useTheme().colors;
  const displayedAngle = useSharedValue(angle);
  useEffect(() => {
    displayedAngle.set(
      angle < displayedAngle.get()
        ? angle
        : withTiming(angle, { duration: DURATIONS_MS.sheet }),
    );
  }, [angle, displayedAngle]);
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${displayedAngle.get()}deg` }],
  }));
  const bead = { cx: CENTER, cy: CENTER + RING_RADIUS, fill: onArtwork };
  return (
    <Animated.View style={[styles.marker, rotation]}>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_WIDTH}`}
      >
        <Circle {...bead} r={12} opacity={0.22} />
        <Circle {...bead} r={6} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', top: 0, left: 0 },
});
