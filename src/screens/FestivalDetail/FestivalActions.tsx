import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../libs/components/Button/Button';
import { Sheet } from '../../../libs/components/Sheet/Sheet';
import { getOccurrenceName } from '../../../libs/core/festivals/festivalNames';
import { useTextContext } from '../../../libs/core/festivals/useTextContext';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import { createFestivalReminder } from '../../../libs/core/reminders/defaultReminders';
import type { Reminder } from '../../../libs/core/reminders/reminder';
import type { FestivalDetails } from '../../../libs/panchang';
import { CARD_GAP, SCREEN_MARGIN } from '../../../libs/styles';
import { useAppNavigation } from '../../navigation/routes';
import { ReminderEditor } from '../Reminders/ReminderEditor';

export function FestivalActions({
  details,
}: {
  details: FestivalDetails;
}): ReactElement {
  const { t, city, language } = useTextContext();
  const { clock, device } = useServices();
  const navigation = useAppNavigation();
  const [draft, setDraft] = useState<Reminder | null>(null);
  const closeEditor = (): void => setDraft(null);
  return (
    <View style={styles.actions}>
      <Button
        icon="chat-outline"
        label={t('festivals.detail.ask')}
        style={styles.button}
        onPress={() =>
          navigation.navigate('Conversation', {
            draft: t('festivals.detail.askDraft', {
              name: getOccurrenceName(details, language),
            }),
          })
        }
      />
      <Button
        icon="bell-plus-outline"
        variant="tonal"
        label={t('festivals.detail.remind')}
        style={styles.button}
        onPress={() =>
          setDraft(
            createFestivalReminder(
              device.createUuid(),
              details,
              city,
              clock.getTime(),
            ),
          )
        }
      />
      {draft && (
        <Sheet title={t('reminders.add')} onClose={closeEditor}>
          <ReminderEditor reminder={draft} onClose={closeEditor} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: CARD_GAP,
  },
  button: { flexGrow: 1, paddingHorizontal: 10 },
});
