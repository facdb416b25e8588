import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';

import { useLanguage } from '../hooks/useLanguage';
import { useCity } from '../hooks/useProfile';
import { useServices } from '../providers/ServicesProvider';
import { createTextContext, type TextContext } from './textContext';

/** Every row of a list shares one context, since creating it translates all calendar words. */
const getTextContext = lruMemoize(createTextContext);

export function useTextContext(): TextContext {
  const { device } = useServices();
  const language = useLanguage();
  const city = useCity();
  return useMemo(
    () => getTextContext(language, city, device.uses24HourClock()),
    [language, city, device],
  );
}
