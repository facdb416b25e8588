import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { ArtworkBackground } from '../../../libs/components/Art/ArtworkBackground';
import { Stars } from '../../../libs/components/Sky/Stars';
import { useCalendarNames } from '../../../libs/core/hooks/useCalendarNames';
import { useProfile } from '../../../libs/core/hooks/useProfile';
import { RADII, useTheme } from '../../../libs/styles';
import { ZodiacWheel } from './ZodiacWheel';

const HERO_HEIGHT = 172;

export function SignHero({ sign }: { sign: number }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { zodiacSign } = useProfile();
  const { getSignName, getWesternSignName } = useCalendarNames();
  return (
    <ArtworkBackground gradient="night" style={styles.hero}>
      <Stars count={18} coverage={0.45} />
      <View style={styles.text}>
        <AppText role="heading" variant="display" color="onArtwork">
          {getSignName(sign)}
        </AppText>
        <AppText variant="bodySmall" color="onArtworkSecondary">
          {t(
            sign === zodiacSign ? 'horoscope.ownSign' : 'horoscope.otherSign',
            { name: getWesternSignName(sign) },
          )}
        </AppText>
      </View>
      {!isLargeText && (
        <View style={styles.wheel}>
          <ZodiacWheel sign={sign} />
        </View>
      )}
    </ArtworkBackground>
  );
}

// On a narrow screen the text pushes the wheel further out of the card.
const styles = StyleSheet.create({
  hero: {
    minHeight: HERO_HEIGHT,
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
    overflow: 'hidden',
  },
  text: {
    alignSelf: 'flex-end',
    maxWidth: '100%',
    paddingLeft: 20,
    paddingRight: 12,
    paddingVertical: 16,
  },
  wheel: { height: HERO_HEIGHT, justifyContent: 'center', marginRight: -24 },
});
