import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { IconButton } from '../../../libs/components/Button/IconButton';
import { useShowToast } from '../../../libs/components/Feedback/ToastHost';
import { DateTimePrompt } from '../../../libs/components/Form/DateTimePrompt';
import { Touchable } from '../../../libs/components/Touchable/Touchable';
import { useCalendarNames } from '../../../libs/core/hooks/useCalendarNames';
import { useToday } from '../../../libs/core/hooks/useClock';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import { useProfile } from '../../../libs/core/hooks/useProfile';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import {
  addDays,
  FIRST_SUPPORTED_DATE,
  isSupportedDate,
  LAST_SUPPORTED_DATE,
  type PanchangDay,
} from '../../../libs/panchang';

interface DateSwitcherProps {
  day: PanchangDay;
  /** Ahead of `day.date` while a day renders. The arrows step from it, so that quick taps add up. */
  requestedDate: string;
  onDateChange: (date: string) => void;
}

export function DateSwitcher({
  day,
  requestedDate,
  onDateChange,
}: DateSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useShowToast();
  const { tradition } = useProfile();
  const { formatDate } = useFormatters();
  const { getLunarMonthName } = useCalendarNames();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isThisYear = day.date.slice(0, 4) === useToday().slice(0, 4);
  const dateText = formatDate(
    day.date,
    isThisYear ? 'weekdayDayMonth' : 'weekdayDayMonthYear',
  );
  const lunarDateText = t('panchang.lunarDate', {
    month: getLunarMonthName(day.lunarMonth, tradition),
    paksha: t(`calendar.paksha.${day.paksha}`),
    samvat: day.lunarMonth.vikramSamvat,
  });

  function selectDate(date: string): void {
    if (isSupportedDate(date)) {
      haptics.trigger('selection');
      onDateChange(date);
    } else {
      showToast({ message: t('panchang.dateOutOfRange'), isError: true });
    }
  }

  return (
    <View style={styles.switcher}>
      <IconButton
        icon="chevron-left"
        label={t('panchang.previousDay')}
        variant="plain"
        color="accent"
        onPress={() => selectDate(addDays(requestedDate, -1))}
      />
      <Touchable
        aria-label={`${dateText}. ${lunarDateText}. ${t('panchang.pickDate')}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.date}
      >
        <AppText variant="headline" align="center">
          {dateText}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary" align="center">
          {lunarDateText}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('panchang.nextDay')}
        variant="plain"
        color="accent"
        onPress={() => selectDate(addDays(requestedDate, 1))}
      />
      {isPickerOpen && (
        <DateTimePrompt
          title={t('panchang.pickDate')}
          mode="date"
          initialValue={day.date}
          minimumDate={FIRST_SUPPORTED_DATE}
          maximumDate={LAST_SUPPORTED_DATE}
          onConfirm={selectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center' },
  date: { flex: 1 },
});
