import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../libs/components/List/ListCard';
import { SectionHeader } from '../../../libs/components/List/SectionHeader';
import { getWeekday, type PanchangDetails } from '../../../libs/panchang';
import { SpanRow } from './SpanRow';

const WEDNESDAY = 3;

export function PeriodList({ day }: { day: PanchangDetails }): ReactElement {
  const { t } = useTranslation();
  const { date } = day;
  const brahma = {
    title: t('calendar.terms.brahmaMuhurat'),
    icon: 'meditation',
    tone: 'success',
    date,
  } as const;
  const inauspicious = {
    subtitle: t('panchang.avoidBeginnings'),
    icon: 'timer-sand',
    tone: 'danger',
    date,
  } as const;
  return (
    <>
      <SectionHeader title={t('panchang.periods')} />
      <ListCard>
        <SpanRow
          {...brahma}
          subtitle={t('panchang.beforeThisSunrise')}
          span={day.previousBrahmaMuhurat}
        />
        <SpanRow
          title={t('calendar.terms.abhijit')}
          subtitle={t(
            getWeekday(date) === WEDNESDAY
              ? 'panchang.abhijitOnWednesday'
              : 'panchang.quality.auspicious',
          )}
          icon="white-balance-sunny"
          tone="success"
          span={day.abhijit}
          date={date}
        />
        <SpanRow
          {...inauspicious}
          title={t('calendar.terms.rahukaal')}
          span={day.rahukaal}
        />
        <SpanRow
          {...inauspicious}
          title={t('calendar.terms.yamaganda')}
          span={day.yamaganda}
        />
        <SpanRow
          {...inauspicious}
          title={t('calendar.terms.gulika')}
          span={day.gulika}
        />
        <SpanRow
          {...brahma}
          subtitle={t('panchang.beforeNextSunrise')}
          span={day.brahmaMuhurat}
        />
      </ListCard>
    </>
  );
}
