import { getEpochDay } from '../../libs/core/routine/streak';
import {
  routineSlice,
  type RoutineState,
} from '../../libs/redux/reducers/routineSlice';

/** Returns `dayCount` consecutive epoch days that end on `endDate`. */
export function listEpochDays(endDate: string, dayCount: number) {
  const firstDay = getEpochDay(endDate) - dayCount + 1;
  return Array.from({ length: dayCount }, (_, index) => firstDay + index);
}

/** A stored routine whose items have their titles as IDs. */
export function createRoutineState(
  titles: string[],
  overrides: Partial<RoutineState> = {},
): RoutineState {
  return {
    ...routineSlice.getInitialState(),
    items: titles.map(title => ({ id: title, title, trackId: null })),
    ...overrides,
  };
}
