import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../libs/components/Card/Card';
import { StatRow } from '../../../libs/components/Card/StatRow';
import { SectionHeader } from '../../../libs/components/List/SectionHeader';
import { useCalendarNames } from '../../../libs/core/hooks/useCalendarNames';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import { usePanchangDetails } from '../../../libs/core/hooks/usePanchangDetails';
import { DayFestivals } from '../Festivals/DayFestivals';
import { PolarBanner } from '../PanchangDay/PolarBanner';

export function SelectedDaySummary({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { getTithiName } = useCalendarNames();
  const day = usePanchangDetails(date);
  return (
    <>
      <SectionHeader title={formatDate(date, 'weekdayDayMonth')} />
      <DayFestivals date={date} />
      <Card>
        <StatRow
          hasDividers={false}
          stats={[
            {
              label: t('calendar.terms.tithi'),
              value: getTithiName(day.tithi.index),
            },
            {
              label: t('calendar.terms.sunrise'),
              value: formatTime(day.sunrise),
            },
            {
              label: t('calendar.terms.rahukaal'),
              value: formatTime(day.rahukaal.start),
            },
            {
              label: t('calendar.terms.sunset'),
              value: formatTime(day.sunset),
            },
          ]}
        />
      </Card>
      <PolarBanner polarFallback={day.polarFallback} />
    </>
  );
}
