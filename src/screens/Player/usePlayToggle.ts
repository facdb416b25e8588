import { useTranslation } from 'react-i18next';

import type { IconButtonProps } from '../../../libs/components/Button/IconButton';
import { isRunning } from '../../../libs/core/playback/playback';
import { useAppDispatch } from '../../../libs/redux/hooks';
import {
  pausePlayback,
  resumePlayback,
} from '../../../libs/redux/thunks/playerThunks';
import { usePlaybackValue } from './usePlaybackValue';

/** Returns the props of a button that pauses or resumes the current track. */
export function usePlayToggle(): Pick<
  IconButtonProps,
  'icon' | 'label' | 'onPress'
> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const action = usePlaybackValue(isRunning, false) ? 'pause' : 'play';
  return {
    icon: action,
    label: t(`listen.player.${action}`),
    onPress: () =>
      action === 'pause'
        ? dispatch(pausePlayback())
        : dispatch(resumePlayback()),
  };
}
