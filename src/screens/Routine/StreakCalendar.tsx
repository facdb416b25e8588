import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import {
  GRID_MAX_FONT_MULTIPLIER,
  MonthGrid,
} from '../../../libs/components/MonthGrid/MonthGrid';
import {
  getMonthEnd,
  getMonthStart,
} from '../../../libs/core/calendar/monthWeeks';
import { getEpochDay } from '../../../libs/core/routine/streak';
import { getWeekday } from '../../../libs/panchang';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectCountedDays } from '../../../libs/redux/reducers/routineSlice';
import { type ColorName, createThemedStyles } from '../../../libs/styles';
import { useDayLabel } from './useDayLabel';

const DAY_HEIGHT = 33;
const SUNDAY = 0;
const SATURDAY = 6;

interface DayProps {
  date: string;
  isToday: boolean;
  isCounted: boolean;
  isPreviousCounted: boolean;
  isNextCounted: boolean;
}

/** Adjacent counted days of one row are drawn as a single band. */
const Day = memo(function Day({
  date,
  isToday,
  isCounted,
  isPreviousCounted,
  isNextCounted,
}: DayProps): ReactElement {
  const styles = useStyles();
  const getDayLabel = useDayLabel();
  const weekday = getWeekday(date);
  const isBandStart =
    !isPreviousCounted || weekday === SUNDAY || date === getMonthStart(date);
  const isBandEnd =
    !isNextCounted || weekday === SATURDAY || date === getMonthEnd(date);
  const countedColor: ColorName = isToday ? 'onAccentFill' : 'accent';
  return (
    <View
      accessible
      aria-label={getDayLabel(date, isCounted)}
      style={[
        isCounted && styles.band,
        isBandStart && styles.bandStart,
        isBandEnd && styles.bandEnd,
      ]}
    >
      <View
        style={[
          styles.day,
          isToday && (isCounted ? styles.countedToday : styles.today),
        ]}
      >
        <AppText
          variant={isCounted ? 'label' : 'bodySmall'}
          color={isCounted ? countedColor : 'textSecondary'}
          maxFontSizeMultiplier={GRID_MAX_FONT_MULTIPLIER}
        >
          {Number(date.slice(8))}
        </AppText>
      </View>
    </View>
  );
});

export function StreakCalendar({ today }: { today: string }): ReactElement {
  const countedDays = useAppSelector(selectCountedDays);
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  return (
    <MonthGrid
      date={selectedDate ?? today}
      onMonthChange={setSelectedDate}
      renderDay={date => {
        const day = getEpochDay(date);
        return (
          <Day
            date={date}
            isToday={date === today}
            isCounted={countedDays.has(day)}
            isPreviousCounted={countedDays.has(day - 1)}
            isNextCounted={countedDays.has(day + 1)}
          />
        );
      }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  band: { backgroundColor: colors.accentContainer },
  bandStart: {
    borderTopLeftRadius: DAY_HEIGHT / 2,
    borderBottomLeftRadius: DAY_HEIGHT / 2,
  },
  bandEnd: {
    borderTopRightRadius: DAY_HEIGHT / 2,
    borderBottomRightRadius: DAY_HEIGHT / 2,
  },
  day: {
    minHeight: DAY_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DAY_HEIGHT / 2,
  },
  today: { borderWidth: 1.5, borderColor: colors.accent },
  countedToday: { backgroundColor: colors.accentFill },
}));
