import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Art } from '../../../libs/components/Art/Art';
import { GRID_MAX_FONT_MULTIPLIER } from '../../../libs/components/MonthGrid/MonthGrid';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import { addDays } from '../../../libs/panchang';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectIsDateCounted } from '../../../libs/redux/reducers/routineSlice';
import { createThemedStyles, RADII } from '../../../libs/styles';
import { useDayLabel } from './useDayLabel';

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

function Day({
  date,
  isToday,
}: {
  date: string;
  isToday: boolean;
}): ReactElement {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const getDayLabel = useDayLabel();
  const isCounted = useAppSelector(state => selectIsDateCounted(state, date));
  return (
    <View
      accessible
      aria-label={getDayLabel(date, isCounted)}
      style={styles.day}
    >
      <View
        style={[
          styles.disc,
          isCounted && styles.counted,
          isToday && (isCounted ? styles.countedToday : styles.today),
        ]}
      >
        {isCounted && (
          <Art
            name="motif-diya"
            size={27}
            color={isToday ? 'onAccentFill' : 'accent'}
          />
        )}
      </View>
      <AppText
        variant="caption"
        color={isToday ? 'textPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={GRID_MAX_FONT_MULTIPLIER}
      >
        {formatDate(date, 'weekdayInitial')}
      </AppText>
    </View>
  );
}

/** The seven days that end today, with a diya on each counted day. */
export const WeekStrip = memo(function WeekStrip({
  today,
}: {
  today: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.week}>
      {DAY_OFFSETS.map(offset => (
        <Day
          key={offset}
          date={addDays(today, offset)}
          isToday={offset === 0}
        />
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  week: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 4,
    paddingHorizontal: 16,
    paddingBottom: 4,
  },
  day: { flex: 1, maxWidth: 38, alignItems: 'center', gap: 4 },
  disc: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  counted: { backgroundColor: colors.accentContainer },
  today: { borderWidth: 1.5, borderColor: colors.accent },
  countedToday: { backgroundColor: colors.accentFill },
}));
