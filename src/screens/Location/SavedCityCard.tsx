import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { ArtImage } from '../../../libs/components/Art/Art';
import { CheckCircle } from '../../../libs/components/Form/CheckCircle';
import { Icon } from '../../../libs/components/Icon/Icon';
import {
  SwipeToDelete,
  useDeleteAction,
} from '../../../libs/components/List/SwipeToDelete';
import { Stars } from '../../../libs/components/Sky/Stars';
import { Touchable } from '../../../libs/components/Touchable/Touchable';
import { getSkyName } from '../../../libs/core/calendar/dayProgress';
import type { City } from '../../../libs/core/cities';
import {
  getCityName,
  getCityRegion,
} from '../../../libs/core/format/cityNames';
import { useCurrentMinute } from '../../../libs/core/hooks/useClock';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { computePanchangDay, getCivilDate } from '../../../libs/panchang';
import { RADII, SKY_PALETTES } from '../../../libs/styles';

interface SavedCityCardProps {
  city: City;
  isCurrent: boolean;
  onSelect: () => void;
  onDelete: () => void;
}

/** A city under its present sky, with its local time and sunrise. The current city cannot be deleted. */
export function SavedCityCard({
  city,
  isCurrent,
  onSelect,
  onDelete,
}: SavedCityCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const nowMs = useCurrentMinute();
  const deleteAction = useDeleteAction(onDelete);
  const { formatTime } = useFormatters(city.timeZone);
  const date = getCivilDate(nowMs, city.timeZone);
  const day = useMemo(() => computePanchangDay(date, city), [date, city]);
  const sky = getSkyName(day, nowMs);
  const { stops, farHills } = SKY_PALETTES[sky];
  const name = getCityName(city, language);
  const region = getCityRegion(city, language);

  const card = (
    <Touchable
      {...(isCurrent ? {} : deleteAction)}
      role="radio"
      aria-checked={isCurrent}
      aria-label={t('location.savedCity', {
        name,
        region,
        time: formatTime(nowMs),
        sunrise: formatTime(day.sunrise),
      })}
      onPress={onSelect}
    >
      <LinearGradient
        colors={[stops[0], stops[1]]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.card}
      >
        {sky === 'night' && <Stars count={18} />}
        <View style={styles.hills}>
          <ArtImage
            name="silhouette-hills"
            width="100%"
            height={44}
            color={farHills}
          />
        </View>
        <View style={styles.row}>
          <AppText
            variant="headline"
            color="onArtwork"
            style={styles.shrinkingText}
          >
            {name}
          </AppText>
          {isCurrent && <CheckCircle isChecked isOnArtwork size={18} />}
          <AppText
            variant="headline"
            color="onArtwork"
            align="right"
            style={styles.time}
          >
            {formatTime(nowMs)}
          </AppText>
        </View>
        <View style={styles.row}>
          <AppText variant="bodySmall" color="onArtwork" style={styles.region}>
            {region}
          </AppText>
          <Icon name="weather-sunset-up" size={16} color="artworkAccent" />
          <AppText variant="bodySmall" color="onArtwork">
            {formatTime(day.sunrise)}
          </AppText>
        </View>
      </LinearGradient>
    </Touchable>
  );
  return (
    <View style={styles.clip}>
      {isCurrent ? (
        card
      ) : (
        <SwipeToDelete itemName={name} onDelete={onDelete}>
          {card}
        </SwipeToDelete>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { borderRadius: RADII.card, overflow: 'hidden' },
  card: {
    minHeight: 100,
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 16,
  },
  hills: { position: 'absolute', left: 0, right: 0, bottom: -16, opacity: 0.5 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinkingText: { flexShrink: 1 },
  time: { flexGrow: 1 },
  region: { flex: 1 },
});
