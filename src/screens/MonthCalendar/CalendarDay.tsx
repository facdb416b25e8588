import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Art } from '../../../libs/components/Art/Art';
import { GRID_MAX_FONT_MULTIPLIER } from '../../../libs/components/MonthGrid/MonthGrid';
import { Moon } from '../../../libs/components/Sky/Moon';
import { Touchable } from '../../../libs/components/Touchable/Touchable';
import type { DayCell } from '../../../libs/core/festivals/monthCells';
import {
  type ColorName,
  createThemedStyles,
  RADII,
} from '../../../libs/styles';

interface CalendarDayProps {
  cell: DayCell;
  isToday: boolean;
  isSelected: boolean;
  isSouthernHemisphere: boolean;
  onSelect: (date: string) => void;
}

export const CalendarDay = memo(function CalendarDay({
  cell: { date, dayOfMonth, shortTithi, moonElongation, motif, label },
  isToday,
  isSelected,
  isSouthernHemisphere,
  onSelect,
}: CalendarDayProps): ReactElement {
  const styles = useStyles();
  const markerColor: ColorName | undefined = motif ? 'accent' : undefined;
  const color = isSelected ? 'onAccentFill' : markerColor;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onSelect(date)}
      style={[
        styles.day,
        motif && styles.marked,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <AppText
        variant="value"
        color={color}
        maxFontSizeMultiplier={GRID_MAX_FONT_MULTIPLIER}
      >
        {dayOfMonth}
      </AppText>
      <View style={styles.symbol}>
        {motif ? (
          <Art name={motif} size={20} color={color} />
        ) : (
          <Moon
            elongation={moonElongation}
            size={13}
            isSouthernHemisphere={isSouthernHemisphere}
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
        {shortTithi}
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
