import {
  createSelector,
  createSlice,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  type DayLog,
  dayLogSchema,
  hasListenedEnough,
  isDayCounted,
} from '../../core/routine/dayLog';
import {
  type RoutineItem,
  routineItemSchema,
} from '../../core/routine/routineItem';
import {
  calculateStreak,
  getEpochDay,
  MAX_ZONE_DIFFERENCE_DAYS,
  type StreakHistory,
} from '../../core/routine/streak';
import {
  applyTimeZoneChange,
  type TimeZoneChange,
  timeZoneHistorySchema,
} from '../../core/routine/timeZoneHistory';
import { listeningRecorded } from '../listeningRecorded';
import type { SlicePersistence } from '../persistence/persistSlice';

/** Today, and each date that a change of time zone can make today again. */
const MAX_DAY_LOG_COUNT = MAX_ZONE_DIFFERENCE_DAYS + 1;
const NO_ITEM_IDS: string[] = [];

const stateSchema = z.object({
  /** In display order. */
  items: z.array(routineItemSchema),
  /** The logs that were changed last. Of an older day, only its entry in `countedDays` remains. */
  recentDayLogs: z.array(dayLogSchema),
  countedDays: z.array(z.int()),
  timeZoneHistory: timeZoneHistorySchema,
});

export type RoutineState = z.infer<typeof stateSchema>;

const initialState: RoutineState = {
  items: [],
  recentDayLogs: [],
  countedDays: [],
  timeZoneHistory: { skippedDays: [], recentDepartures: [] },
};

function findDayLog(state: RoutineState, date: string): DayLog | undefined {
  return state.recentDayLogs.find(dayLog => dayLog.date === date);
}

/** Stores the log of `date` with the result of `getChanges`, and updates `countedDays` to match. */
function updateDayLog(
  state: RoutineState,
  date: string,
  getChanges: (dayLog: DayLog) => Partial<DayLog>,
): void {
  const previousLog = findDayLog(state, date) ?? {
    date,
    completedItemIds: [],
    listenedSecByTrackId: {},
  };
  const dayLog = { ...previousLog, ...getChanges(previousLog) };
  state.recentDayLogs = [
    ...state.recentDayLogs.filter(otherLog => otherLog.date !== date),
    dayLog,
  ].slice(-MAX_DAY_LOG_COUNT);

  if (isDayCounted(dayLog) !== isDayCounted(previousLog)) {
    const day = getEpochDay(date);
    // `original` avoids one Immer proxy call for each day of the history.
    const otherDays = original(state.countedDays)!.filter(
      countedDay => countedDay !== day,
    );
    state.countedDays = isDayCounted(dayLog) ? [...otherDays, day] : otherDays;
  }
}

const getStreakHistory = createSelector(
  [
    (state: RoutineState) => state.countedDays,
    (state: RoutineState) => state.timeZoneHistory.skippedDays,
  ],
  (countedDays, skippedDays): StreakHistory => ({
    countedDays: new Set(countedDays),
    skippedDays: new Set(skippedDays),
  }),
);

export const routineSlice = createSlice({
  name: 'routine',
  initialState,
  reducers: {
    /** Appends the item, or replaces the one with its ID. */
    routineItemSaved({ items }, { payload: item }: PayloadAction<RoutineItem>) {
      const index = items.findIndex(({ id }) => id === item.id);
      items[index === -1 ? items.length : index] = item;
    },
    routineItemDeleted(state, { payload: itemId }: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== itemId);
    },
    routineItemMoved(
      { items },
      { payload }: PayloadAction<{ fromIndex: number; toIndex: number }>,
    ) {
      items.splice(payload.toIndex, 0, ...items.splice(payload.fromIndex, 1));
    },
    itemCompletionChanged(
      state,
      {
        payload: { date, itemId, isCompleted },
      }: PayloadAction<{ date: string; itemId: string; isCompleted: boolean }>,
    ) {
      updateDayLog(state, date, ({ completedItemIds }) => {
        const otherIds = completedItemIds.filter(id => id !== itemId);
        return {
          completedItemIds: isCompleted ? [...otherIds, itemId] : otherIds,
        };
      });
    },
    timeZoneChanged(state, { payload }: PayloadAction<TimeZoneChange>) {
      state.timeZoneHistory = applyTimeZoneChange(
        state.timeZoneHistory,
        payload,
      );
    },
  },
  extraReducers(builder) {
    builder.addCase(
      listeningRecorded,
      (state, { payload: { date, trackId, seconds } }) => {
        const dayLog = findDayLog(state, date);
        // Further listening changes nothing, and would write to storage every few seconds.
        if (!dayLog || !hasListenedEnough(dayLog)) {
          updateDayLog(state, date, ({ listenedSecByTrackId }) => ({
            listenedSecByTrackId: {
              ...listenedSecByTrackId,
              [trackId]: (listenedSecByTrackId[trackId] ?? 0) + seconds,
            },
          }));
        }
      },
    );
  },
  selectors: {
    selectRoutineItems: state => state.items,
    selectCompletedItemIds: (state, date: string) =>
      findDayLog(state, date)?.completedItemIds ?? NO_ITEM_IDS,
    selectCountedDays: state => getStreakHistory(state).countedDays,
    selectIsDateCounted: (state, date: string) =>
      getStreakHistory(state).countedDays.has(getEpochDay(date)),
    selectStreak: createSelector(
      [getStreakHistory, (_state: RoutineState, today: string) => today],
      calculateStreak,
    ),
  },
});

export const routinePersistence: SlicePersistence = {
  version: 1,
  schema: stateSchema,
};
export const {
  routineItemSaved,
  routineItemDeleted,
  routineItemMoved,
  itemCompletionChanged,
  timeZoneChanged,
} = routineSlice.actions;
export const {
  selectRoutineItems,
  selectCompletedItemIds,
  selectCountedDays,
  selectIsDateCounted,
  selectStreak,
} = routineSlice.selectors;
