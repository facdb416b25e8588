import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII } from '../../styles';
import { Art } from './Art';
import { type Artwork, ArtworkBackground } from './ArtworkBackground';

interface ArtworkTileProps {
  artwork: Artwork;
  size?: number;
  isRound?: boolean;
}

export function ArtworkTile({
  artwork,
  size = 52,
  isRound = false,
}: ArtworkTileProps): ReactElement {
  return (
    <ArtworkBackground
      gradient={artwork.gradient}
      style={[
        styles.tile,
        { width: size, height: size },
        isRound && styles.round,
      ]}
    >
      <Art name={artwork.motif} size={Math.round(size * 0.74)} />
    </ArtworkBackground>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
  round: { borderRadius: RADII.pill },
});
