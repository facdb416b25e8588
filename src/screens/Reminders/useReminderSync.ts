import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { useCity } from '../../../libs/core/hooks/useProfile';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import type { NotificationEvent } from '../../../libs/core/services';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectReminders } from '../../../libs/redux/reducers/remindersSlice';
import { useAppNavigation } from '../../navigation/routes';
import { useScheduleNotifications } from './useScheduleNotifications';

/** Keeps the pending notifications current, and opens the subject of a pressed one. */
export function useReminderSync(): void {
  const { notifications } = useServices();
  const navigation = useAppNavigation();
  const reminders = useAppSelector(selectReminders);
  const city = useCity();
  const language = useLanguage();
  const scheduleNotifications = useEffectEvent(useScheduleNotifications());

  const openSubject = useEffectEvent(
    ({ kind, date, festivalId }: NotificationEvent['data']) => {
      if (kind === 'festival') {
        navigation.navigate('FestivalDetail', { festivalId, date });
      } else if (kind === 'rahukaal') {
        navigation.navigate('PanchangDay', { date }, { pop: true });
      } else {
        const screen = kind === 'routine' ? 'Routine' : 'Reminders';
        navigation.navigate(
          'Tabs',
          { screen: 'TodayTab', params: { screen, initial: false, pop: true } },
          { pop: true },
        );
      }
    },
  );

  useEffect(() => {
    void scheduleNotifications();
  }, [reminders, city, language]);

  useEffect(() => {
    const appStateSubscription = AppState.addEventListener(
      'change',
      status => status === 'active' && scheduleNotifications(),
    );
    const unsubscribe = notifications.subscribe(({ type, data }) =>
      type === 'pressed' ? openSubject(data) : scheduleNotifications(),
    );
    return () => {
      appStateSubscription.remove();
      unsubscribe();
    };
  }, [notifications]);
}
