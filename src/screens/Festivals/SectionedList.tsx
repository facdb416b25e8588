import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCardItem } from '../../../libs/components/List/ListCardItem';
import { SectionHeader } from '../../../libs/components/List/SectionHeader';
import { CARD_GAP, SCREEN_MARGIN } from '../../../libs/styles';

interface SectionedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
> {
  /** Adjacent items with the same `getSectionKey` form one card. */
  items: readonly Item[];
  getKey: (item: Item) => string;
  getSectionKey: (item: Item) => string;
  /** Receives the first item of a section. */
  getSectionTitle: (item: Item) => string;
  hasSubtleTitles?: boolean;
  renderRow: (item: Item) => ReactElement;
}

/** A virtualised list of titled cards. */
export function SectionedList<Item>({
  items,
  getKey,
  getSectionKey,
  getSectionTitle,
  hasSubtleTitles,
  renderRow,
  ...listProps
}: SectionedListProps<Item>): ReactElement {
  const rows = useMemo(() => {
    const sectionKeys = items.map(getSectionKey);
    return items.map((item, index) => ({
      item,
      isFirst: sectionKeys[index] !== sectionKeys[index - 1],
      isLast: sectionKeys[index] !== sectionKeys[index + 1],
    }));
  }, [items, getSectionKey]);
  return (
    <FlashList
      {...listProps}
      data={rows}
      keyExtractor={({ item }) => getKey(item)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item: { item, isFirst, isLast } }) => (
        <>
          {isFirst && (
            <View style={styles.title}>
              <SectionHeader
                title={getSectionTitle(item)}
                isSubtle={hasSubtleTitles}
              />
            </View>
          )}
          <ListCardItem isFirst={isFirst} isLast={isLast}>
            {renderRow(item)}
          </ListCardItem>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  title: { paddingVertical: CARD_GAP },
});
