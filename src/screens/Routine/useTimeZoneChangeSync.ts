import { useLayoutEffect, useRef } from 'react';

import { useCity } from '../../../libs/core/hooks/useProfile';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { timeZoneChanged } from '../../../libs/redux/reducers/routineSlice';

/** Records each change of the profile's time zone. The layout effect runs before a broken streak could be drawn. */
export function useTimeZoneChangeSync(): void {
  const { clock } = useServices();
  const { timeZone } = useCity();
  const dispatch = useAppDispatch();
  const recordedTimeZone = useRef(timeZone);
  useLayoutEffect(() => {
    const previousTimeZone = recordedTimeZone.current;
    if (previousTimeZone !== timeZone) {
      recordedTimeZone.current = timeZone;
      const instantMs = clock.getTime();
      dispatch(timeZoneChanged({ instantMs, previousTimeZone, timeZone }));
    }
  }, [clock, dispatch, timeZone]);
}
