import { useTranslation } from 'react-i18next';

import { getRepetitionNumber } from '../../../libs/core/playback/playback';
import { usePlaybackValue } from './usePlaybackValue';

/** Returns "27 of 108", or undefined for a track that plays once. */
export function useRepetitionText(): string | undefined {
  const { t } = useTranslation();
  const number = usePlaybackValue(getRepetitionNumber, 1);
  const total = usePlaybackValue(playback => playback.loopCount, 1);
  return total > 1
    ? t('listen.player.repetition', { number, total })
    : undefined;
}
