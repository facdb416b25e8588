import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CityResults } from '../../../libs/components/CitySearch/CityResults';
import { CitySearchField } from '../../../libs/components/CitySearch/CitySearchField';
import { Note } from '../../../libs/components/Feedback/Note';
import { IconBox } from '../../../libs/components/Icon/IconBox';
import { ListCard } from '../../../libs/components/List/ListCard';
import { ListRow } from '../../../libs/components/List/ListRow';
import { SectionHeader } from '../../../libs/components/List/SectionHeader';
import { Screen } from '../../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import type { City } from '../../../libs/core/cities';
import { useCity } from '../../../libs/core/hooks/useProfile';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import {
  citySelected,
  savedCityDeleted,
} from '../../../libs/redux/reducers/profileSlice';
import { useAppNavigation } from '../../navigation/routes';
import { LocationBanner } from './LocationBanner';
import { SavedCityCard } from './SavedCityCard';
import { useDeviceLocation } from './useDeviceLocation';

export function LocationScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const currentCity = useCity();
  const savedCities = useAppSelector(state => state.profile.savedCities);
  const [query, setQuery] = useState('');

  function selectCity(city: City): void {
    // A position can arrive after the user has left this screen.
    if (navigation.isFocused()) {
      dispatch(citySelected(city));
      navigation.goBack();
    }
  }
  const { status, requestLocation } = useDeviceLocation(selectCity);

  return (
    <Screen
      header={<ScreenHeader title={t('location.title')} backIcon="close" />}
    >
      <LocationBanner status={status} />
      <CitySearchField value={query} onChangeText={setQuery} />
      {query.trim() === '' ? (
        <>
          <ListCard>
            <ListRow
              title={t('location.useMyLocation')}
              subtitle={t(
                status === 'locating'
                  ? 'location.locating'
                  : 'location.checkedOnRequest',
              )}
              leading={<IconBox name="crosshairs-gps" size={44} />}
              onPress={requestLocation}
            />
          </ListCard>
          <SectionHeader title={t('location.savedCities')} isSubtle />
          {savedCities.map(city => (
            <SavedCityCard
              key={city.id}
              city={city}
              isCurrent={city.id === currentCity.id}
              onSelect={() => selectCity(city)}
              onDelete={() => dispatch(savedCityDeleted(city.id))}
            />
          ))}
          <Note text={t('location.footnote')} isCentered />
        </>
      ) : (
        <CityResults query={query} onSelect={selectCity} />
      )}
    </Screen>
  );
}
