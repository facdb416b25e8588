import { useEffect, useRef } from 'react';

import { useServices } from '../../../libs/core/providers/ServicesProvider';
import { useAppSelector } from '../../../libs/redux/hooks';
import {
  selectCompletedItemIds,
  selectIsDateCounted,
} from '../../../libs/redux/reducers/routineSlice';

/** Triggers the success haptic when listening first counts `today`. Completing an item triggers its own. */
export function useListeningHaptic(today: string): void {
  const { haptics } = useServices();
  const isCounted = useAppSelector(state => selectIsDateCounted(state, today));
  const hasCompletedItem = useAppSelector(
    state => selectCompletedItemIds(state, today).length > 0,
  );
  const uncountedDate = useRef<string | null>(null);
  useEffect(() => {
    if (isCounted && !hasCompletedItem && uncountedDate.current === today) {
      haptics.trigger('notificationSuccess');
    }
    uncountedDate.current = isCounted ? null : today;
  }, [haptics, hasCompletedItem, isCounted, today]);
}
