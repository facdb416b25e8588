import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Art } from '../../../libs/components/Art/Art';
import { ArtworkBackground } from '../../../libs/components/Art/ArtworkBackground';
import { Mandala } from '../../../libs/components/Art/Mandala';
import {
  type Deity,
  getDeityArtwork,
} from '../../../libs/core/deities/deities';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { getLocalizedField } from '../../../libs/localization';
import { RADII } from '../../../libs/styles';

export function DeityPicture({ deity }: { deity: Deity }): ReactElement {
  const { gradient, motif } = getDeityArtwork(deity.id);
  return (
    <ArtworkBackground
      accessible
      role="img"
      aria-label={getLocalizedField(deity, 'name', useLanguage())}
      gradient={gradient}
      style={styles.picture}
    >
      <Mandala size={224}>
        <Art name={motif} size={96} />
      </Mandala>
    </ArtworkBackground>
  );
}

const styles = StyleSheet.create({
  picture: {
    height: 132,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    overflow: 'hidden',
  },
});
