import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../../libs/components/Icon/Icon';
import { IconBox } from '../../../libs/components/Icon/IconBox';
import { ListRow } from '../../../libs/components/List/ListRow';
import { Sheet } from '../../../libs/components/Sheet/Sheet';
import { listDayFestivals } from '../../../libs/core/festivals/dayFestivals';
import {
  getFestivalName,
  getOccurrenceName,
} from '../../../libs/core/festivals/festivalNames';
import { useTextContext } from '../../../libs/core/festivals/useTextContext';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import {
  createEkadashiReminder,
  createFestivalReminder,
  createRahukaalReminder,
} from '../../../libs/core/reminders/defaultReminders';
import type { Reminder } from '../../../libs/core/reminders/reminder';
import { useAppNavigation } from '../../navigation/routes';
import { REMINDER_ICONS } from './ReminderIcon';
import { ReminderEditor } from './ReminderEditor';

interface MenuOption {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

interface AddReminderMenuProps {
  /** Offers the subjects of this day instead of the recurring ones. */
  date?: string;
  onClose: () => void;
}

/** Asks what to be reminded of. The editor then replaces the options, since iOS presents one modal at a time. */
export function AddReminderMenu({
  date,
  onClose,
}: AddReminderMenuProps): ReactElement {
  const context = useTextContext();
  const { t, city, language } = context;
  const { clock, device } = useServices();
  const navigation = useAppNavigation();
  const [draft, setDraft] = useState<Reminder | null>(null);

  function createFormOption(kind: 'custom' | 'yearlyTithi'): MenuOption {
    return {
      icon: REMINDER_ICONS[kind].name,
      title: t(`reminders.options.${kind}`),
      subtitle: t(`reminders.options.${kind}Hint`),
      onPress() {
        onClose();
        navigation.navigate('ReminderForm', { kind, date });
      },
    };
  }

  function listFestivalOptions(): MenuOption[] {
    if (date) {
      return listDayFestivals(date, context).map(
        ({ occurrence, description }) => ({
          icon: 'calendar-star',
          title: getOccurrenceName(occurrence, language),
          subtitle: description,
          onPress: () =>
            setDraft(
              createFestivalReminder(
                device.createUuid(),
                occurrence,
                city,
                clock.getTime(),
              ),
            ),
        }),
      );
    }
    return [
      {
        icon: 'calendar-star',
        title: t('reminders.options.festival'),
        subtitle: t('reminders.options.festivalHint'),
        onPress() {
          onClose();
          navigation.navigate(
            'Tabs',
            { screen: 'FestivalsTab' },
            { pop: true },
          );
        },
      },
      {
        icon: 'sprout-outline',
        title: t('reminders.everyVrat', {
          name: getFestivalName('ekadashi', language),
        }),
        subtitle: t('reminders.options.ekadashiHint'),
        onPress: () => setDraft(createEkadashiReminder(device.createUuid())),
      },
    ];
  }

  if (draft) {
    return (
      <Sheet title={t('reminders.add')} onClose={onClose}>
        <ReminderEditor reminder={draft} onClose={onClose} />
      </Sheet>
    );
  }
  const options: MenuOption[] = [
    ...listFestivalOptions(),
    {
      icon: REMINDER_ICONS.rahukaal.name,
      title: t('calendar.terms.rahukaal'),
      subtitle: t('reminders.options.rahukaalHint'),
      onPress: () =>
        setDraft(createRahukaalReminder(device.createUuid(), date ?? null)),
    },
    createFormOption('custom'),
    createFormOption('yearlyTithi'),
  ];
  return (
    <Sheet title={t('reminders.add')} onClose={onClose}>
      <View style={styles.options}>
        {options.map(({ icon, ...option }) => (
          <ListRow
            key={option.title}
            leading={<IconBox name={icon} />}
            {...option}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { marginHorizontal: -16 } });
