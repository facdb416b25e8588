import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../redux/hooks';
import { createFormatters, type Formatters } from '../format/formatters';
import { useServices } from '../providers/ServicesProvider';

/** Returns the formatters for `timeZone`, which defaults to the profile's. */
export function useFormatters(timeZone?: string): Formatters {
  const { t } = useTranslation();
  const { device } = useServices();
  const profileTimeZone = useAppSelector(
    state => state.profile.profile?.city.timeZone,
  );
  const effectiveTimeZone = timeZone ?? profileTimeZone ?? 'UTC';
  return useMemo(
    () => createFormatters(t, effectiveTimeZone, device.uses24HourClock()),
    [t, effectiveTimeZone, device],
  );
}
