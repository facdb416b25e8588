import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type CalendarNames,
  createCalendarNames,
} from '../format/calendarNames';

export function useCalendarNames(): CalendarNames {
  const { t } = useTranslation();
  return useMemo(() => createCalendarNames(t), [t]);
}
