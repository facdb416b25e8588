import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { Glow } from '../../../libs/components/Art/Glow';
import { Mandala } from '../../../libs/components/Art/Mandala';
import { Icon } from '../../../libs/components/Icon/Icon';
import {
  getZodiacIcon,
  ZODIAC_SIGNS,
} from '../../../libs/components/Icon/zodiacIcons';
import { useTheme } from '../../../libs/styles';

const SIZE = 196;
const CENTER = SIZE / 2;
const OUTER_RADIUS = 96;
const INNER_RADIUS = 62;
const ICON_SIZE = 18;

/** Step 0 is at the left, and each step is one sign counter-clockwise. */
function getPoint(step: number, radius: number): { x: number; y: number } {
  const angle = (step * Math.PI) / 6;
  return {
    x: CENTER - radius * Math.cos(angle),
    y: CENTER + radius * Math.sin(angle),
  };
}

function formatPoint(step: number, radius: number): string {
  const { x, y } = getPoint(step, radius);
  return `${x} ${y}`;
}

const SELECTED_SECTOR =
  `M${formatPoint(-0.5, OUTER_RADIUS)}A${OUTER_RADIUS} ${OUTER_RADIUS} 0 0 0 ${formatPoint(0.5, OUTER_RADIUS)}` +
  `L${formatPoint(0.5, INNER_RADIUS)}A${INNER_RADIUS} ${INNER_RADIUS} 0 0 1 ${formatPoint(-0.5, INNER_RADIUS)}Z`;

/** A decorative zodiac, turned so that `sign` is at the left. */
export function ZodiacWheel({ sign }: { sign: number }): ReactElement {
  const { artworkAccent } = useTheme().colors;
  const line = { stroke: artworkAccent, strokeOpacity: 0.5, fill: 'none' };
  return (
    <View aria-hidden style={styles.wheel}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle cx={CENTER} cy={CENTER} r={OUTER_RADIUS} {...line} />
        <Circle cx={CENTER} cy={CENTER} r={INNER_RADIUS} {...line} />
        {ZODIAC_SIGNS.map(step => {
          const inner = getPoint(step + 0.5, INNER_RADIUS);
          const outer = getPoint(step + 0.5, OUTER_RADIUS);
          return (
            <Line
              key={step}
              x1={inner.x}
              y1={inner.y}
              x2={outer.x}
              y2={outer.y}
              {...line}
            />
          );
        })}
        <Path d={SELECTED_SECTOR} fill={artworkAccent} />
      </Svg>
      {ZODIAC_SIGNS.map(wheelSign => {
        const { x, y } = getPoint(
          wheelSign - sign,
          (OUTER_RADIUS + INNER_RADIUS) / 2,
        );
        return (
          <View
            key={wheelSign}
            style={[
              styles.icon,
              { left: x - ICON_SIZE / 2, top: y - ICON_SIZE / 2 },
            ]}
          >
            <Icon
              name={getZodiacIcon(wheelSign)}
              size={ICON_SIZE}
              color={wheelSign === sign ? 'onArtworkAccent' : 'artworkAccent'}
            />
          </View>
        );
      })}
      <Mandala size={INNER_RADIUS * 2 - 6}>
        <Glow size={96} opacity={0.28} />
        <Icon name={getZodiacIcon(sign)} size={42} color="artworkAccent" />
      </Mandala>
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  icon: { position: 'absolute' },
});
