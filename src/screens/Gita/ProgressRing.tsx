import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { Icon } from '../../../libs/components/Icon/Icon';
import { useTheme } from '../../../libs/styles';

const SIZE = 22;
const STROKE_WIDTH = 3;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

/** A decorative ring that is filled to `fraction`, and becomes a tick at 1. */
export function ProgressRing({ fraction }: { fraction: number }): ReactElement {
  const { colors } = useTheme();
  if (fraction >= 1) {
    return <Icon name="check-circle" size={SIZE} color="success" />;
  }
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING} stroke={colors.border} />
        <Circle
          {...RING}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { transform: [{ rotate: '-90deg' }] },
});
