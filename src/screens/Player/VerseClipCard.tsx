import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Card } from '../../../libs/components/Card/Card';
import { Icon } from '../../../libs/components/Icon/Icon';
import { useIsPremium } from '../../../libs/core/hooks/useIsPremium';
import {
  getRemainingSec,
  isRunning,
} from '../../../libs/core/playback/playback';
import type { Track } from '../../../libs/core/tracks/catalog';
import { formatTrackTime } from '../../../libs/core/tracks/trackFormat';
import { isTrackLocked } from '../../../libs/core/tracks/tracks';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { pausePlayback } from '../../../libs/redux/thunks/playerThunks';
import { createThemedStyles, RADII } from '../../../libs/styles';
import { useTracks } from '../Listen/useTracks';
import { usePlaybackValue } from './usePlaybackValue';
import { usePlayTrack } from './usePlayTrack';

function RemainingTime({ clip }: { clip: Track }): ReactElement {
  const styles = useStyles();
  const remainingSec = usePlaybackValue(
    playback =>
      playback.track.id === clip.id ? Math.round(getRemainingSec(playback)) : 0,
    0,
  );
  return (
    <AppText variant="label" color="textSecondary" style={styles.time}>
      {formatTrackTime(remainingSec || clip.durationSec)}
    </AppText>
  );
}

/** Plays the verse's Gita minute without leaving the verse. Renders nothing for a verse without one. */
export function VerseClipCard({
  verseRef,
}: {
  verseRef: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const playTrack = usePlayTrack({ opensPlayer: false });
  const isPremium = useIsPremium();
  const clip = useTracks().find(track => track.verseRef === verseRef);
  const isPlaying = usePlaybackValue(
    playback => playback.track.id === clip?.id && isRunning(playback),
    false,
  );
  if (!clip) {
    return null;
  }
  const idleAction = isTrackLocked(clip, isPremium) ? 'unlock' : 'play';
  const action = isPlaying ? 'pause' : idleAction;
  const title = t('listen.categories.gita_minute');
  return (
    <Card
      aria-label={t(`listen.trackActions.${action}`, { title })}
      style={styles.card}
      onPress={() =>
        isPlaying ? dispatch(pausePlayback()) : playTrack(clip.id)
      }
    >
      <View style={styles.disc}>
        <Icon
          name={action === 'unlock' ? 'lock-outline' : action}
          size={24}
          color="onAccentFill"
        />
      </View>
      <View style={styles.text}>
        <AppText variant="listTitle">{title}</AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {isPlaying && clip.isSynthesised
            ? t('listen.synthesisedVoice')
            : t('listen.clipDescription')}
        </AppText>
      </View>
      <RemainingTime clip={clip} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 10,
    paddingRight: 16,
    borderRadius: 32,
  },
  disc: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentFill,
  },
  text: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
}));
