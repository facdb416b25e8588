import { memo, type ReactElement, useId } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';

import { MOON_COLORS, useTheme } from '../../styles';

const MIN_SIZE_WITH_CRATERS = 30;

/** Returns the outline of the lit part of a disc of radius 50, lit from the right while waxing. */
function getLitPath(elongation: number): string {
  const isWaxing = elongation < 180;
  const cosine = Math.cos((elongation * Math.PI) / 180);
  const isCrescent = cosine > 0;
  const limbSweep = isWaxing ? 1 : 0;
  const terminatorSweep = isWaxing === isCrescent ? 0 : 1;
  return `M50 0A50 50 0 0 ${limbSweep} 50 100A${Math.abs(cosine) * 50} 50 0 0 ${terminatorSweep} 50 0Z`;
}

interface MoonProps {
  /** The Moon's angle east of the Sun in degrees: 0 is new, 180 is full. */
  elongation: number;
  size: number;
  /** South of the equator the Moon appears rotated by half a turn. */
  isSouthernHemisphere?: boolean;
  isOnSurface?: boolean;
}

export const Moon = memo(function Moon({
  elongation,
  size,
  isSouthernHemisphere = false,
  isOnSurface = false,
}: MoonProps): ReactElement {
  const { colors } = useTheme();
  const clipId = useId();
  const hasCraters = size >= MIN_SIZE_WITH_CRATERS;
  const litPath = getLitPath(elongation);
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      {hasCraters && (
        <Defs>
          <ClipPath id={clipId}>
            <Path d={litPath} />
          </ClipPath>
        </Defs>
      )}
      <G transform={isSouthernHemisphere ? 'rotate(180 50 50)' : undefined}>
        <Circle
          cx={50}
          cy={50}
          r={50}
          fill={isOnSurface ? colors.border : colors.artworkSurface}
        />
        <Path
          d={litPath}
          fill={isOnSurface ? MOON_COLORS.litOnSurface : MOON_COLORS.lit}
        />
        {hasCraters && (
          <G
            clipPath={`url(#${clipId})`}
            fill={MOON_COLORS.crater}
            opacity={0.7}
          >
            <Circle cx={54} cy={27} r={15} />
            <Circle cx={71} cy={43} r={11} />
            <Circle cx={30} cy={60} r={13} />
            <Circle cx={60} cy={76} r={6} />
          </G>
        )}
      </G>
    </Svg>
  );
});
