import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../libs/components/Button/IconButton';
import { Screen } from '../../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import { getCityLabel } from '../../../libs/core/format/cityNames';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { usePanchangDetails } from '../../../libs/core/hooks/usePanchangDetails';
import { useCity } from '../../../libs/core/hooks/useProfile';
import type { RootParams } from '../../navigation/routes';
import { AddDayReminderButton } from '../Reminders/AddDayReminderButton';
import { DateSwitcher } from './DateSwitcher';
import { DaySections } from './DaySections';
import { Glossary } from './Glossary';

export function PanchangDayScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootParams, 'PanchangDay'>): ReactElement {
  const { t } = useTranslation();
  const { formatTimeZone } = useFormatters();
  const cityLabel = getCityLabel(useCity(), useLanguage());
  const { date } = route.params;
  // A new day's 30 rows render in slices that fit a frame, and appear together with its heading.
  const day = usePanchangDetails(useDeferredValue(date));
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('panchang.title')}
          subtitle={`${cityLabel} · ${formatTimeZone(day.sunrise)}`}
          actions={
            <IconButton
              icon="calendar-month-outline"
              label={t('panchang.calendar')}
              onPress={() =>
                navigation.navigate('MonthCalendar', { date }, { pop: true })
              }
            />
          }
        />
      }
      footer={<AddDayReminderButton date={date} />}
    >
      <DateSwitcher
        day={day}
        requestedDate={date}
        onDateChange={newDate => navigation.setParams({ date: newDate })}
      />
      <DaySections day={day} />
      <Glossary />
    </Screen>
  );
}
