import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  type ButtonProps,
} from '../../../libs/components/Button/Button';
import { getVerseMeaning, type Verse } from '../../../libs/core/gita/verses';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { useReadAloud } from '../../../libs/core/hooks/useReadAloud';
import { isRunning } from '../../../libs/core/playback/playback';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import { getLocalizedField } from '../../../libs/localization';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { pausePlayback } from '../../../libs/redux/thunks/playerThunks';
import { usePlaybackValue } from '../Player/usePlaybackValue';

interface ReadAloudButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  verse: Verse;
}

/** Reads the verse's meaning and lesson until its screen loses focus. It never speaks over a track. */
export function ReadAloudButton({
  verse,
  ...buttonProps
}: ReadAloudButtonProps): ReactElement {
  const { t } = useTranslation();
  const { speech } = useServices();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const isTrackPlaying = usePlaybackValue(isRunning, false);
  const text = `${getVerseMeaning(verse, language)}\n\n${getLocalizedField(verse, 'lesson', language)}`;
  const { isReading, toggleReading } = useReadAloud(
    useIsFocused() ? text : '',
    language,
  );

  useEffect(() => {
    if (isReading && isTrackPlaying) {
      speech.stop();
    }
  }, [isReading, isTrackPlaying, speech]);

  return (
    <Button
      {...buttonProps}
      isSmall
      icon={isReading ? 'stop' : 'volume-high'}
      label={t(isReading ? 'common.readAloud.stop' : 'common.readAloud.start')}
      onPress={() => {
        if (isTrackPlaying) {
          dispatch(pausePlayback());
        }
        toggleReading();
      }}
    />
  );
}
