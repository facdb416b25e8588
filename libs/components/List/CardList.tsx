import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP, SCREEN_MARGIN } from '../../styles';
import { ListCardItem } from './ListCardItem';
import { SectionHeader } from './SectionHeader';

export interface CardListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'ListHeaderComponent'
  | 'ListHeaderComponentStyle'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
  | 'onEndReached'
> {
  ref?: Ref<FlashListRef<Item>>;
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Adjacent items with the same key form one card. Without it, all items do. */
  getSectionKey?: (item: Item) => string;
  /** Receives the first item of a section. */
  getSectionTitle?: (item: Item) => string;
  hasSubtleTitles?: boolean;
  renderRow: (item: Item) => ReactElement;
}

/** A virtualised list whose rows form cards, inside the screen's margins. */
export function CardList<Item>({
  items,
  getKey,
  getSectionKey,
  getSectionTitle,
  hasSubtleTitles,
  renderRow,
  ...listProps
}: CardListProps<Item>): ReactElement {
  function isSectionEdge(item: Item, neighbourIndex: number): boolean {
    const neighbour: Item | undefined = items[neighbourIndex];
    return (
      neighbour === undefined ||
      getSectionKey?.(neighbour) !== getSectionKey?.(item)
    );
  }

  return (
    <FlashList
      {...listProps}
      data={items}
      keyExtractor={getKey}
      // A change of filter must leave the filters in view, not follow a row.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => {
        const isFirst = isSectionEdge(item, index - 1);
        return (
          <>
            {isFirst && getSectionTitle && (
              <View style={styles.title}>
                <SectionHeader
                  title={getSectionTitle(item)}
                  isSubtle={hasSubtleTitles}
                />
              </View>
            )}
            <ListCardItem
              isFirst={isFirst}
              isLast={isSectionEdge(item, index + 1)}
            >
              {renderRow(item)}
            </ListCardItem>
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: SCREEN_MARGIN,
  },
  title: { paddingVertical: CARD_GAP },
});
