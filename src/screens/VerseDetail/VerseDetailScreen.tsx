import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Callout } from '../../../libs/components/Card/Callout';
import { EmptyState } from '../../../libs/components/Feedback/EmptyState';
import { Note } from '../../../libs/components/Feedback/Note';
import { SectionHeader } from '../../../libs/components/List/SectionHeader';
import { Screen } from '../../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import { ScreenScrollView } from '../../../libs/components/Screen/ScreenScrollView';
import { getChapter } from '../../../libs/core/gita/chapters';
import {
  findVerse,
  getVerseMeaning,
  type Verse,
} from '../../../libs/core/gita/verses';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { getLocalizedField } from '../../../libs/localization';
import { useAppDispatch } from '../../../libs/redux/hooks';
import {
  currentVerseChanged,
  verseOpened,
} from '../../../libs/redux/reducers/gitaSlice';
import { type RootParams, useAppNavigation } from '../../navigation/routes';
import { VerseClipCard } from '../Player/VerseClipCard';
import { ReadAloudButton } from './ReadAloudButton';
import { VerseActions } from './VerseActions';
import { VerseCard } from './VerseCard';
import { VerseFooter } from './VerseFooter';

function VerseReader({ verse }: { verse: Verse }): ReactElement {
  const { ref: verseRef } = verse;
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();

  useEffect(() => {
    dispatch(verseOpened(verseRef));
  }, [dispatch, verseRef]);

  function changeVerse(adjacentRef: string): void {
    dispatch(currentVerseChanged(adjacentRef));
    navigation.setParams({ verseRef: adjacentRef });
    AccessibilityInfo.announceForAccessibility(
      t('gita.verseTitle', { verseRef: adjacentRef }),
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('gita.verseTitle', { verseRef })}
          subtitle={getLocalizedField(
            getChapter(verse.chapter),
            'name',
            language,
          )}
          actions={<VerseActions verse={verse} />}
        />
      }
      footer={<VerseFooter verseRef={verseRef} onChangeVerse={changeVerse} />}
    >
      {/* The key returns each new verse to the top. */}
      <ScreenScrollView key={verseRef}>
        <VerseCard verse={verse} />
        <VerseClipCard verseRef={verseRef} />
        <SectionHeader
          title={t('gita.verse.meaning')}
          action={<ReadAloudButton verse={verse} variant="text" />}
        />
        <AppText selectable variant="bodyLarge" style={styles.meaning}>
          {getVerseMeaning(verse, language)}
        </AppText>
        <Callout
          icon="sprout-outline"
          title={t('gita.verse.lesson')}
          text={getLocalizedField(verse, 'lesson', language)}
        />
        <Note isCentered text={t('gita.verse.disclosure')} />
      </ScreenScrollView>
    </Screen>
  );
}

export function VerseDetailScreen({
  route,
}: NativeStackScreenProps<RootParams, 'VerseDetail'>): ReactElement {
  const { verseRef } = route.params;
  const { t } = useTranslation();
  const verse = findVerse(verseRef);
  return verse ? (
    <VerseReader verse={verse} />
  ) : (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        art="motif-book"
        title={t('gita.search.unknownVerseTitle', { verseRef })}
        message={t('gita.verse.unknownMessage')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  meaning: { paddingHorizontal: 4, marginTop: -6 },
});
