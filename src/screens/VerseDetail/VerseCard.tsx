import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Mandala } from '../../../libs/components/Art/Mandala';
import { Ornament } from '../../../libs/components/Art/Ornament';
import { Card } from '../../../libs/components/Card/Card';
import { listPadaLines } from '../../../libs/core/gita/padas';
import { isSpeakerLine, type Verse } from '../../../libs/core/gita/verses';
import { RADII } from '../../../libs/styles';

const MANDALA_SIZE = 170;

/** The Sanskrit and its transliteration, one pada on each line. */
export function VerseCard({ verse }: { verse: Verse }): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.corners}>
        {[styles.leftMandala, styles.rightMandala].map((style, index) => (
          <Mandala
            key={index}
            size={MANDALA_SIZE}
            color="accent"
            opacity={0.2}
            style={[styles.mandala, style]}
          />
        ))}
      </View>
      <View accessible accessibilityLanguage="hi">
        {listPadaLines(verse.sanskrit).map((line, index) => (
          <AppText
            key={index}
            variant={isSpeakerLine(line) ? 'verseSmall' : 'verse'}
            color={isSpeakerLine(line) ? 'accent' : 'textPrimary'}
            align="center"
          >
            {line}
          </AppText>
        ))}
      </View>
      <Ornament />
      <AppText variant="transliteration" color="textSecondary" align="center">
        {listPadaLines(verse.transliteration).join('\n')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 8, paddingVertical: 18, gap: 6 },
  corners: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  mandala: { position: 'absolute', top: -MANDALA_SIZE / 2 },
  leftMandala: { left: -MANDALA_SIZE / 2 },
  rightMandala: { right: -MANDALA_SIZE / 2 },
});
