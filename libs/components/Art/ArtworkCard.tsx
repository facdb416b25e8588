import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../styles';
import { Art } from './Art';
import { type Artwork, ArtworkBackground } from './ArtworkBackground';
import { Glow } from './Glow';
import { Mandala } from './Mandala';

interface ArtworkCardProps {
  artwork: Artwork;
  minHeight?: number;
}

/** A featured card: its children on the left, and the motif in a mandala on the right. */
export function ArtworkCard({
  artwork,
  minHeight = 148,
  children,
}: PropsWithChildren<ArtworkCardProps>): ReactElement {
  return (
    <ArtworkBackground
      gradient={artwork.gradient}
      style={[styles.card, { minHeight }]}
    >
      <View style={styles.picture}>
        <Mandala size={200}>
          <Glow size={140} opacity={0.28} />
          <Art name={artwork.motif} size={84} />
        </Mandala>
      </View>
      <View style={styles.content}>{children}</View>
    </ArtworkBackground>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'center',
    borderRadius: RADII.hero,
    overflow: 'hidden',
  },
  picture: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: -36,
    justifyContent: 'center',
  },
  content: { alignItems: 'flex-start', padding: 20, paddingRight: 112 },
});
