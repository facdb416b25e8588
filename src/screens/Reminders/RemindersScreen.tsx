import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../libs/components/Button/IconButton';
import { EmptyState } from '../../../libs/components/Feedback/EmptyState';
import { Note } from '../../../libs/components/Feedback/Note';
import { CardList } from '../../../libs/components/List/CardList';
import { Screen } from '../../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import { useTextContext } from '../../../libs/core/festivals/useTextContext';
import { getCityLabel } from '../../../libs/core/format/cityNames';
import { useCurrentMinute } from '../../../libs/core/hooks/useClock';
import {
  getReminderGroup,
  sortReminders,
} from '../../../libs/core/reminders/sortReminders';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectReminders } from '../../../libs/redux/reducers/remindersSlice';
import { AddReminderMenu } from './AddReminderMenu';
import { DeliveryBanner } from './DeliveryBanner';
import { ReminderRow } from './ReminderRow';

export function RemindersScreen(): ReactElement {
  const { t, city, language } = useTextContext();
  const reminders = useAppSelector(selectReminders);
  const nowMs = useCurrentMinute();
  const sortedReminders = useMemo(
    () => sortReminders(reminders, city, nowMs),
    [reminders, city, nowMs],
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = (): void => setIsMenuOpen(true);
  const isEmpty = reminders.length === 0;
  return (
    <Screen
      isScrollable={isEmpty}
      header={
        <ScreenHeader
          title={t('reminders.title')}
          actions={
            <IconButton
              icon="plus"
              label={t('reminders.add')}
              onPress={openMenu}
            />
          }
        />
      }
    >
      {isEmpty ? (
        <EmptyState
          art="motif-diya"
          title={t('reminders.empty.title')}
          message={t('reminders.empty.message')}
          action={{
            label: t('reminders.add'),
            icon: 'bell-plus-outline',
            onPress: openMenu,
          }}
        />
      ) : (
        <CardList
          items={sortedReminders}
          hasSubtleTitles
          getKey={({ id }) => id}
          getSectionKey={getReminderGroup}
          getSectionTitle={reminder =>
            t(`reminders.groups.${getReminderGroup(reminder)}`)
          }
          // The key keeps a recycled cell from showing another row's swipe state.
          renderRow={reminder => (
            <ReminderRow key={reminder.id} reminder={reminder} />
          )}
          ListHeaderComponent={DeliveryBanner}
          ListFooterComponent={
            <View style={styles.footnote}>
              <Note
                isCentered
                text={t('reminders.footnote', {
                  city: getCityLabel(city, language),
                })}
              />
            </View>
          }
        />
      )}
      {isMenuOpen && <AddReminderMenu onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ footnote: { paddingTop: 16 } });
