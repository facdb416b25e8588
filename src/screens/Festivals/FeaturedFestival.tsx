import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { ArtworkCard } from '../../../libs/components/Art/ArtworkCard';
import { Touchable } from '../../../libs/components/Touchable/Touchable';
import {
  describeCountdown,
  describeWindow,
} from '../../../libs/core/festivals/festivalTexts';
import { useTextContext } from '../../../libs/core/festivals/useTextContext';
import { useToday } from '../../../libs/core/hooks/useClock';
import {
  computeFestivalDetails,
  countDaysBetween,
} from '../../../libs/panchang';
import { useOpenFestival } from './useOpenFestival';
import { useUpcomingFestival } from './useUpcomingFestival';

export function FeaturedFestival(): ReactElement {
  const context = useTextContext();
  const festival = useUpcomingFestival();
  const openFestival = useOpenFestival();
  const countdown = describeCountdown(
    countDaysBetween(useToday(), festival.date),
    context,
  );
  const date = context.formatDate(festival.date, 'weekdayDayMonth');
  const window = describeWindow(
    computeFestivalDetails(festival, context.city),
    context,
  );
  return (
    <Touchable
      aria-label={`${countdown}: ${festival.name}, ${date}, ${window}`}
      onPress={() => openFestival(festival)}
    >
      <ArtworkCard artwork={festival.artwork}>
        <AppText variant="label" color="artworkAccent">
          {countdown}
        </AppText>
        <AppText variant="headline" color="onArtwork" style={styles.name}>
          {festival.name}
        </AppText>
        <AppText variant="label" color="onArtwork">
          {date}
        </AppText>
        <AppText variant="bodySmall" color="onArtworkSecondary">
          {window}
        </AppText>
      </ArtworkCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({ name: { marginTop: 4, marginBottom: 12 } });
