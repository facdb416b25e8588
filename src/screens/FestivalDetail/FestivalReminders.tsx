import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../libs/components/List/ListCard';
import { SectionHeader } from '../../../libs/components/List/SectionHeader';
import { useCity } from '../../../libs/core/hooks/useProfile';
import {
  type FestivalDetails,
  findFestivalOccurrence,
} from '../../../libs/panchang';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectReminders } from '../../../libs/redux/reducers/remindersSlice';
import { ReminderRow } from '../Reminders/ReminderRow';

/** The reminders that announce this occurrence. */
export function FestivalReminders({
  details: { festivalId, date },
}: {
  details: FestivalDetails;
}): ReactElement | null {
  const { t } = useTranslation();
  const city = useCity();
  const reminders = useAppSelector(selectReminders).filter(
    reminder =>
      reminder.kind === 'festival' &&
      reminder.festivalId === festivalId &&
      (reminder.date === null ||
        findFestivalOccurrence({ festivalId, date: reminder.date }, city)
          ?.date === date),
  );
  if (reminders.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('festivals.detail.yourReminders')} isSubtle />
      <ListCard>
        {reminders.map(reminder => (
          <ReminderRow key={reminder.id} reminder={reminder} />
        ))}
      </ListCard>
    </>
  );
}
