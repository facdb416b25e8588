import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../libs/components/Feedback/Banner';
import { useShowToast } from '../../../libs/components/Feedback/ToastHost';
import { getZodiacIcon } from '../../../libs/components/Icon/zodiacIcons';
import { useCalendarNames } from '../../../libs/core/hooks/useCalendarNames';
import { useProfile } from '../../../libs/core/hooks/useProfile';
import type { KundliChart } from '../../../libs/panchang';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { profileChanged } from '../../../libs/redux/reducers/profileSlice';

/** Offers the chart's Moon sign as the profile's rashi, if none is set and the sign is certain. */
export function RashiOffer({
  chart,
}: {
  chart: KundliChart;
}): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { zodiacSign } = useProfile();
  const sign = useCalendarNames().getSignName(chart.moonSignIndex);
  if (zodiacSign !== null || chart.moonSignChanges.length > 0) {
    return null;
  }
  return (
    <Banner
      tone="accent"
      icon={getZodiacIcon(chart.moonSignIndex)}
      title={t('kundli.rashiOffer.title')}
      message={t('kundli.rashiOffer.message', { sign })}
      action={{
        label: t('kundli.rashiOffer.action'),
        onPress() {
          dispatch(profileChanged({ zodiacSign: chart.moonSignIndex }));
          showToast({ message: t('kundli.rashiOffer.done', { sign }) });
        },
      }}
    />
  );
}
