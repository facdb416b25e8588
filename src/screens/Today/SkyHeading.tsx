import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Moon } from '../../../libs/components/Sky/Moon';
import { isWithinSpan } from '../../../libs/core/calendar/dayProgress';
import { useCalendarNames } from '../../../libs/core/hooks/useCalendarNames';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import { useProfile } from '../../../libs/core/hooks/useProfile';
import {
  addDays,
  computeDaySummary,
  computeMoonPhase,
  type PanchangDetails,
} from '../../../libs/panchang';

interface SkyHeadingProps {
  day: PanchangDetails;
  nowMs: number;
}

/** The date, the tithi at sunrise with how long it lasts, and the Moon's phase. */
export function SkyHeading({ day, nowMs }: SkyHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { city, tradition } = useProfile();
  const { formatDate, formatTimeWithDay } = useFormatters();
  const { getFullTithiName, getTithiName, getLunarMonthName } =
    useCalendarNames();
  const { elongation, litFraction } = computeMoonPhase(nowMs);
  const percent = Math.round(litFraction * 100);

  function describeTithi(): string {
    if (nowMs < Date.parse(day.sunrise)) {
      const { tithiIndex } = computeDaySummary(addDays(day.date, -1), city);
      if (tithiIndex !== day.tithi.index) {
        return t('today.tithiUntilSunrise', {
          tithi: getTithiName(tithiIndex),
        });
      }
    }
    const laterTithi = day.tithiSpans
      .slice(1)
      .find(span => isWithinSpan(span, nowMs));
    return laterTithi
      ? t('today.tithiSince', {
          tithi: getTithiName(laterTithi.index),
          time: formatTimeWithDay(laterTithi.start, day.date),
        })
      : t('today.tithiUntil', {
          time: formatTimeWithDay(day.tithi.endsAt, day.date),
        });
  }

  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <AppText variant="label" color="onArtwork">
          {formatDate(day.date, 'weekdayDayMonth')}
        </AppText>
        <AppText role="heading" variant="display" color="onArtwork">
          {getFullTithiName(day.tithi.index)}
        </AppText>
        <AppText
          variant="bodySmall"
          color="onArtworkSecondary"
        >{`${getLunarMonthName(day.lunarMonth, tradition)} · ${describeTithi()}`}</AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={t(
          elongation < 180 ? 'today.waxingMoon' : 'today.waningMoon',
          { percent },
        )}
        style={styles.moon}
      >
        <Moon
          elongation={elongation}
          size={42}
          isSouthernHemisphere={city.lat < 0}
        />
        <AppText
          variant="caption"
          color="onArtworkSecondary"
          maxFontSizeMultiplier={1.3}
        >
          {t('today.moonLit', { percent })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    gap: 4,
    paddingTop: 15,
    paddingLeft: 20,
    paddingRight: 16,
  },
  text: { flex: 1 },
  moon: { alignItems: 'center', gap: 4, paddingTop: 5 },
});
