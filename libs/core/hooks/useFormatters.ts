import { useMemo } from 'react';

import { useAppSelector } from '../../redux/hooks';
import { type Formatters, getFormatters } from '../format/formatters';
import { useServices } from '../providers/ServicesProvider';
import { useLanguage } from './useLanguage';

/** Returns the formatters for `timeZone`, which defaults to the profile's. */
export function useFormatters(timeZone?: string): Formatters {
  const { device } = useServices();
  const language = useLanguage();
  const effectiveTimeZone = useAppSelector(
    state => timeZone ?? state.profile.profile?.city.timeZone ?? 'UTC',
  );
  return useMemo(
    () => getFormatters(language, effectiveTimeZone, device.uses24HourClock()),
    [language, effectiveTimeZone, device],
  );
}
