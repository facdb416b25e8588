import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../libs/components/Feedback/Banner';
import { EmptyState } from '../../../libs/components/Feedback/EmptyState';
import type { SearchResult } from '../../../libs/core/gita/search/searchGita';
import { useAppNavigation } from '../../navigation/routes';
import type { GitaStackParams } from '../../navigation/stacks/GitaStack';
import { HelplinesLink } from '../Helplines/HelplinesLink';

/** Explains why a search lists no verses. */
export function SearchNotice({
  result,
}: {
  result: SearchResult;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation<GitaStackParams>();
  switch (result.kind) {
    case 'matches':
      return (
        <EmptyState
          art="motif-sunrise"
          title={t('gita.search.noResultsTitle')}
          message={t('gita.search.noResultsMessage')}
          action={{
            label: t('gita.topics.browse'),
            onPress: () => navigation.navigate('Topics'),
          }}
        />
      );
    case 'unknownChapter':
      return (
        <EmptyState
          art="motif-sunrise"
          title={t('gita.search.unknownChapterTitle', {
            chapterNumber: result.chapterNumber,
          })}
          message={t('gita.search.unknownChapterMessage')}
        />
      );
    case 'unknownVerse': {
      const { number: chapterNumber, verseCount } = result.chapter;
      return (
        <EmptyState
          art="motif-sunrise"
          title={t('gita.search.unknownVerseTitle', {
            verseRef: `${chapterNumber}.${result.verseNumber}`,
          })}
          message={t('gita.search.unknownVerseMessage', {
            chapterNumber,
            verseCount,
          })}
          action={{
            label: t('gita.search.openChapter', { chapterNumber }),
            onPress: () => navigation.navigate('Chapter', { chapterNumber }),
          }}
        />
      );
    }
    case 'selfHarm':
      // An EmptyState's artwork would push the button behind the keyboard.
      return (
        <>
          <Banner
            icon="hand-heart-outline"
            title={t('gita.search.supportTitle')}
            message={t('gita.search.supportMessage')}
          />
          <HelplinesLink variant="primary" isSmall={false} />
        </>
      );
  }
}
