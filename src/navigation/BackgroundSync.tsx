import { useEffect } from 'react';

import { useToday } from '../../libs/core/hooks/useClock';
import { useOnResume } from '../../libs/core/hooks/useOnResume';
import { useAppDispatch } from '../../libs/redux/hooks';
import { refreshInstallStatus } from '../../libs/redux/thunks/installThunks';
import { useConversationSync } from '../screens/Ask/useConversationSync';
import { useSubscriptionSync } from '../screens/Paywall/useSubscriptionSync';
import { usePlaybackSync } from '../screens/Player/usePlaybackSync';
import { useReminderSync } from '../screens/Reminders/useReminderSync';
import { useTimeZoneChangeSync } from '../screens/Routine/useTimeZoneChangeSync';

/** Runs the work that belongs to no screen, for as long as there is a profile. */
export function BackgroundSync(): null {
  const dispatch = useAppDispatch();
  const today = useToday();

  useOnResume(() => dispatch(refreshInstallStatus()));
  // The quota starts again on each new date.
  useEffect(() => {
    dispatch(refreshInstallStatus());
  }, [dispatch, today]);

  useConversationSync();
  usePlaybackSync();
  useReminderSync();
  useSubscriptionSync();
  useTimeZoneChangeSync();
  return null;
}
