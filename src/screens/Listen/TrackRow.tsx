import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArtworkTile } from '../../../libs/components/Art/ArtworkTile';
import { IconButton } from '../../../libs/components/Button/IconButton';
import { Icon } from '../../../libs/components/Icon/Icon';
import { IconBox } from '../../../libs/components/Icon/IconBox';
import { ListRow } from '../../../libs/components/List/ListRow';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { isRunning } from '../../../libs/core/playback/playback';
import type { Track } from '../../../libs/core/tracks/catalog';
import {
  formatFileSize,
  formatTrackCategory,
  formatTrackTime,
} from '../../../libs/core/tracks/trackFormat';
import { getTrackArtwork } from '../../../libs/core/tracks/tracks';
import { getLocalizedField } from '../../../libs/localization';
import { useAppSelector } from '../../../libs/redux/hooks';
import { createThemedStyles, RADII } from '../../../libs/styles';
import { useDownloadPercent } from '../Player/useDownloadPercent';
import { usePlaybackValue } from '../Player/usePlaybackValue';

interface TrackRowProps {
  track: Track;
  isLocked: boolean;
  onPlay: (trackId: string) => void;
  onDelete?: (track: Track) => void;
}

export const TrackRow = memo(function TrackRow({
  track,
  isLocked,
  onPlay,
  onDelete,
}: TrackRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = getLocalizedField(track, 'title', useLanguage());
  const file = useAppSelector(state => state.library.downloads[track.id]);
  const percent = useDownloadPercent(track.id);
  const isPlaying = usePlaybackValue(
    playback => playback.track.id === track.id && isRunning(playback),
    false,
  );
  const details = [
    formatTrackCategory(t, track),
    formatTrackTime(track.durationSec),
    percent !== null && t('listen.downloads.progress', { percent }),
    file &&
      (onDelete ? formatFileSize(file.sizeBytes) : t('listen.downloads.done')),
    isLocked && t('listen.premium'),
  ].filter(Boolean);

  const lock = isLocked && (
    <View style={styles.lock}>
      <Icon name="lock-outline" size={18} color="textSecondary" />
    </View>
  );
  const playIcon = !onDelete && (
    <IconBox name={isPlaying ? 'equalizer' : 'play'} isRound />
  );
  return (
    <ListRow
      aria-label={[title, ...details, isPlaying && t('listen.playing')]
        .filter(Boolean)
        .join(', ')}
      title={title}
      titleColor={isPlaying ? 'accent' : 'textPrimary'}
      subtitle={details.join(' · ')}
      leading={<ArtworkTile artwork={getTrackArtwork(track)} />}
      trailing={lock || playIcon}
      controls={
        onDelete &&
        file && (
          <IconButton
            icon="trash-can-outline"
            variant="plain"
            label={t('common.deleteItem', { name: title })}
            onPress={() => onDelete(track)}
          />
        )
      }
      onPress={() => onPlay(track.id)}
    />
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  lock: {
    padding: 9,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
