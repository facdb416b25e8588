import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { SKY_PALETTES, SKY_STOP_LOCATIONS, type SkyName } from '../../styles';
import { Stars } from './Stars';

/** A sky's vertical gradient, with stars at night. */
export function SkyBackground({
  sky,
  children,
  ...viewProps
}: ViewProps & { sky: SkyName }): ReactElement {
  return (
    <LinearGradient
      {...viewProps}
      colors={SKY_PALETTES[sky].stops}
      locations={SKY_STOP_LOCATIONS}
    >
      {sky === 'night' && <Stars />}
      {children}
    </LinearGradient>
  );
}
