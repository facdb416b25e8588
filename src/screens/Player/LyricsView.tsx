import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../libs/components/Button/IconButton';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { useShareText } from '../../../libs/core/hooks/useShareText';
import type { Track } from '../../../libs/core/tracks/catalog';
import { getLocalizedField } from '../../../libs/localization';
import { SCREEN_MARGIN } from '../../../libs/styles';
import { LyricsList } from './LyricsList';
import { TransportControls } from './TransportControls';
import { useRepetitionText } from './useRepetitionText';

/** The Player's second view: the full lyrics and meaning, above the controls. */
export function LyricsView({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const shareText = useShareText();
  const { bottom } = useSafeAreaInsets();
  const repetitionText = useRepetitionText();
  const title = getLocalizedField(track, 'title', language);
  const meaning = getLocalizedField(track, 'meaning', language);
  return (
    <>
      <ScreenHeader
        isOnArtwork
        backIcon="chevron-down"
        title={title}
        subtitle={repetitionText}
        actions={
          <IconButton
            icon="share-variant-outline"
            variant="artwork"
            label={t('common.share')}
            onPress={() =>
              shareText([title, track.lyrics, meaning].join('\n\n'))
            }
          />
        }
      />
      <LyricsList track={track} />
      <View style={[styles.controls, { paddingBottom: bottom + 16 }]}>
        <TransportControls track={track} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
});
