import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { ArtworkTile } from '../../../libs/components/Art/ArtworkTile';
import { Card } from '../../../libs/components/Card/Card';
import { Icon } from '../../../libs/components/Icon/Icon';
import { listEntryRows } from '../../../libs/core/festivals/dayFestivals';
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
import { useTheme } from '../../../libs/styles';
import { OngoingFestivals } from './OngoingFestivals';
import { useOpenFestival } from './useOpenFestival';
import { useUpcomingFestival } from './useUpcomingFestival';

export function NextFestivalCard(): ReactElement {
  const context = useTextContext();
  const { t, city, formatDate } = context;
  const { isLargeText } = useTheme();
  const festival = useUpcomingFestival();
  const openFestival = useOpenFestival();
  const today = useToday();
  const otherRowsOfToday = useMemo(
    () =>
      listEntryRows(today, context).filter(
        ({ occurrence }) => occurrence.festivalId !== festival.festivalId,
      ),
    [today, context, festival],
  );
  const dayCount = countDaysBetween(today, festival.date);
  const isToday = dayCount === 0;
  const caption = t(
    isToday ? 'festivals.todaysFestival' : 'festivals.nextFestival',
  );
  const subtitle = isToday
    ? describeWindow(computeFestivalDetails(festival, city), context)
    : formatDate(festival.date, 'weekdayDayMonth');
  return (
    <>
      <OngoingFestivals additionalRows={otherRowsOfToday} />
      <Card
        aria-label={`${caption}: ${festival.name}, ${subtitle}, ${describeCountdown(dayCount, context)}`}
        onPress={() => openFestival(festival)}
        style={styles.card}
      >
        {!isLargeText && <ArtworkTile artwork={festival.artwork} size={60} />}
        <View style={styles.text}>
          <AppText variant="caption" color="accent">
            {caption}
          </AppText>
          <AppText variant="title">{festival.name}</AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        {isToday ? (
          <Icon name="chevron-right" size={20} color="textSecondary" />
        ) : (
          <View style={styles.countdown}>
            <AppText variant="display" color="accent">
              {dayCount}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t(dayCount === 1 ? 'festivals.dayLeft' : 'festivals.daysLeft')}
            </AppText>
          </View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 11,
    paddingLeft: 12,
  },
  text: { flex: 1 },
  countdown: { alignItems: 'center' },
});
