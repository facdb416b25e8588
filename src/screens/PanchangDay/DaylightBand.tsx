import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Icon } from '../../../libs/components/Icon/Icon';
import { Moon } from '../../../libs/components/Sky/Moon';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import { computeMoonPhase, type PanchangDay } from '../../../libs/panchang';
import { SKY_PALETTES, useTheme } from '../../../libs/styles';
import type { TimelineAxis } from './timelineAxis';

const [, TWILIGHT, DAWN, NOON] = SKY_PALETTES.sunrise.stops;
const [, MIDNIGHT, NIGHT] = SKY_PALETTES.night.stops;
/** The room that the times take on each side of sunset: one label and half of the sunset's. */
const TIME_LABELS_WIDTH = 70;

/** Day and night in proportion, under the times of sunrise, sunset and the next sunrise. */
export function DaylightBand({
  day,
  axis,
}: {
  day: PanchangDay;
  axis: TimelineAxis;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const daylightWidth = axis.getFrame({
    start: day.sunrise,
    end: day.sunset,
  }).width;
  const [sunrise, sunset, nextSunrise] = [
    day.sunrise,
    day.sunset,
    day.nextSunrise,
  ].map(formatTime);
  return (
    <View
      accessible
      role="img"
      aria-label={t('panchang.daylightBand', { sunrise, sunset, nextSunrise })}
      style={styles.row}
    >
      <View style={styles.times}>
        <AppText variant="caption" color="textSecondary">
          {sunrise}
        </AppText>
        <View
          style={{ flexGrow: Math.max(daylightWidth - TIME_LABELS_WIDTH, 1) }}
        />
        <AppText variant="caption" color="textSecondary">
          {sunset}
        </AppText>
        <View
          style={{
            flexGrow: Math.max(
              axis.width - daylightWidth - TIME_LABELS_WIDTH,
              1,
            ),
          }}
        />
        <AppText variant="caption" color="textSecondary">
          {nextSunrise}
        </AppText>
      </View>
      <View style={styles.band}>
        <LinearGradient
          colors={[DAWN, NOON, NOON, DAWN]}
          locations={[0, 0.25, 0.75, 1]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={[styles.half, { width: daylightWidth }]}
        >
          <Icon name="white-balance-sunny" size={18} color="onArtworkAccent" />
        </LinearGradient>
        <LinearGradient
          colors={[DAWN, TWILIGHT, NIGHT, MIDNIGHT, NIGHT, TWILIGHT]}
          locations={[0, 0.08, 0.2, 0.5, 0.88, 1]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={[styles.half, styles.night]}
        >
          <Moon
            elongation={computeMoonPhase(Date.parse(day.sunset)).elongation}
            size={15}
          />
        </LinearGradient>
      </View>
      {axis.nowX !== null && (
        <View
          style={[
            styles.nowLine,
            { left: axis.nowX - 1, backgroundColor: colors.textPrimary },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4 },
  times: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 2 },
  band: {
    height: 32,
    flexDirection: 'row',
    borderRadius: 10,
    overflow: 'hidden',
  },
  half: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  night: { flex: 1 },
  nowLine: {
    position: 'absolute',
    bottom: -3,
    width: 2,
    height: 38,
    borderRadius: 1,
  },
});
