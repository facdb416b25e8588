import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '../../../libs/components/Icon/Icon';
import { Touchable } from '../../../libs/components/Touchable/Touchable';
import type { Track } from '../../../libs/core/tracks/catalog';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { skipPlayback } from '../../../libs/redux/thunks/playerThunks';
import { createThemedStyles, RADII, useTheme } from '../../../libs/styles';
import { DownloadButton } from './DownloadButton';
import { SeekBar } from './SeekBar';
import { SleepTimerButton } from './SleepTimerButton';
import { TransportButton } from './TransportButton';
import { usePlaybackValue } from './usePlaybackValue';
import { usePlayToggle } from './usePlayToggle';

const SKIP_SEC = 10;

function PlayButton(): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { icon, label, onPress } = usePlayToggle();
  const isLoading = usePlaybackValue(({ phase }) => phase === 'loading', false);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      style={styles.playButton}
      onPress={onPress}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.onArtworkAccent} />
      ) : (
        <Icon name={icon} size={36} color="onArtworkAccent" />
      )}
    </Touchable>
  );
}

export function TransportControls({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  return (
    <View style={styles.controls}>
      <SeekBar />
      <View style={styles.buttons}>
        <SleepTimerButton />
        <TransportButton
          icon="rewind-10"
          label={t('listen.player.rewind')}
          onPress={() => dispatch(skipPlayback(-SKIP_SEC))}
        />
        <PlayButton />
        <TransportButton
          icon="fast-forward-10"
          label={t('listen.player.fastForward')}
          onPress={() => dispatch(skipPlayback(SKIP_SEC))}
        />
        <DownloadButton track={track} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: { gap: 6 },
  buttons: { flexDirection: 'row', alignItems: 'center' },
  playButton: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.sun,
  },
}));
