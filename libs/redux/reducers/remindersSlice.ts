import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  getRuleKey,
  type Reminder,
  type ReminderOfKind,
  reminderSchema,
} from '../../core/reminders/reminder';
import type { SlicePersistence } from '../persistence/persistSlice';

const stateSchema = z.object({ reminders: z.array(reminderSchema) });

type RemindersState = z.infer<typeof stateSchema>;
type RoutineReminder = ReminderOfKind<'routine'>;

const initialState: RemindersState = { reminders: [] };

function getRoutineReminderId(routineItemId: string): string {
  return `routine:${routineItemId}`;
}

function upsertReminder(state: RemindersState, reminder: Reminder): void {
  const index = state.reminders.findIndex(({ id }) => id === reminder.id);
  state.reminders[index === -1 ? state.reminders.length : index] = reminder;
}

function deleteReminder(state: RemindersState, reminderId: string): void {
  state.reminders = state.reminders.filter(({ id }) => id !== reminderId);
}

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    /** Adds the reminder, or replaces the one with its ID or with the same rule. */
    reminderSaved(state, { payload }: PayloadAction<Reminder>) {
      const ruleKey = getRuleKey(payload);
      state.reminders = state.reminders.filter(
        reminder =>
          reminder.id === payload.id ||
          reminder.kind !== payload.kind ||
          getRuleKey(reminder) !== ruleKey,
      );
      upsertReminder(state, payload);
    },
    reminderDeleted(state, { payload }: PayloadAction<Reminder['id']>) {
      deleteReminder(state, payload);
    },
    /** Sets and enables the one daily reminder of a routine item. */
    routineReminderSaved(
      state,
      {
        payload,
      }: PayloadAction<
        Pick<RoutineReminder, 'routineItemId' | 'title' | 'time'>
      >,
    ) {
      const id = getRoutineReminderId(payload.routineItemId);
      upsertReminder(state, {
        ...payload,
        id,
        kind: 'routine',
        leadMinutes:
          state.reminders.find(reminder => reminder.id === id)?.leadMinutes ??
          0,
        isEnabled: true,
      });
    },
    routineReminderDeleted(
      state,
      { payload: routineItemId }: PayloadAction<string>,
    ) {
      deleteReminder(state, getRoutineReminderId(routineItemId));
    },
  },
  selectors: {
    selectReminders: state => state.reminders,
    selectReminder: (state, reminderId: string) =>
      state.reminders.find(({ id }) => id === reminderId),
    selectRoutineReminder: (state, routineItemId: string) =>
      state.reminders.find(
        (reminder): reminder is RoutineReminder =>
          reminder.id === getRoutineReminderId(routineItemId),
      ),
  },
});

export const remindersPersistence: SlicePersistence = {
  version: 1,
  schema: stateSchema,
};
export const {
  reminderSaved,
  reminderDeleted,
  routineReminderSaved,
  routineReminderDeleted,
} = remindersSlice.actions;
export const { selectReminder, selectReminders, selectRoutineReminder } =
  remindersSlice.selectors;
