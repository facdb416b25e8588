import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { type City, searchCities } from '../../core/cities';
import { EmptyState } from '../Feedback/EmptyState';
import { ListCard } from '../List/ListCard';
import { CityRow } from './CityRow';

const RESULT_LIMIT = 8;

interface CityResultsProps {
  query: string;
  onSelect: (city: City) => void;
}

export function CityResults({
  query,
  onSelect,
}: CityResultsProps): ReactElement {
  const { t } = useTranslation();
  const deferredQuery = useDeferredValue(query);
  const cities = useMemo(
    () => searchCities(deferredQuery, RESULT_LIMIT),
    [deferredQuery],
  );
  if (cities.length === 0) {
    return (
      <EmptyState
        art="motif-sunrise"
        title={t('location.noResultsTitle')}
        message={t('location.noResultsMessage')}
      />
    );
  }
  return (
    <ListCard>
      {cities.map(city => (
        <CityRow
          key={city.id}
          city={city}
          onPress={() => {
            Keyboard.dismiss();
            onSelect(city);
          }}
        />
      ))}
    </ListCard>
  );
}
