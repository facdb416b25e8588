import { type ReactElement, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '../../styles';

interface GlowProps {
  size: number;
  opacity: number;
  style?: StyleProp<ViewStyle>;
}

/** A soft disc of light. It is positioned absolutely, so a centring parent centres it behind its siblings. */
export function Glow({ size, opacity, style }: GlowProps): ReactElement {
  const { artworkAccent } = useTheme().colors;
  const gradientId = useId();
  return (
    <View style={[styles.glow, style]}>
      <Svg width={size} height={size}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={artworkAccent} stopOpacity={opacity} />
            <Stop
              offset={0.5}
              stopColor={artworkAccent}
              stopOpacity={opacity * 0.3}
            />
            <Stop offset={1} stopColor={artworkAccent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle
          cx={size / 2}
          cy={size / 2}
          r={size / 2}
          fill={`url(#${gradientId})`}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', pointerEvents: 'none' },
});
