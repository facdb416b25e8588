import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../../libs/components/List/SectionHeader';
import { ScreenScrollView } from '../../../libs/components/Screen/ScreenScrollView';
import {
  searchGita,
  type SearchMatches,
} from '../../../libs/core/gita/search/searchGita';
import { CARD_GAP } from '../../../libs/styles';
import { HelplinesLink } from '../Helplines/HelplinesLink';
import { ChapterList } from './ChapterList';
import { SearchNotice } from './SearchNotice';
import { TopicChips } from './TopicChips';
import { VerseList } from './VerseList';

/** A search for these may be a crisis in words that `mentionsSelfHarm` does not know. */
const DISTRESS_TOPIC_IDS = ['death', 'depression', 'moment-of-death'];

function MatchList({ matches }: { matches: SearchMatches }): ReactElement {
  const { t } = useTranslation();
  const { chapters, topics, verseRefs } = matches;
  return (
    <VerseList
      verseRefs={verseRefs}
      ListHeaderComponent={
        <View style={styles.header}>
          {topics.some(({ id }) => DISTRESS_TOPIC_IDS.includes(id)) && (
            <HelplinesLink />
          )}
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
    // A new key returns the list to its top. FlashList also throws if a late layout event reaches a shortened list.
    <MatchList key={query} matches={result} />
  ) : (
    <ScreenScrollView>
      <SearchNotice result={result} />
    </ScreenScrollView>
  );
});

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
});
