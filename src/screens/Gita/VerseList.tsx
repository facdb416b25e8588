import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import {
  CardList,
  type CardListProps,
} from '../../../libs/components/List/CardList';
import { useAppNavigation } from '../../navigation/routes';
import { VerseRow } from './VerseRow';

interface VerseListProps extends Pick<
  CardListProps<string>,
  'ListHeaderComponent' | 'ListEmptyComponent'
> {
  verseRefs: string[];
  /** Adds a button to each row that deletes its bookmark. */
  isBookmarkList?: boolean;
  /** Called before the verse opens. */
  onOpen?: (verseRef: string) => void;
}

export function VerseList({
  verseRefs,
  isBookmarkList = false,
  onOpen,
  ...listProps
}: VerseListProps): ReactElement {
  const navigation = useAppNavigation();
  const openVerse = (verseRef: string): void => {
    Keyboard.dismiss();
    onOpen?.(verseRef);
    navigation.navigate('VerseDetail', { verseRef });
  };
  return (
    <CardList
      {...listProps}
      items={verseRefs}
      getKey={verseRef => verseRef}
      renderRow={verseRef => (
        <VerseRow
          verseRef={verseRef}
          hasDeleteButton={isBookmarkList}
          onPress={() => openVerse(verseRef)}
        />
      )}
    />
  );
}
