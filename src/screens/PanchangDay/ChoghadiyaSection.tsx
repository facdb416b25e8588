import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../../libs/components/Form/SegmentedControl';
import { ListCard } from '../../../libs/components/List/ListCard';
import { SectionHeader } from '../../../libs/components/List/SectionHeader';
import { isWithinSpan } from '../../../libs/core/calendar/dayProgress';
import { useCurrentMinute } from '../../../libs/core/hooks/useClock';
import type { PanchangDetails } from '../../../libs/panchang';
import { SpanRow } from './SpanRow';

const QUALITY_STYLES = {
  auspicious: { icon: 'check-circle-outline', tone: 'success' },
  neutral: { icon: 'minus-circle-outline', tone: 'info' },
  inauspicious: { icon: 'close-circle-outline', tone: 'danger' },
} as const;

export function ChoghadiyaSection({
  day,
}: {
  day: PanchangDetails;
}): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentMinute();
  const [half, setHalf] = useState<'day' | 'night'>(
    isWithinSpan({ start: day.sunset, end: day.nextSunrise }, nowMs)
      ? 'night'
      : 'day',
  );
  const choghadiyas =
    half === 'day' ? day.dayChoghadiyas : day.nightChoghadiyas;
  return (
    <>
      <SectionHeader title={t('calendar.terms.choghadiya')} />
      <SegmentedControl
        label={t('calendar.terms.choghadiya')}
        segments={[
          {
            value: 'day',
            label: t('panchang.day'),
            icon: 'white-balance-sunny',
          },
          { value: 'night', label: t('panchang.night'), icon: 'weather-night' },
        ]}
        value={half}
        onChange={setHalf}
      />
      <ListCard>
        {choghadiyas.map((choghadiya, index) => {
          const name = t(`panchang.choghadiyas.${choghadiya.id}`);
          return (
            <SpanRow
              key={index}
              {...QUALITY_STYLES[choghadiya.quality]}
              title={
                isWithinSpan(choghadiya, nowMs)
                  ? t('today.inProgress', { label: name })
                  : name
              }
              subtitle={t(`panchang.quality.${choghadiya.quality}`)}
              span={choghadiya}
              date={day.date}
            />
          );
        })}
      </ListCard>
    </>
  );
}
