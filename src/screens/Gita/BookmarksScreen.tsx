import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../libs/components/Feedback/EmptyState';
import { Screen } from '../../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectBookmarks } from '../../../libs/redux/reducers/gitaSlice';
import { useAppNavigation } from '../../navigation/routes';
import type { GitaStackParams } from '../../navigation/stacks/GitaStack';
import { VerseList } from './VerseList';

export function BookmarksScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation<GitaStackParams>();
  const verseRefs = useAppSelector(selectBookmarks).map(
    ({ verseRef }) => verseRef,
  );
  const isEmpty = verseRefs.length === 0;
  return (
    <Screen
      isScrollable={isEmpty}
      header={<ScreenHeader title={t('gita.bookmarks.title')} />}
    >
      {isEmpty ? (
        <EmptyState
          art="motif-book"
          title={t('gita.bookmarks.emptyTitle')}
          message={t('gita.bookmarks.emptyMessage')}
          action={{
            label: t('gita.browseChapters'),
            onPress: () => navigation.popTo('Gita'),
          }}
        />
      ) : (
        <VerseList verseRefs={verseRefs} isBookmarkList />
      )}
    </Screen>
  );
}
