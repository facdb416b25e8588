import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon, Rect } from 'react-native-svg';

import type { ChartCell } from '../../../libs/core/kundli/chartLayout';
import { useTheme } from '../../../libs/styles';

/** The outer frame, and room for its line. */
const FRAME_OFFSET = 1.4;
const MARGIN = 2;
const VIEW_SIZE = 100 + 2 * MARGIN;

/** The lines of a chart, over its square parent. The first of `cells` is the ascendant's. */
export function ChartGrid({
  cells,
  hasAscendant = true,
}: {
  cells: ChartCell[];
  hasAscendant?: boolean;
}): ReactElement {
  const { artworkAccent } = useTheme().colors;
  return (
    <View style={styles.grid}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-MARGIN} ${-MARGIN} ${VIEW_SIZE} ${VIEW_SIZE}`}
      >
        <Rect
          x={-FRAME_OFFSET}
          y={-FRAME_OFFSET}
          width={100 + 2 * FRAME_OFFSET}
          height={100 + 2 * FRAME_OFFSET}
          rx={2}
          fill="none"
          stroke={artworkAccent}
          strokeOpacity={0.35}
          strokeWidth={0.3}
        />
        {cells.map(({ outline }, index) => (
          <Polygon
            key={index}
            points={outline.join(' ')}
            fill={artworkAccent}
            fillOpacity={hasAscendant && index === 0 ? 0.16 : 0}
            stroke={artworkAccent}
            strokeOpacity={0.7}
            strokeWidth={0.3}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const OUTSET = `${-MARGIN}%` as const;

const styles = StyleSheet.create({
  grid: {
    position: 'absolute',
    top: OUTSET,
    right: OUTSET,
    bottom: OUTSET,
    left: OUTSET,
    pointerEvents: 'none',
  },
});
