import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, useTheme } from '../../styles';
import { Glow } from '../Art/Glow';
import { Mandala } from '../Art/Mandala';
import { Horizon } from './Horizon';
import { SkyBackground } from './SkyBackground';
import { Stars } from './Stars';

/** The app's signature picture: the sun rising behind a temple. Its children lie on the sky. */
export function SunriseScene({
  sunSize,
  style,
  children,
  ...viewProps
}: ViewProps & { sunSize: number }): ReactElement {
  const { colors } = useTheme();
  const mandalaSize = sunSize * 2.1;
  return (
    <SkyBackground {...viewProps} sky="sunrise" style={[styles.scene, style]}>
      <Stars count={16} coverage={0.25} />
      <Mandala
        size={mandalaSize}
        color="sun"
        opacity={0.5}
        style={[styles.mandala, { bottom: sunSize * 0.36 - mandalaSize / 2 }]}
      >
        <Glow size={sunSize * 2.8} opacity={0.9} />
        <View
          style={[
            styles.sun,
            { width: sunSize, height: sunSize, backgroundColor: colors.sun },
          ]}
        />
      </Mandala>
      <Horizon sky="sunrise" templeWidth={sunSize * 0.72} />
      {children}
    </SkyBackground>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden' },
  mandala: { position: 'absolute', alignSelf: 'center' },
  sun: { borderRadius: RADII.pill },
});
