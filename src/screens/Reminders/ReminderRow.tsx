import { type ReactElement, useMemo, useState } from 'react';

import { Badge } from '../../../libs/components/Chip/Badge';
import { Toggle } from '../../../libs/components/Form/Toggle';
import { ListRow } from '../../../libs/components/List/ListRow';
import {
  SwipeToDelete,
  useDeleteAction,
} from '../../../libs/components/List/SwipeToDelete';
import { Sheet } from '../../../libs/components/Sheet/Sheet';
import { useTextContext } from '../../../libs/core/festivals/useTextContext';
import { useCurrentMinute, useToday } from '../../../libs/core/hooks/useClock';
import type { Reminder } from '../../../libs/core/reminders/reminder';
import { getUpcomingEvent } from '../../../libs/core/reminders/reminderEvents';
import {
  describeReminderEvent,
  describeRule,
  getEventTitle,
} from '../../../libs/core/reminders/reminderTexts';
import { useTheme } from '../../../libs/styles';
import { useAppNavigation } from '../../navigation/routes';
import { ReminderEditor } from './ReminderEditor';
import { ReminderIcon } from './ReminderIcon';
import { useCurrentEvent } from './useCurrentEvent';
import { useReminderActions } from './useReminderActions';

export function ReminderRow({
  reminder,
}: {
  reminder: Reminder;
}): ReactElement {
  const context = useTextContext();
  const { t, city } = context;
  const { isLargeText } = useTheme();
  const navigation = useAppNavigation();
  const { saveReminder, disableReminder, deleteReminder } =
    useReminderActions();
  const deleteAction = useDeleteAction(() => deleteReminder(reminder));
  const today = useToday();
  const nowMs = useCurrentMinute();
  const event = useMemo(
    () => getUpcomingEvent(reminder, city, nowMs),
    [reminder, city, nowMs],
  );
  const { hasPassed } = useCurrentEvent(reminder);
  const [editedReminder, setEditedReminder] = useState<Reminder | null>(null);
  const closeEditor = (): void => setEditedReminder(null);
  const title = getEventTitle(event, context);

  function editReminder(): void {
    const { kind, id } = reminder;
    if (kind === 'custom' || kind === 'yearlyTithi') {
      navigation.navigate('ReminderForm', { kind, reminderId: id });
    } else {
      setEditedReminder(reminder);
    }
  }

  return (
    <>
      <SwipeToDelete itemName={title} onDelete={() => deleteReminder(reminder)}>
        <ListRow
          {...deleteAction}
          title={title}
          subtitle={[
            describeReminderEvent(event, context, today),
            describeRule(reminder, context),
          ]
            .filter(Boolean)
            .join('\n')}
          leading={!isLargeText && <ReminderIcon reminder={reminder} />}
          onPress={editReminder}
          controls={
            hasPassed ? (
              <Badge label={t('reminders.passed')} />
            ) : (
              <Toggle
                label={t('reminders.toggle', { title })}
                isOn={reminder.isEnabled}
                onChange={isOn =>
                  isOn ? saveReminder(reminder) : disableReminder(reminder)
                }
              />
            )
          }
        />
      </SwipeToDelete>
      {editedReminder && (
        <Sheet title={t('reminders.edit')} onClose={closeEditor}>
          <ReminderEditor reminder={editedReminder} onClose={closeEditor} />
        </Sheet>
      )}
    </>
  );
}
