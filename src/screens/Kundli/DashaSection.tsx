import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBox } from '../../../libs/components/Icon/IconBox';
import { ListCard } from '../../../libs/components/List/ListCard';
import { ListRow } from '../../../libs/components/List/ListRow';
import { SectionHeader } from '../../../libs/components/List/SectionHeader';
import { useCurrentMinute } from '../../../libs/core/hooks/useClock';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import {
  findCurrentDasha,
  getCivilDate,
  type KundliChart,
} from '../../../libs/panchang';
import { GrahaSymbol } from './GrahaSymbol';

interface DashaSectionProps {
  chart: KundliChart;
  timeZone: string;
}

export function DashaSection({
  chart,
  timeZone,
}: DashaSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dasha = findCurrentDasha(chart.mahadashas, useCurrentMinute());
  if (!dasha) {
    return null;
  }

  function formatInstant(instant: string): string {
    return formatDate(
      getCivilDate(Date.parse(instant), timeZone),
      'shortDayMonthYear',
    );
  }

  return (
    <>
      <SectionHeader title={t('kundli.dasha.title')} />
      <ListCard>
        {chart.ascendant ? (
          (['mahadasha', 'antardasha'] as const).map(level => {
            const { grahaId, start, end } = dasha[level];
            return (
              <ListRow
                key={level}
                leading={
                  <GrahaSymbol
                    text={t(`kundli.grahas.${grahaId}.abbreviation`)}
                  />
                }
                title={t(`kundli.dasha.${level}`, {
                  graha: t(`kundli.grahas.${grahaId}.name`),
                })}
                subtitle={`${formatInstant(start)} – ${formatInstant(end)}`}
              />
            );
          })
        ) : (
          <ListRow
            leading={<IconBox name="clock-outline" tone="info" />}
            title={t('kundli.needsBirthTime')}
            subtitle={t('kundli.dasha.needsTimeMessage')}
          />
        )}
      </ListCard>
    </>
  );
}
