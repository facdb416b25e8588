import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
} from 'react';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Button } from '../../../libs/components/Button/Button';
import { PillButton } from '../../../libs/components/Button/PillButton';
import { MonthGrid } from '../../../libs/components/MonthGrid/MonthGrid';
import { Screen } from '../../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import {
  getMonthEnd,
  getMonthStart,
} from '../../../libs/core/calendar/monthWeeks';
import {
  createMonthCells,
  preloadAdjacentMonths,
} from '../../../libs/core/festivals/monthCells';
import { useTextContext } from '../../../libs/core/festivals/useTextContext';
import { useCalendarNames } from '../../../libs/core/hooks/useCalendarNames';
import { useToday } from '../../../libs/core/hooks/useClock';
import { useProfile } from '../../../libs/core/hooks/useProfile';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import { runSteps } from '../../../libs/core/runSteps';
import { computeDaySummary } from '../../../libs/panchang';
import type { RootParams } from '../../navigation/routes';
import { CalendarDay } from './CalendarDay';
import { CalendarLegend } from './CalendarLegend';
import { SelectedDaySummary } from './SelectedDaySummary';

export function MonthCalendarScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootParams, 'MonthCalendar'>): ReactElement {
  const context = useTextContext();
  const { t } = context;
  const { haptics } = useServices();
  const { city, tradition } = useProfile();
  const names = useCalendarNames();
  const today = useToday();
  // A new month's cells render in slices that fit a frame.
  const selectedDate = useDeferredValue(route.params.date);
  const monthStart = getMonthStart(selectedDate);
  const cells = useMemo(
    () => createMonthCells(monthStart, context, names),
    [monthStart, context, names],
  );
  const lunarMonthNames = [monthStart, getMonthEnd(selectedDate)].map(date =>
    names.getLunarMonthName(
      computeDaySummary(date, city).lunarMonth,
      tradition,
    ),
  );

  useEffect(() => {
    const timer = setTimeout(() =>
      runSteps(preloadAdjacentMonths(monthStart, city)),
    );
    return () => clearTimeout(timer);
  }, [monthStart, city]);

  const selectDate = useCallback(
    (date: string) => {
      haptics.trigger('selection');
      navigation.setParams({ date });
    },
    [haptics, navigation],
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('panchang.calendar')}
          actions={
            <PillButton
              label={t('common.today')}
              onPress={() => selectDate(today)}
            >
              <AppText variant="label" color="accent">
                {t('common.today')}
              </AppText>
            </PillButton>
          }
        />
      }
      footer={
        <Button
          label={t('panchang.openDay')}
          onPress={() =>
            navigation.navigate('PanchangDay', route.params, { pop: true })
          }
        />
      }
    >
      <MonthGrid
        date={selectedDate}
        subtitle={[...new Set(lunarMonthNames)].join(' – ')}
        onMonthChange={selectDate}
        renderDay={date => (
          <CalendarDay
            cell={cells[date]}
            isToday={date === today}
            isSelected={date === selectedDate}
            isSouthernHemisphere={city.lat < 0}
            onSelect={selectDate}
          />
        )}
      >
        <CalendarLegend />
      </MonthGrid>
      <SelectedDaySummary date={selectedDate} />
    </Screen>
  );
}
