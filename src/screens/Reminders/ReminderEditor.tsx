import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../libs/components/Button/Button';
import { ListRow } from '../../../libs/components/List/ListRow';
import { listFestivalEvents } from '../../../libs/core/festivals/festivalEvents';
import { getEventLabel } from '../../../libs/core/festivals/festivalTexts';
import { useTextContext } from '../../../libs/core/festivals/useTextContext';
import { useToday } from '../../../libs/core/hooks/useClock';
import type { Reminder } from '../../../libs/core/reminders/reminder';
import {
  describeReminderEvent,
  describeRepetition,
  getEventTitle,
} from '../../../libs/core/reminders/reminderTexts';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectReminder } from '../../../libs/redux/reducers/remindersSlice';
import { LeadField } from './LeadField';
import { ReminderIcon } from './ReminderIcon';
import { SegmentedField } from './SegmentedField';
import { useCurrentEvent } from './useCurrentEvent';
import { useReminderActions } from './useReminderActions';

interface ReminderEditorProps {
  /** A stored reminder, or the defaults of a new one. */
  reminder: Reminder;
  onClose: () => void;
}

/** The content of a sheet that adds or edits a festival, rahukaal or routine reminder. */
export function ReminderEditor({
  reminder,
  onClose,
}: ReminderEditorProps): ReactElement {
  const context = useTextContext();
  const { t, city } = context;
  const { saveReminder, deleteReminder } = useReminderActions();
  const isStored = useAppSelector(
    state => !!selectReminder(state, reminder.id),
  );
  const [draft, setDraft] = useState(reminder);
  const today = useToday();
  const { event, hasPassed } = useCurrentEvent(draft);
  const { festival } = event;
  const festivalEvents = festival
    ? listFestivalEvents(festival.details, city)
    : [];
  const oneOffDate = ('date' in reminder && reminder.date) || event.date;
  return (
    <>
      <View style={styles.subject}>
        <ListRow
          leading={<ReminderIcon reminder={draft} />}
          title={getEventTitle(event, context)}
          subtitle={describeReminderEvent(event, context, today)}
        />
      </View>
      {draft.kind === 'festival' && festival && festivalEvents.length > 1 && (
        <SegmentedField
          label={t('reminders.eventLabel')}
          segments={festivalEvents.map(({ kind }) => ({
            value: kind,
            label: getEventLabel(draft.festivalId, kind, context),
          }))}
          value={festival.eventKind}
          onChange={eventKind => setDraft({ ...draft, eventKind })}
        />
      )}
      {(draft.kind === 'festival' || draft.kind === 'rahukaal') && (
        <SegmentedField
          label={t('reminders.repeatLabel')}
          segments={[
            { value: 'once', label: t('reminders.once') },
            { value: 'repeat', label: describeRepetition(draft, context) },
          ]}
          value={draft.date === null ? 'repeat' : 'once'}
          onChange={value =>
            setDraft({ ...draft, date: value === 'once' ? oneOffDate : null })
          }
        />
      )}
      <LeadField
        leadMinutes={draft.leadMinutes}
        event={event}
        onChange={leadMinutes => setDraft({ ...draft, leadMinutes })}
      />
      <Button
        label={t('reminders.save')}
        isDisabled={hasPassed}
        onPress={() => {
          onClose();
          void saveReminder(draft);
        }}
      />
      {isStored && (
        <Button
          label={t('reminders.delete')}
          variant="text"
          onPress={() => {
            onClose();
            deleteReminder(reminder);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  subject: { marginHorizontal: -16, marginVertical: -10 },
});
