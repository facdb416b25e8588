import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtImage } from '../../../libs/components/Art/Art';
import { Button } from '../../../libs/components/Button/Button';
import { CityResults } from '../../../libs/components/CitySearch/CityResults';
import { CitySearchField } from '../../../libs/components/CitySearch/CitySearchField';
import { CityRow } from '../../../libs/components/CitySearch/CityRow';
import { Note } from '../../../libs/components/Feedback/Note';
import { ListCard } from '../../../libs/components/List/ListCard';
import { Introduction } from '../../../libs/components/Screen/Introduction';
import { Screen } from '../../../libs/components/Screen/Screen';
import { Stars } from '../../../libs/components/Sky/Stars';
import type { City } from '../../../libs/core/cities';
import { RADII } from '../../../libs/styles';
import type { OnboardingStepProps } from '../../navigation/OnboardingNavigator';
import { LocationBanner } from '../Location/LocationBanner';
import { useDeviceLocation } from '../Location/useDeviceLocation';
import { StepHeader } from './StepHeader';

export function LocationStep({
  navigation,
}: OnboardingStepProps<'LocationStep'>): ReactElement {
  const { t } = useTranslation();
  const [city, setCity] = useState<City | null>(null);
  const [query, setQuery] = useState('');
  const { status, requestLocation } = useDeviceLocation(setCity);
  const [isFieldFocused, setIsFieldFocused] = useState(false);
  const hasQuery = query.trim() !== '';
  const isSearching = hasQuery || isFieldFocused;
  const hasLocationFailed = status === 'denied' || status === 'failed';

  function selectCity(selectedCity: City): void {
    setCity(selectedCity);
    setQuery('');
  }

  return (
    <Screen
      header={<StepHeader stepNumber={2} />}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={!city || hasQuery}
          onPress={() => city && navigation.navigate('TraditionStep', { city })}
        />
      }
    >
      {!city && <LocationBanner status={status} />}
      {/* The picture and the question give way, so that results fit above the keyboard. */}
      {!isSearching && !hasLocationFailed && (
        <View aria-hidden style={styles.illustration}>
          <ArtImage name="illustration-location" width="100%" height="100%" />
          <Stars count={20} coverage={0.45} />
        </View>
      )}
      {!isSearching && (
        <>
          <Introduction
            title={t('onboarding.locationTitle')}
            message={t('onboarding.locationMessage')}
          />
          <Button
            label={t('location.useMyLocation')}
            icon="crosshairs-gps"
            variant="tonal"
            isLoading={status === 'locating'}
            onPress={requestLocation}
          />
        </>
      )}
      <CitySearchField
        value={query}
        onChangeText={setQuery}
        onFocus={() => setIsFieldFocused(true)}
        onBlur={() => setIsFieldFocused(false)}
      />
      {hasQuery && <CityResults query={query} onSelect={selectCity} />}
      {!hasQuery && city && (
        <ListCard>
          <CityRow city={city} isSelected />
        </ListCard>
      )}
      {!isSearching && (
        <Note
          icon="shield-check-outline"
          text={t('onboarding.locationPrivacy')}
          isCentered
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: {
    aspectRatio: 358 / 220,
    borderRadius: RADII.hero,
    overflow: 'hidden',
  },
});
