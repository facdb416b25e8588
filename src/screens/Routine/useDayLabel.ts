import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../libs/core/hooks/useFormatters';

/** Returns a function that gives a day's date and state for screen readers. */
export function useDayLabel(): (date: string, isCounted: boolean) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (date, isCounted) => {
    const dateLabel = formatDate(date, 'weekdayDayMonth');
    return isCounted ? t('routine.countedDay', { date: dateLabel }) : dateLabel;
  };
}
