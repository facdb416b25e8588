import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listMonthWeeks } from '../../core/calendar/monthWeeks';
import { useFormatters } from '../../core/hooks/useFormatters';
import { addMonths, isSupportedDate } from '../../panchang';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../Button/IconButton';
import { Card } from '../Card/Card';

/** Seven columns leave no room for the largest system text sizes. */
export const GRID_MAX_FONT_MULTIPLIER = 1.3;

interface MonthGridProps {
  /** Any date of the month to show. */
  date: string;
  subtitle?: string;
  /** Receives the same day of the previous or next month. */
  onMonthChange: (date: string) => void;
  renderDay: (date: string) => ReactNode;
}

/** A card with one month as a grid. Its children follow the grid, for a legend. */
export function MonthGrid({
  date,
  subtitle,
  onMonthChange,
  renderDay,
  children,
}: PropsWithChildren<MonthGridProps>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const previousMonthDate = addMonths(date, -1);
  const nextMonthDate = addMonths(date, 1);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText role="heading" variant="title">
            {formatDate(date, 'monthYear')}
          </AppText>
          {!!subtitle && (
            <AppText variant="bodySmall" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        <IconButton
          icon="chevron-left"
          label={t('common.previousMonth')}
          variant="plain"
          color="accent"
          isDisabled={!isSupportedDate(previousMonthDate)}
          onPress={() => onMonthChange(previousMonthDate)}
        />
        <IconButton
          icon="chevron-right"
          label={t('common.nextMonth')}
          variant="plain"
          color="accent"
          isDisabled={!isSupportedDate(nextMonthDate)}
          onPress={() => onMonthChange(nextMonthDate)}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {t('common.shortWeekdays', { returnObjects: true }).map(weekday => (
          <AppText
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={GRID_MAX_FONT_MULTIPLIER}
            style={styles.day}
          >
            {weekday}
          </AppText>
        ))}
      </View>
      {listMonthWeeks(date).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, weekday) => (
            <View key={weekday} style={styles.day}>
              {day && renderDay(day)}
            </View>
          ))}
        </View>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 10, paddingVertical: 12, gap: 3 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 6,
    paddingBottom: 4,
  },
  title: { flex: 1 },
  week: { flexDirection: 'row' },
  day: { flex: 1 },
});
