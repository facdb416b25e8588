import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Art } from '../../../libs/components/Art/Art';
import { ArtworkBackground } from '../../../libs/components/Art/ArtworkBackground';
import { Glow } from '../../../libs/components/Art/Glow';
import { Mandala } from '../../../libs/components/Art/Mandala';
import { getFestival } from '../../../libs/core/festivals/catalog';
import { describeNavratriDays } from '../../../libs/core/festivals/dayFestivals';
import { getOccurrenceName } from '../../../libs/core/festivals/festivalNames';
import { describeCountdown } from '../../../libs/core/festivals/festivalTexts';
import { listNavratriDaysOn } from '../../../libs/core/festivals/ongoingFestivals';
import { useTextContext } from '../../../libs/core/festivals/useTextContext';
import { useToday } from '../../../libs/core/hooks/useClock';
import { countDaysBetween, type FestivalDetails } from '../../../libs/panchang';
import { useTheme } from '../../../libs/styles';

export function FestivalHero({
  details,
}: {
  details: FestivalDetails;
}): ReactElement {
  const context = useTextContext();
  const { top } = useSafeAreaInsets();
  const { isLargeText } = useTheme();
  const today = useToday();
  const { gradient, motif } = getFestival(details.festivalId).artwork;
  const isThisYear = details.date.slice(0, 4) === today.slice(0, 4);
  const date = context.formatDate(
    details.date,
    isThisYear ? 'weekdayDayMonth' : 'weekdayDayMonthYear',
  );
  const navratriDays = listNavratriDaysOn(details, today);
  const subtitleParts =
    navratriDays.length > 0
      ? [context.t('common.today'), describeNavratriDays(navratriDays, context)]
      : [
          date,
          describeCountdown(countDaysBetween(today, details.date), context),
        ];
  return (
    <ArtworkBackground
      gradient={gradient}
      style={[styles.hero, { paddingTop: top }]}
    >
      <Mandala size={280} opacity={0.2} style={styles.mandala}>
        <Glow size={190} opacity={0.3} />
        <Art name={motif} size={116} />
      </Mandala>
      <AppText
        role="heading"
        variant="display"
        color="onArtwork"
        align="center"
      >
        {getOccurrenceName(details, context.language)}
      </AppText>
      <AppText color="onArtworkSecondary" align="center">
        {subtitleParts.join(isLargeText ? '\n' : ' · ')}
      </AppText>
    </ArtworkBackground>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    paddingHorizontal: 20,
    paddingBottom: 52,
    overflow: 'hidden',
  },
  mandala: { marginTop: -44, marginBottom: -60 },
});
