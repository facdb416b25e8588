import { useMemo } from 'react';

import { useLanguage } from '../hooks/useLanguage';
import { useCity } from '../hooks/useProfile';
import { useServices } from '../providers/ServicesProvider';
import { createTextContext, type TextContext } from './textContext';

export function useTextContext(): TextContext {
  const { device } = useServices();
  const language = useLanguage();
  const city = useCity();
  return useMemo(
    () => createTextContext(language, city, device.uses24HourClock()),
    [language, city, device],
  );
}
