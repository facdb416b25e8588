import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { EmptyState } from '../../../libs/components/Feedback/EmptyState';
import { SegmentedControl } from '../../../libs/components/Form/SegmentedControl';
import { Screen } from '../../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import {
  getChapter,
  listChapterVerseRefs,
} from '../../../libs/core/gita/chapters';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { getLocalizedField } from '../../../libs/localization';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import {
  currentVerseChanged,
  selectBookmarks,
} from '../../../libs/redux/reducers/gitaSlice';
import { CARD_GAP } from '../../../libs/styles';
import type { GitaStackParams } from '../../navigation/stacks/GitaStack';
import { BookmarksButton } from './HeaderButtons';
import { VerseList } from './VerseList';

type VerseFilter = 'all' | 'bookmarked';

export function ChapterScreen({
  route,
}: NativeStackScreenProps<GitaStackParams, 'Chapter'>): ReactElement {
  const { chapterNumber } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const [filter, setFilter] = useState<VerseFilter>('all');
  // The whole list does not depend on bookmarks, so a new one must not render it again.
  const bookmarks = useAppSelector(state =>
    filter === 'bookmarked' ? selectBookmarks(state) : null,
  );
  const chapter = getChapter(chapterNumber);
  const verseRefs = listChapterVerseRefs(chapterNumber).filter(
    ref => !bookmarks || bookmarks.some(({ verseRef }) => verseRef === ref),
  );

  const introduction = (
    <View style={styles.introduction}>
      <AppText variant="verse" color="accent" align="center">
        {language === 'hi' ? chapter.themeHi : chapter.nameHi}
      </AppText>
      <AppText role="heading" variant="display" align="center">
        {getLocalizedField(chapter, 'name', language)}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.summary}>
        {getLocalizedField(chapter, 'summary', language)}
      </AppText>
      <SegmentedControl
        label={t('gita.chapter.filter')}
        segments={[
          {
            value: 'all',
            label: t('gita.chapter.allVerses', {
              verseCount: chapter.verseCount,
            }),
          },
          { value: 'bookmarked', label: t('gita.chapter.bookmarked') },
        ]}
        value={filter}
        onChange={setFilter}
      />
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('gita.chapter.title', { chapterNumber })}
          actions={<BookmarksButton />}
        />
      }
    >
      <VerseList
        verseRefs={verseRefs}
        onOpen={verseRef => dispatch(currentVerseChanged(verseRef))}
        ListHeaderComponent={introduction}
        ListEmptyComponent={
          <EmptyState
            art="motif-book"
            title={t('gita.chapter.noBookmarks')}
            message={t('gita.bookmarks.emptyMessage')}
            action={{
              label: t('gita.chapter.showAll'),
              onPress: () => setFilter('all'),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: CARD_GAP },
  summary: { paddingTop: 6, paddingBottom: 16 },
});
