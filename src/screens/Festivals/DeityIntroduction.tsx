import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { ArtworkTile } from '../../../libs/components/Art/ArtworkTile';
import {
  type Deity,
  getDeityArtwork,
} from '../../../libs/core/deities/deities';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { getLocalizedField } from '../../../libs/localization';

/** A deity's emblem, name and description for adults. */
export function DeityIntroduction({ deity }: { deity: Deity }): ReactElement {
  const language = useLanguage();
  return (
    <View style={styles.introduction}>
      <View style={styles.heading}>
        <ArtworkTile artwork={getDeityArtwork(deity.id)} isRound />
        <AppText role="heading" variant="headline">
          {getLocalizedField(deity, 'name', language)}
        </AppText>
      </View>
      <AppText>{getLocalizedField(deity, 'description', language)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
