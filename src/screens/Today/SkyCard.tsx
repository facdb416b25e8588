import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Card } from '../../../libs/components/Card/Card';
import { Icon } from '../../../libs/components/Icon/Icon';
import { Stars } from '../../../libs/components/Sky/Stars';
import { getSkyName } from '../../../libs/core/calendar/dayProgress';
import { preventLineBreaks } from '../../../libs/core/format/formatters';
import { useCurrentMinute } from '../../../libs/core/hooks/useClock';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import type { PanchangDetails } from '../../../libs/panchang';
import { RADII, SKY_PALETTES } from '../../../libs/styles';
import { CountdownBar } from './CountdownBar';
import { SkyHeading } from './SkyHeading';
import { SunArc } from './SunArc';

interface SkyCardProps {
  day: PanchangDetails;
  onOpenPanchang: () => void;
}

export function SkyCard({ day, onOpenPanchang }: SkyCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useFormatters();
  const nowMs = useCurrentMinute();
  const sky = getSkyName(day, nowMs);
  const {
    stops: [zenith, upperSky, lowerSky, horizon],
    ground,
  } = SKY_PALETTES[sky];
  const sunrise = formatTime(day.sunrise);
  const sunset = formatTime(day.sunset);
  const daylight = t('today.daylight', {
    duration: preventLineBreaks(
      formatDuration(Date.parse(day.sunset) - Date.parse(day.sunrise)),
    ),
  });
  return (
    <Card style={styles.card}>
      {/* Two gradients keep the heading on the dark upper sky at any text size. */}
      <View>
        <LinearGradient colors={[zenith, upperSky]}>
          <SkyHeading day={day} nowMs={nowMs} />
        </LinearGradient>
        <LinearGradient
          colors={[upperSky, lowerSky, horizon]}
          locations={[0, 0.62, 1]}
          style={styles.lowerSky}
        >
          <SunArc day={day} nowMs={nowMs} sky={sky} />
        </LinearGradient>
        {sky === 'night' && <Stars />}
      </View>
      <View
        accessible
        aria-label={t('today.sunTimes', { sunrise, sunset, daylight })}
        style={[styles.ground, { backgroundColor: ground }]}
      >
        <Icon name="weather-sunset-up" size={18} color="artworkAccent" />
        <AppText variant="value" color="onArtwork" style={styles.time}>
          {sunrise}
        </AppText>
        <AppText
          variant="caption"
          color="onArtworkSecondary"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.daylight}
        >
          {daylight}
        </AppText>
        <AppText
          variant="value"
          color="onArtwork"
          align="right"
          style={styles.time}
        >
          {sunset}
        </AppText>
        <Icon name="weather-sunset-down" size={18} color="artworkAccent" />
      </View>
      <CountdownBar day={day} nowMs={nowMs} onPress={onOpenPanchang} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderRadius: RADII.hero, overflow: 'hidden' },
  lowerSky: { marginTop: -1 },
  ground: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -1,
    paddingHorizontal: 20,
    paddingVertical: 4,
  },
  time: { flexShrink: 1 },
  daylight: { flex: 1, minWidth: 64 },
});
