import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Card } from '../../../libs/components/Card/Card';
import { StatRow } from '../../../libs/components/Card/StatRow';
import { Banner } from '../../../libs/components/Feedback/Banner';
import { listFestivalEvents } from '../../../libs/core/festivals/festivalEvents';
import {
  formatEventTiming,
  getEventLabel,
} from '../../../libs/core/festivals/festivalTexts';
import { useTextContext } from '../../../libs/core/festivals/useTextContext';
import type { FestivalDetails } from '../../../libs/panchang';
import { RADII, useTheme } from '../../../libs/styles';

export function FestivalTimes({
  details,
}: {
  details: FestivalDetails;
}): ReactElement {
  const context = useTextContext();
  const { t, city, formatPlace } = context;
  const { isLargeText } = useTheme();
  const stats = listFestivalEvents(details, city).map(event => ({
    label: getEventLabel(details.festivalId, event.kind, context),
    value: formatEventTiming(event, details.date, context),
  }));
  const hasParana = stats.some(
    ({ label }) => label === t('festivals.events.parana'),
  );
  const rows = isLargeText ? stats.map(stat => [stat]) : [stats];
  return (
    <>
      <Card style={styles.card}>
        {rows.map(row => (
          <StatRow key={row[0].label} stats={row} />
        ))}
        <AppText variant="caption" color="textSecondary" align="center">
          {[
            hasParana && t('festivals.paranaHint'),
            t('festivals.timesFor', { place: formatPlace(details.sunset) }),
          ]
            .filter(Boolean)
            .join('\n')}
        </AppText>
      </Card>
      {details.isMoonriseAbsent && (
        <Banner
          title={t('festivals.noMoonrise')}
          message={t('festivals.noMoonriseAdvice')}
        />
      )}
      {details.isPolarFallback && (
        <Banner
          title={t('festivals.polarTitle')}
          message={t('festivals.polarMessage')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 12,
    borderRadius: RADII.list,
  },
});
