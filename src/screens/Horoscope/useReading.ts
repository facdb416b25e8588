import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useGetHoroscopeQuery } from '../../../libs/api/horoscopeApi';
import { useIsOnline } from '../../../libs/core/hooks/useIsOnline';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { useOnResume } from '../../../libs/core/hooks/useOnResume';
import type { Reading } from '../../../libs/core/horoscope/reading';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { selectLastReading } from '../../../libs/redux/reducers/horoscopeSlice';
import { watchHoroscopeUpdates } from '../../../libs/redux/thunks/horoscopeThunks';

interface ReadingState {
  /** The reading for the date or, after a failed request, an earlier one that was stored. */
  reading: Reading | undefined;
  error: { code?: string } | undefined;
  isFetching: boolean;
  retry: () => void;
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Calls `refetch` when the server announces `date`, while `isAwaited` and the screen can be seen. */
function useAnnouncements(
  date: string,
  isAwaited: boolean,
  refetch: () => void,
): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  const isWatching = isAwaited && isFocused && isOnline && isInForeground;
  const onAnnouncement = useEffectEvent(refetch);
  useEffect(() => {
    if (isWatching) {
      return dispatch(watchHoroscopeUpdates(date, () => onAnnouncement()));
    }
  }, [dispatch, date, isWatching]);
}

export function useReading(sign: number, date: string): ReadingState {
  const language = useLanguage();
  const lastReading = useAppSelector(state =>
    selectLastReading(state, sign, language),
  );
  const isCurrent = lastReading?.date === date;
  // The model's text never changes, so it needs neither a request nor the WebSocket.
  const isFinal = isCurrent && !lastReading.isFallback;
  const { error, isFetching, refetch } = useGetHoroscopeQuery(
    isFinal ? skipToken : { sign, date, lang: language },
    { refetchOnMountOrArgChange: true },
  );
  function retry(): void {
    if (!isFinal) {
      refetch();
    }
  }
  useOnResume(retry);
  const isSettled = isCurrent || error !== undefined;
  useAnnouncements(date, isSettled && !isFinal, retry);
  return {
    reading: isSettled ? lastReading : undefined,
    error,
    isFetching,
    retry,
  };
}
