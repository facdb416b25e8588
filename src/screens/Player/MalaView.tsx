import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { IconButton } from '../../../libs/components/Button/IconButton';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { getRemainingSec } from '../../../libs/core/playback/playback';
import type { Track } from '../../../libs/core/tracks/catalog';
import { formatTrackCategory } from '../../../libs/core/tracks/trackFormat';
import { getLocalizedField } from '../../../libs/localization';
import { MINUTE_MS } from '../../../libs/panchang/time/units';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { playNextTrack } from '../../../libs/redux/thunks/playerThunks';
import { SCREEN_MARGIN } from '../../../libs/styles';
import { useAddTrackToRoutine } from '../Routine/useAddTrackToRoutine';
import { CurrentLinePanel } from './CurrentLinePanel';
import { LoopSelector } from './LoopSelector';
import { PlayerMala } from './PlayerMala';
import { TransportControls } from './TransportControls';
import { usePlaybackValue } from './usePlaybackValue';

/** Names the voice and, for a loop, the time that is left. */
function TrackCaption({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const remainingMinuteCount = usePlaybackValue(
    playback =>
      playback.loopCount > 1 ? Math.ceil(getRemainingSec(playback) / 60) : null,
    null,
  );
  const parts = [
    remainingMinuteCount === 0 && t('listen.player.complete'),
    remainingMinuteCount &&
      t('listen.player.remaining', {
        duration: formatDuration(remainingMinuteCount * MINUTE_MS),
      }),
    track.isSynthesised ? t('listen.synthesisedVoice') : track.performer,
  ];
  return (
    <AppText variant="bodySmall" color="onArtworkSecondary" align="center">
      {parts.filter(Boolean).join(' · ')}
    </AppText>
  );
}

interface MalaViewProps {
  track: Track;
  onOpenLyrics: () => void;
}

/** The Player's main view: the mala, the controls and the current line. */
export function MalaView({ track, onOpenLyrics }: MalaViewProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const addTrackToRoutine = useAddTrackToRoutine();
  const title = getLocalizedField(track, 'title', useLanguage());
  const queue = usePlaybackValue(playback => playback.queue, null);
  return (
    <>
      <ScreenHeader
        isOnArtwork
        backIcon="chevron-down"
        center={
          <AppText variant="label" color="onArtworkSecondary" align="center">
            {queue
              ? t(`listen.player.queues.${queue.slot}`)
              : formatTrackCategory(t, track)}
          </AppText>
        }
        actions={
          <>
            {!!queue?.nextTrackIds.length && (
              <IconButton
                icon="skip-next"
                variant="artwork"
                label={t('listen.player.next')}
                onPress={() => dispatch(playNextTrack())}
              />
            )}
            <IconButton
              icon="playlist-plus"
              variant="artwork"
              label={t('listen.player.addToRoutine')}
              onPress={() => addTrackToRoutine({ id: track.id, title })}
            />
          </>
        }
      />
      <ScrollView
        bounces={false}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <PlayerMala track={track} />
        <View style={styles.controls}>
          <View>
            <AppText
              role="heading"
              variant="headline"
              color="onArtwork"
              align="center"
            >
              {title}
            </AppText>
            <TrackCaption track={track} />
          </View>
          <LoopSelector />
          <TransportControls track={track} />
        </View>
        <CurrentLinePanel track={track} onPress={onOpenLyrics} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  controls: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 14 },
});
