import { isRoundComplete } from '../../core/routine/japa';
import type { RoutineItemForm } from '../../core/routine/routineItemForm';
import {
  beadCounted,
  beadUndone,
  getJapaProgress,
  itemCompletedByRound,
} from '../reducers/japaSlice';
import {
  reminderSaved,
  routineReminderDeleted,
  routineReminderSaved,
  selectRoutineReminder,
} from '../reducers/remindersSlice';
import {
  itemCompletionChanged,
  routineItemDeleted,
  routineItemSaved,
  selectCompletedItemIds,
  selectIsDateCounted,
} from '../reducers/routineSlice';
import type { AppThunk } from '../store';

/** Saves the item and its reminder. Without `itemId` it adds an item. */
export function saveRoutineItem(
  { title, trackId, reminderTime }: RoutineItemForm,
  itemId?: string,
): AppThunk {
  return (dispatch, getState, { services }) => {
    const id = itemId ?? services.device.createUuid();
    dispatch(routineItemSaved({ id, title, trackId }));

    const reminder = selectRoutineReminder(getState(), id);
    if (reminderTime === null) {
      dispatch(routineReminderDeleted(id));
    } else if (reminder?.time === reminderTime) {
      // A disabled reminder stays disabled unless its time changes.
      dispatch(reminderSaved({ ...reminder, title }));
    } else {
      dispatch(
        routineReminderSaved({ routineItemId: id, title, time: reminderTime }),
      );
    }
  };
}

export function deleteRoutineItem(itemId: string): AppThunk {
  return dispatch => {
    dispatch(routineItemDeleted(itemId));
    dispatch(routineReminderDeleted(itemId));
  };
}

export function toggleRoutineItem(itemId: string, date: string): AppThunk {
  return (dispatch, getState, { services }) => {
    const state = getState();
    const isCompleted = !selectCompletedItemIds(state, date).includes(itemId);
    dispatch(itemCompletionChanged({ date, itemId, isCompleted }));
    services.haptics.trigger(
      selectIsDateCounted(state, date) ? 'impactLight' : 'notificationSuccess',
    );
  };
}

/** Counts one bead. The last bead of a round also completes the chosen routine item. */
export function countBead(date: string): AppThunk {
  return (dispatch, getState, { services }) => {
    dispatch(beadCounted(date));
    const { japa } = getState();
    const hasRoundEnded = isRoundComplete(getJapaProgress(japa, date));
    services.haptics.trigger(
      hasRoundEnded ? 'notificationSuccess' : 'impactLight',
    );
    const itemId = japa.routineItemId;
    if (
      hasRoundEnded &&
      itemId !== null &&
      !selectCompletedItemIds(getState(), date).includes(itemId)
    ) {
      dispatch(itemCompletionChanged({ date, itemId, isCompleted: true }));
      dispatch(itemCompletedByRound(itemId));
    }
  };
}

/** Removes one bead. Reopening a round also reverts the completion of the item that it completed. */
export function undoBead(date: string): AppThunk {
  return (dispatch, getState, { services }) => {
    const { completedItem } = getJapaProgress(getState().japa, date);
    dispatch(beadUndone(date));
    services.haptics.trigger('selection');
    if (
      completedItem &&
      !getJapaProgress(getState().japa, date).completedItem
    ) {
      const { itemId } = completedItem;
      dispatch(itemCompletionChanged({ date, itemId, isCompleted: false }));
    }
  };
}
