import { useMemo } from 'react';

import { useCurrentMinute } from '../../../libs/core/hooks/useClock';
import { useCity } from '../../../libs/core/hooks/useProfile';
import type { Reminder } from '../../../libs/core/reminders/reminder';
import {
  getCurrentEvent,
  type ReminderEvent,
} from '../../../libs/core/reminders/reminderEvents';

/** Returns the reminder's next event, or its last one if its notification time has passed. */
export function useCurrentEvent(reminder: Reminder): {
  event: ReminderEvent;
  hasPassed: boolean;
} {
  const city = useCity();
  const nowMs = useCurrentMinute();
  return useMemo(() => {
    const event = getCurrentEvent(reminder, city, nowMs);
    return { event, hasPassed: event.fireAt <= nowMs };
  }, [reminder, city, nowMs]);
}
