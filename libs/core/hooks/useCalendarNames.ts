import { type CalendarNames, getCalendarNames } from '../format/calendarNames';
import { useLanguage } from './useLanguage';

export function useCalendarNames(): CalendarNames {
  return getCalendarNames(useLanguage());
}
