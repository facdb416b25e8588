import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Ornament } from '../../../libs/components/Art/Ornament';
import { Touchable } from '../../../libs/components/Touchable/Touchable';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import type { Track, TrackLine } from '../../../libs/core/tracks/catalog';
import { getLocalizedField } from '../../../libs/localization';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { seekPlayback } from '../../../libs/redux/thunks/audioSourceThunks';
import { createThemedStyles, RADII, SCREEN_MARGIN } from '../../../libs/styles';
import { LineText } from './LineText';
import { useLineIndex } from './useLineIndex';

/** How long the list stays where the user has scrolled it, such as at the meaning. */
const AUTO_SCROLL_DELAY_MS = 15_000;
const CURRENT_LINE_VIEW_POSITION = 0.4;

const LyricsLine = memo(function LyricsLine({
  line,
  isCurrent,
}: {
  line: TrackLine;
  isCurrent: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  return (
    <Touchable
      aria-selected={isCurrent}
      accessibilityHint={t('listen.player.lineHint')}
      style={[styles.line, isCurrent && styles.currentLine]}
      onPress={() => dispatch(seekPlayback(line.startSec))}
    >
      <LineText
        line={line}
        variant="lyrics"
        color={isCurrent ? 'artworkAccent' : 'onArtworkSecondary'}
      />
    </Touchable>
  );
});

function Meaning({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const voice = track.isSynthesised
    ? t('listen.synthesisedVoice')
    : [track.performer, track.licence].filter(Boolean).join(' · ');
  return (
    <View style={styles.footer}>
      <Ornament color="artworkAccent" />
      <View style={styles.meaning}>
        <AppText role="heading" variant="label" color="artworkAccent">
          {t('listen.player.meaning')}
        </AppText>
        <AppText variant="bodyLarge" color="onArtwork">
          {getLocalizedField(track, 'meaning', language)}
        </AppText>
      </View>
      <AppText variant="caption" color="onArtworkSecondary" align="center">
        {voice}
      </AppText>
    </View>
  );
}

/** Every line of `track`, scrolled to the current one. A press on a line seeks to it. */
export function LyricsList({ track }: { track: Track }): ReactElement {
  const styles = useStyles();
  const { clock } = useServices();
  const lineIndex = useLineIndex();
  const listRef = useRef<FlashListRef<TrackLine>>(null);
  const draggedAtRef = useRef(0);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (
      isLoaded &&
      clock.getTime() - draggedAtRef.current > AUTO_SCROLL_DELAY_MS
    ) {
      listRef.current?.scrollToIndex({
        index: lineIndex,
        viewPosition: CURRENT_LINE_VIEW_POSITION,
        animated: true,
      });
    }
  }, [clock, isLoaded, lineIndex]);

  return (
    <FlashList
      ref={listRef}
      data={track.lines}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      ListFooterComponent={<Meaning track={track} />}
      renderItem={({ item, index }) => (
        <LyricsLine line={item} isCurrent={index === lineIndex} />
      )}
      onLoad={() => setIsLoaded(true)}
      onScrollBeginDrag={() => {
        draggedAtRef.current = clock.getTime();
      }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  line: { padding: 11, borderRadius: RADII.list },
  // The backdrop darkens the page, which keeps the highlighted text's contrast.
  currentLine: { backgroundColor: colors.backdrop },
  footer: { gap: 12, paddingTop: 8 },
  meaning: {
    gap: 4,
    padding: 20,
    borderRadius: RADII.card,
    backgroundColor: colors.artworkSurface,
  },
}));
