import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Grid } from '../../../libs/components/Grid/Grid';
import {
  getUpcomingBrahmaMuhurat,
  isWithinSpan,
} from '../../../libs/core/calendar/dayProgress';
import { useCalendarNames } from '../../../libs/core/hooks/useCalendarNames';
import { useCurrentMinute } from '../../../libs/core/hooks/useClock';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import type { PanchangDetails, TimeSpan } from '../../../libs/panchang';
import { TimeCard, type TimeCardProps } from './TimeCard';

interface TimeCardsProps {
  day: PanchangDetails;
  onPress: () => void;
}

export function TimeCards({ day, onPress }: TimeCardsProps): ReactElement {
  const { t } = useTranslation();
  const { formatCompactTimeRange } = useFormatters();
  const { getNakshatraName } = useCalendarNames();
  const nowMs = useCurrentMinute();

  function getPeriodProps(
    span: TimeSpan,
  ): Pick<TimeCardProps, 'value' | 'isInProgress' | 'onPress'> {
    return {
      value: formatCompactTimeRange(span.start, span.end),
      isInProgress: isWithinSpan(span, nowMs),
      onPress,
    };
  }

  return (
    <Grid columnCount={2} gap={10}>
      <TimeCard
        icon="white-balance-sunny"
        tone="success"
        label={t('calendar.terms.abhijitMuhurat')}
        {...getPeriodProps(day.abhijit)}
      />
      <TimeCard
        icon="timer-sand"
        tone="danger"
        label={t('calendar.terms.rahukaal')}
        {...getPeriodProps(day.rahukaal)}
      />
      <TimeCard
        icon="star-four-points-outline"
        tone="info"
        label={t('calendar.terms.nakshatra')}
        value={getNakshatraName(day.nakshatra.index)}
        onPress={onPress}
      />
      <TimeCard
        icon="meditation"
        tone="success"
        label={t('calendar.terms.brahmaMuhurat')}
        {...getPeriodProps(getUpcomingBrahmaMuhurat(day, nowMs))}
      />
    </Grid>
  );
}
