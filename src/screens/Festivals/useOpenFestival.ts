import type { OccurrenceRef } from '../../../libs/panchang';
import { useAppNavigation } from '../../navigation/routes';

export function useOpenFestival(): (occurrence: OccurrenceRef) => void {
  const navigation = useAppNavigation();
  return ({ festivalId, date }) =>
    navigation.navigate('FestivalDetail', { festivalId, date });
}
