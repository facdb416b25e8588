import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../styles';

// Steps of the R2 low-discrepancy sequence, which scatters points evenly without a random generator.
const X_STEP = 0.754878;
const Y_STEP = 0.56984;

interface StarsProps {
  count?: number;
  /** The fraction of the parent's height, from the top, that has stars. */
  coverage?: number;
}

/** Stars over the parent view. */
export const Stars = memo(function Stars({
  count = 28,
  coverage = 0.7,
}: StarsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" style={styles.stars}>
      {Array.from({ length: count }, (_, index) => (
        <Circle
          key={index}
          cx={`${((index * index * X_STEP + 0.07) % 1) * 100}%`}
          cy={`${((index * Y_STEP + 0.05) % 1) * coverage * 100}%`}
          r={index % 4 === 0 ? 1.1 : 0.7}
          fill={colors.onArtwork}
          opacity={0.35 + (index % 3) * 0.25}
        />
      ))}
    </Svg>
  );
});

const styles = StyleSheet.create({
  stars: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
