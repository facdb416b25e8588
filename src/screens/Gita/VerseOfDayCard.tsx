import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Ornament } from '../../../libs/components/Art/Ornament';
import { Button } from '../../../libs/components/Button/Button';
import { Card } from '../../../libs/components/Card/Card';
import { getDailyVerseRef } from '../../../libs/core/gita/dailyVerse';
import { splitIntoPadas } from '../../../libs/core/gita/padas';
import {
  getVerse,
  getVerseFirstLine,
  getVerseMeaning,
  type Verse,
} from '../../../libs/core/gita/verses';
import { useToday } from '../../../libs/core/hooks/useClock';
import { useIsPremium } from '../../../libs/core/hooks/useIsPremium';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { isTrackLocked } from '../../../libs/core/tracks/tracks';
import { useAppNavigation } from '../../navigation/routes';
import { useTracks } from '../Listen/useTracks';
import { usePlayTrack } from '../Player/usePlayTrack';
import { ReadAloudButton } from '../VerseDetail/ReadAloudButton';
import { VerseActions } from '../VerseDetail/VerseActions';

function ListenButton({ verse }: { verse: Verse }): ReactElement {
  const { t } = useTranslation();
  const playTrack = usePlayTrack();
  const isPremium = useIsPremium();
  const clip = useTracks().find(track => track.verseRef === verse.ref);
  if (!clip || isTrackLocked(clip, isPremium)) {
    return (
      <ReadAloudButton verse={verse} variant="tonal" style={styles.button} />
    );
  }
  return (
    <Button
      variant="tonal"
      isSmall
      icon="play"
      label={t('gita.daily.listen')}
      style={styles.button}
      onPress={() => playTrack(clip.id)}
    />
  );
}

function DailyVerse(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const verseRef = getDailyVerseRef(useToday());
  const verse = getVerse(verseRef);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="label"
          color="accent"
          style={styles.title}
        >
          {t('gita.daily.title', { verseRef })}
        </AppText>
        <VerseActions verse={verse} variant="plain" />
      </View>
      <View style={styles.firstLine}>
        {splitIntoPadas(getVerseFirstLine(verse)).map(pada => (
          <AppText
            key={pada}
            variant="verseSmall"
            align="center"
            style={styles.pada}
          >
            {pada}
          </AppText>
        ))}
      </View>
      <Ornament />
      <AppText align="center">{getVerseMeaning(verse, language)}</AppText>
      <View style={styles.buttons}>
        <ListenButton verse={verse} />
        <Button
          variant="tonal"
          isSmall
          label={t('gita.daily.open')}
          style={styles.button}
          onPress={() => navigation.navigate('VerseDetail', { verseRef })}
        />
      </View>
    </Card>
  );
}

/** Renders after Today's first paint, since it loads a chapter and the track catalog. */
export function VerseOfDayCard(): ReactElement | null {
  const isAfterFirstPaint = useDeferredValue(true, false);
  return isAfterFirstPaint ? <DailyVerse /> : null;
}

const styles = StyleSheet.create({
  card: { paddingTop: 6, paddingBottom: 20, gap: 2 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginRight: -6,
  },
  title: { flex: 1, paddingLeft: 4 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 5,
  },
  pada: { flexShrink: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 12 },
  button: { flexGrow: 1, minWidth: '45%' },
});
