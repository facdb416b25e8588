import {
  memo,
  type PropsWithChildren,
  type ReactElement,
  useMemo,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../styles';
import { Glow } from '../Art/Glow';
import { Mandala } from '../Art/Mandala';
import {
  CENTER,
  createBeadPaths,
  getBeadAngle,
  RING_RADIUS,
  VIEW_HEIGHT,
  VIEW_WIDTH,
} from './malaGeometry';
import { MalaMarker } from './MalaMarker';

/** The height of a MalaRing, tassel included, divided by its `size`. */
export const MALA_HEIGHT_RATIO = VIEW_HEIGHT / VIEW_WIDTH;

const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const TASSEL_PATH =
  'M150 294v11M150 305l-7 19M150 305l-3.5 20M150 305v21M150 305l3.5 20M150 305l7 19';
const REMAINING_OPACITY = 0.3;

interface MalaRingProps {
  /** 1 draws a plain progress ring. */
  beadCount: number;
  completedCount: number;
  /** The fraction of the bead in progress. Above 0, the marker is on that bead. */
  progress?: number;
  /** The ring's width. */
  size: number;
  /** States the count for screen readers, which do not reach `children`. */
  label: string;
}

const Beads = memo(function Beads({
  beadCount,
  completedCount,
}: Pick<MalaRingProps, 'beadCount' | 'completedCount'>): ReactElement {
  const { artworkAccent, onArtwork } = useTheme().colors;
  const paths = useMemo(() => createBeadPaths(beadCount), [beadCount]);
  return (
    <G>
      <Path
        d={paths.slice(completedCount).join('')}
        fill={onArtwork}
        opacity={REMAINING_OPACITY}
      />
      <Path d={paths.slice(0, completedCount).join('')} fill={artworkAccent} />
    </G>
  );
});

function ProgressRing({ fraction }: { fraction: number }): ReactElement {
  const { artworkAccent, onArtwork } = useTheme().colors;
  const ring = { cx: CENTER, cy: CENTER, r: RING_RADIUS, strokeWidth: 3 };
  return (
    <G fill="none" transform={`rotate(90 ${CENTER} ${CENTER})`}>
      <Circle {...ring} stroke={onArtwork} opacity={REMAINING_OPACITY} />
      <Circle
        {...ring}
        stroke={artworkAccent}
        strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
      />
    </G>
  );
}

/** Prayer beads for an artwork background, counted clockwise from the tassel, around `children`. */
export function MalaRing({
  beadCount,
  completedCount,
  progress = 0,
  size,
  label,
  children,
}: PropsWithChildren<MalaRingProps>): ReactElement {
  const { artworkAccent } = useTheme().colors;
  const count = Math.min(completedCount + progress, beadCount);
  const hasBeads = beadCount > 1;
  const angle = hasBeads
    ? getBeadAngle(Math.ceil(count), beadCount)
    : count * 360;
  return (
    <View accessible role="img" aria-label={label} style={styles.ring}>
      <View style={[styles.center, { width: size, height: size }]}>
        <Mandala size={size * 0.84} opacity={0.2}>
          <Glow size={size * 0.84} opacity={0.3} />
          {children}
        </Mandala>
      </View>
      <Svg
        width={size}
        height={size * MALA_HEIGHT_RATIO}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        {hasBeads ? (
          <Beads beadCount={beadCount} completedCount={completedCount} />
        ) : (
          <ProgressRing fraction={count} />
        )}
        <Path
          d={TASSEL_PATH}
          stroke={artworkAccent}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
        <G fill={artworkAccent}>
          <Circle cx={CENTER} cy={CENTER + RING_RADIUS} r={7} />
          <Circle cx={CENTER} cy={303} r={3} />
        </G>
      </Svg>
      <MalaMarker angle={angle} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', overflow: 'hidden', pointerEvents: 'none' },
  center: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
