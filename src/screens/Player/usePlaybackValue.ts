import type { Playback } from '../../../libs/core/playback/playback';
import { useAppSelector } from '../../../libs/redux/hooks';

/**
 * Returns `selectValue` of the current playback, or `fallback` when there is none. The playback
 * changes four times a second, and the component renders again only when the value does.
 */
export function usePlaybackValue<Value>(
  selectValue: (playback: Playback) => Value,
  fallback: Value,
): Value {
  return useAppSelector(({ player: { playback } }) =>
    playback ? selectValue(playback) : fallback,
  );
}
