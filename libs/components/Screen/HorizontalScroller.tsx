import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '../../styles';

/** A row of chips or tiles that scrolls from edge to edge, through the screen's margins. */
export function HorizontalScroller({
  gap = 8,
  children,
}: PropsWithChildren<{ gap?: number }>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.content, { gap }]}
    >
      {children}
    </ScrollView>
  );
}

// The vertical padding keeps the children's hit slop and shadows inside the scroll view.
const styles = StyleSheet.create({
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SCREEN_MARGIN,
    marginVertical: -6,
  },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 },
});
