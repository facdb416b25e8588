import type { FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../../libs/components/List/SectionHeader';
import { ScreenScrollView } from '../../../libs/components/Screen/ScreenScrollView';
import {
  searchGita,
  type SearchMatches,
} from '../../../libs/core/gita/search/searchGita';
import { CARD_GAP } from '../../../libs/styles';
import { ChapterList } from './ChapterList';
import { SearchNotice } from './SearchNotice';
import { TopicChips } from './TopicChips';
import { VerseList } from './VerseList';

function MatchList({ matches }: { matches: SearchMatches }): ReactElement {
  const { t } = useTranslation();
  const { chapters, topics, verseRefs } = matches;
  const listRef = useRef<FlashListRef<string>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [matches]);
  return (
    <VerseList
      ref={listRef}
      verseRefs={verseRefs}
      ListHeaderComponent={
        <View style={styles.header}>
          {chapters.length > 0 && <ChapterList chapters={chapters} />}
          {topics.length > 0 && (
            <>
              <SectionHeader isSubtle title={t('gita.topics.title')} />
              <TopicChips topics={topics} />
            </>
          )}
          {verseRefs.length > 0 && (
            <SectionHeader isSubtle title={t('gita.verses')} />
          )}
        </View>
      }
    />
  );
}

export const SearchResults = memo(function SearchResults({
  query,
}: {
  query: string;
}): ReactElement {
  const result = searchGita(query);
  const hasMatches =
    result.kind === 'matches' &&
    result.verseRefs.length + result.chapters.length > 0;
  return hasMatches ? (
    <MatchList matches={result} />
  ) : (
    <ScreenScrollView>
      <SearchNotice result={result} />
    </ScreenScrollView>
  );
});

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
});
