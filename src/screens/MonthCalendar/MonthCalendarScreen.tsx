import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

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
import { useCalendarNames } from '../../../libs/core/hooks/useCalendarNames';
import { useToday } from '../../../libs/core/hooks/useClock';
import { useProfile } from '../../../libs/core/hooks/useProfile';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import { computeDaySummary } from '../../../libs/panchang';
import type { RootParams } from '../../navigation/routes';
import { CalendarDay } from './CalendarDay';
import { CalendarLegend } from './CalendarLegend';
import { SelectedDaySummary } from './SelectedDaySummary';
import { useMonthMarkers } from './useMonthMarkers';

export function MonthCalendarScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootParams, 'MonthCalendar'>): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { city, tradition } = useProfile();
  const { getLunarMonthName } = useCalendarNames();
  const today = useToday();
  const selectedDate = route.params.date;
  const markers = useMonthMarkers(selectedDate);
  const lunarMonthNames = [
    getMonthStart(selectedDate),
    getMonthEnd(selectedDate),
  ].map(date =>
    getLunarMonthName(computeDaySummary(date, city).lunarMonth, tradition),
  );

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
            navigation.navigate(
              'PanchangDay',
              { date: selectedDate },
              { pop: true },
            )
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
            date={date}
            isToday={date === today}
            isSelected={date === selectedDate}
            marker={markers.get(date)}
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
