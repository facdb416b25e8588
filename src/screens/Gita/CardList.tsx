import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';

import { ListCardItem } from '../../../libs/components/List/ListCardItem';
import { SCREEN_MARGIN } from '../../../libs/styles';

export interface CardListProps<Item> extends Pick<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'ListEmptyComponent'
> {
  ref?: Ref<FlashListRef<Item>>;
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
}

/** A virtualised list whose rows form one card, inside the screen's margins. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  ...listProps
}: CardListProps<Item>): ReactElement {
  return (
    <FlashList
      {...listProps}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </ListCardItem>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: SCREEN_MARGIN,
  },
});
