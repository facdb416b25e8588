import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { ARTWORK_GRADIENTS, type GradientName } from '../../styles';
import type { ArtName } from './Art';

/** The picture of a deity, festival or track: a motif on a gradient. */
export interface Artwork {
  gradient: GradientName;
  motif: ArtName;
}

export function ArtworkBackground({
  gradient,
  ...viewProps
}: ViewProps & { gradient: GradientName }): ReactElement {
  return (
    <LinearGradient
      {...viewProps}
      colors={ARTWORK_GRADIENTS[gradient]}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
    />
  );
}
