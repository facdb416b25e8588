import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Art } from '../../../libs/components/Art/Art';
import { GRID_MAX_FONT_MULTIPLIER } from '../../../libs/components/MonthGrid/MonthGrid';
import { Moon } from '../../../libs/components/Sky/Moon';
import { Touchable } from '../../../libs/components/Touchable/Touchable';
import { useCalendarNames } from '../../../libs/core/hooks/useCalendarNames';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import { useCity } from '../../../libs/core/hooks/useProfile';
import { computeDaySummary } from '../../../libs/panchang';
import {
  type ColorName,
  createThemedStyles,
  RADII,
} from '../../../libs/styles';
import type { DayMarker } from './useMonthMarkers';

const PAKSHA_LENGTH = 15;

interface CalendarDayProps {
  date: string;
  isToday: boolean;
  isSelected: boolean;
  marker?: DayMarker;
  onSelect: (date: string) => void;
}

export const CalendarDay = memo(function CalendarDay({
  date,
  isToday,
  isSelected,
  marker,
  onSelect,
}: CalendarDayProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const city = useCity();
  const { formatDate } = useFormatters();
  const { getFullTithiName } = useCalendarNames();
  const { tithiIndex, paksha, moonPhase } = computeDaySummary(date, city);
  const markerColor: ColorName | undefined = marker && 'accent';
  const color = isSelected ? 'onAccentFill' : markerColor;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[
        formatDate(date, 'weekdayDayMonth'),
        getFullTithiName(tithiIndex),
        marker?.names,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onSelect(date)}
      style={[
        styles.day,
        marker && styles.marked,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <AppText
        variant="value"
        color={color}
        maxFontSizeMultiplier={GRID_MAX_FONT_MULTIPLIER}
      >
        {formatDate(date, 'day')}
      </AppText>
      <View style={styles.symbol}>
        {marker ? (
          <Art name={marker.motif} size={20} color={color} />
        ) : (
          <Moon
            elongation={moonPhase.elongation}
            size={13}
            isSouthernHemisphere={city.lat < 0}
            isOnSurface={!isSelected}
          />
        )}
      </View>
      <AppText
        variant="caption"
        color={color ?? 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={GRID_MAX_FONT_MULTIPLIER}
      >
        {t(`panchang.shortTithi.${paksha}`, {
          number: ((tithiIndex - 1) % PAKSHA_LENGTH) + 1,
        })}
      </AppText>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  day: {
    alignItems: 'center',
    marginHorizontal: 2,
    paddingVertical: 2,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  marked: { backgroundColor: colors.accentContainer },
  today: { borderColor: colors.accent },
  selected: { backgroundColor: colors.accentFill },
  symbol: { height: 19, justifyContent: 'center' },
}));
