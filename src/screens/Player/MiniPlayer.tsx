import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { ArtworkBackground } from '../../../libs/components/Art/ArtworkBackground';
import { ArtworkTile } from '../../../libs/components/Art/ArtworkTile';
import { IconButton } from '../../../libs/components/Button/IconButton';
import { Touchable } from '../../../libs/components/Touchable/Touchable';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import type { Track } from '../../../libs/core/tracks/catalog';
import { formatTrackCategory } from '../../../libs/core/tracks/trackFormat';
import { getTrackArtwork } from '../../../libs/core/tracks/tracks';
import { getLocalizedField } from '../../../libs/localization';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { closePlayback } from '../../../libs/redux/thunks/playerThunks';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  RADII,
} from '../../../libs/styles';
import { useAppNavigation } from '../../navigation/routes';
import { usePlaybackValue } from './usePlaybackValue';
import { usePlayToggle } from './usePlayToggle';
import { useRepetitionText } from './useRepetitionText';

const CONTROL_PROPS = {
  variant: 'plain',
  color: 'onArtwork',
  size: MIN_TOUCH_SIZE,
} as const;

function ProgressLine(): ReactElement {
  const styles = useStyles();
  const percent = usePlaybackValue(
    ({ positionSec, durationSec }) =>
      Math.round((100 * positionSec) / durationSec),
    0,
  );
  return <View style={[styles.progress, { width: `${percent}%` }]} />;
}

function TrackBar({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const playToggle = usePlayToggle();
  const title = getLocalizedField(track, 'title', useLanguage());
  const detail = useRepetitionText() ?? formatTrackCategory(t, track);
  return (
    <ArtworkBackground gradient="night" style={styles.bar}>
      <Touchable
        aria-label={t('listen.player.open', { title, detail })}
        style={styles.track}
        onPress={() => navigation.navigate('Player')}
      >
        <ArtworkTile artwork={getTrackArtwork(track)} size={40} />
        <View style={styles.text}>
          <AppText variant="label" color="onArtwork" numberOfLines={1}>
            {title}
          </AppText>
          <AppText
            variant="caption"
            color="onArtworkSecondary"
            numberOfLines={1}
          >
            {detail}
          </AppText>
        </View>
      </Touchable>
      <IconButton {...CONTROL_PROPS} {...playToggle} />
      <IconButton
        {...CONTROL_PROPS}
        icon="close"
        label={t('listen.player.stop')}
        onPress={() => dispatch(closePlayback())}
      />
      <ProgressLine />
    </ArtworkBackground>
  );
}

/** The strip above the tab bar, shown while the player holds a track. */
export function MiniPlayer(): ReactElement | null {
  const track = usePlaybackValue(playback => playback.track, null);
  return track && <TrackBar track={track} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderTopLeftRadius: RADII.field,
    borderTopRightRadius: RADII.field,
  },
  track: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 16,
    paddingVertical: 8,
  },
  text: { flex: 1 },
  progress: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: 2,
    backgroundColor: colors.artworkAccent,
  },
}));
