import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Glow } from '../../../libs/components/Art/Glow';
import { Grid } from '../../../libs/components/Grid/Grid';
import { Icon } from '../../../libs/components/Icon/Icon';
import { Horizon } from '../../../libs/components/Sky/Horizon';
import { Moon } from '../../../libs/components/Sky/Moon';
import { SkyBackground } from '../../../libs/components/Sky/SkyBackground';
import { Touchable } from '../../../libs/components/Touchable/Touchable';
import { useIsPremium } from '../../../libs/core/hooks/useIsPremium';
import { type Slot, SLOTS } from '../../../libs/core/tracks/catalog';
import { listQuickPickTracks } from '../../../libs/core/tracks/tracks';
import { CARD_GAP, createThemedStyles, RADII } from '../../../libs/styles';
import { usePlayTrack } from '../Player/usePlayTrack';
import { useTracks } from './useTracks';

const CRESCENT_ELONGATION = 65;

function QuickPickCard({ slot }: { slot: Slot }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const playTrack = usePlayTrack();
  const tracks = listQuickPickTracks(useTracks(), slot, useIsPremium());
  const [firstTrackId, ...nextTrackIds] = tracks.map(({ id }) => id);
  if (tracks.length === 0) {
    return null;
  }
  const sky = slot === 'morning' ? 'sunrise' : 'night';
  const name = t(`listen.slots.${slot}`);
  const chants = t('listen.chantCount', { count: tracks.length });
  return (
    <Touchable
      aria-label={t('listen.quickPickLabel', { name, chants })}
      style={styles.touchable}
      onPress={() => playTrack(firstTrackId, { slot, nextTrackIds })}
    >
      <SkyBackground sky={sky} style={styles.card}>
        {slot === 'morning' ? (
          <View style={styles.sunPosition}>
            <Glow size={110} opacity={0.8} />
            <View style={styles.sun} />
          </View>
        ) : (
          <View style={styles.moonPosition}>
            <Moon elongation={CRESCENT_ELONGATION} size={24} />
          </View>
        )}
        <Horizon sky={sky} />
        <View style={styles.text}>
          <AppText variant="title" color="onArtwork">
            {name}
          </AppText>
          <AppText variant="caption" color="onArtwork">
            {t('listen.quickPickSummary', { chants })}
          </AppText>
        </View>
        <View style={styles.playDisc}>
          <Icon name="play" size={24} color="onArtworkAccent" />
        </View>
      </SkyBackground>
    </Touchable>
  );
}

export const QuickPicks = memo(function QuickPicks(): ReactElement {
  return (
    <Grid columnCount={2} gap={CARD_GAP}>
      {SLOTS.map(slot => (
        <QuickPickCard key={slot} slot={slot} />
      ))}
    </Grid>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  touchable: { flexGrow: 1 },
  card: { flexGrow: 1, borderRadius: RADII.card, overflow: 'hidden' },
  text: { padding: 16, paddingTop: 12, paddingBottom: 84 },
  sunPosition: {
    position: 'absolute',
    left: 38,
    bottom: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sun: {
    width: 34,
    height: 34,
    borderRadius: RADII.pill,
    backgroundColor: colors.sun,
  },
  moonPosition: { position: 'absolute', left: 44, bottom: 44 },
  playDisc: {
    position: 'absolute',
    right: 12,
    bottom: 12,
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.sun,
  },
}));
