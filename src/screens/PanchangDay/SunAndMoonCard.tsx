import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBox } from '../../../libs/components/Icon/IconBox';
import { ListCard } from '../../../libs/components/List/ListCard';
import { ListRow } from '../../../libs/components/List/ListRow';
import { SectionHeader } from '../../../libs/components/List/SectionHeader';
import { AppText } from '../../../libs/components/AppText/AppText';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import type { PanchangDetails } from '../../../libs/panchang';

const EVENTS = [
  { name: 'sunrise', icon: 'weather-sunset-up', tone: 'accent' },
  { name: 'sunset', icon: 'weather-sunset-down', tone: 'accent' },
  { name: 'moonrise', icon: 'moon-waxing-crescent', tone: 'info' },
  { name: 'moonset', icon: 'moon-waning-crescent', tone: 'info' },
] as const;

export function SunAndMoonCard({
  day,
}: {
  day: PanchangDetails;
}): ReactElement {
  const { t } = useTranslation();
  const { formatTimeWithDay } = useFormatters();
  return (
    <>
      <SectionHeader title={t('panchang.sunAndMoon')} />
      <ListCard>
        {EVENTS.map(({ name, icon, tone }) => {
          const instant = day[name];
          const title = t(`calendar.terms.${name}`);
          const time = instant
            ? formatTimeWithDay(instant, day.date)
            : t('panchang.noneThisDay');
          return (
            <ListRow
              key={name}
              aria-label={`${title}, ${time}`}
              title={title}
              leading={<IconBox name={icon} tone={tone} />}
              trailing={<AppText variant="label">{time}</AppText>}
            />
          );
        })}
      </ListCard>
    </>
  );
}
