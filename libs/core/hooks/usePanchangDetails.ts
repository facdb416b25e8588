import { useMemo } from 'react';

import { computePanchangDetails, type PanchangDetails } from '../../panchang';
import { useCity } from './useProfile';

export function usePanchangDetails(date: string): PanchangDetails {
  const city = useCity();
  return useMemo(() => computePanchangDetails(date, city), [date, city]);
}
