import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorName } from '../../styles';
import { Art } from './Art';

interface MandalaProps {
  size: number;
  color?: ColorName;
  opacity?: number;
  style?: StyleProp<ViewStyle>;
}

/** The mandala pattern, with its children at the centre. */
export function Mandala({
  size,
  color,
  opacity = 0.28,
  style,
  children,
}: PropsWithChildren<MandalaProps>): ReactElement {
  return (
    <View style={[styles.mandala, { width: size, height: size }, style]}>
      <View style={[styles.pattern, { opacity }]}>
        <Art name="pattern-mandala" size={size} color={color} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  mandala: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pattern: StyleSheet.absoluteFill,
});
