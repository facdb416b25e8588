import { useEffect, useState } from 'react';

import { useToday } from '../../../libs/core/hooks/useClock';
import { useCity } from '../../../libs/core/hooks/useProfile';
import {
  addDays,
  addMonths,
  type FestivalOccurrence,
  getLocationKey,
  listFestivalOccurrences,
  type Location,
} from '../../../libs/panchang';

const MONTH_COUNT = 12;

interface Progress {
  /** The city and first date that `occurrences` holds for. */
  key: string;
  monthCount: number;
  occurrences: FestivalOccurrence[];
}

/** Lets a second screen start with the year that the first one computed. */
let lastCompleteYear: Progress | undefined;

function appendMonth(
  { key, monthCount, occurrences }: Progress,
  today: string,
  location: Location,
): Progress {
  const month = listFestivalOccurrences(
    addMonths(today, monthCount),
    addDays(addMonths(today, monthCount + 1), -1),
    location,
  );
  return {
    key,
    monthCount: monthCount + 1,
    occurrences: [...occurrences, ...month],
  };
}

/**
 * Returns the occurrences of the 12 months from today. A year takes several frames to compute,
 * so the first render has one month and each further month is a task of its own.
 */
export function useFestivalYear(): {
  occurrences: FestivalOccurrence[];
  isComplete: boolean;
} {
  const city = useCity();
  const today = useToday();
  const key = `${getLocationKey(city)},${today}`;
  const createProgress = (): Progress =>
    lastCompleteYear?.key === key
      ? lastCompleteYear
      : appendMonth({ key, monthCount: 0, occurrences: [] }, today, city);
  const [progress, setProgress] = useState(createProgress);
  if (progress.key !== key) {
    setProgress(createProgress());
  }
  const isComplete = progress.monthCount === MONTH_COUNT;

  useEffect(() => {
    if (isComplete) {
      lastCompleteYear = progress;
      return;
    }
    const timer = setTimeout(() =>
      setProgress(appendMonth(progress, today, city)),
    );
    return () => clearTimeout(timer);
  }, [isComplete, progress, today, city]);

  return { occurrences: progress.occurrences, isComplete };
}
