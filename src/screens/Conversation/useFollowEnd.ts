import { type Ref, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

const END_TOLERANCE = 24;

interface FollowEnd {
  scrollViewProps: ScrollViewProps & { ref: Ref<ScrollView> };
  setIsFollowing: (isFollowing: boolean) => void;
}

/** Keeps a scroll view at its end while its content grows or the keyboard opens, until the user scrolls up. */
export function useFollowEnd(): FollowEnd {
  const scrollView = useRef<ScrollView>(null);
  const isFollowing = useRef(true);
  const lastOffset = useRef(0);

  function followEnd(): void {
    if (isFollowing.current) {
      scrollView.current?.scrollToEnd({ animated: false });
    }
  }

  return {
    setIsFollowing(value) {
      isFollowing.current = value;
    },
    scrollViewProps: {
      ref: scrollView,
      scrollEventThrottle: 16,
      onContentSizeChange: followEnd,
      onLayout: followEnd,
      onScroll({ nativeEvent }) {
        const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
        const endOffset = contentSize.height - layoutMeasurement.height;
        if (contentOffset.y >= endOffset - END_TOLERANCE) {
          isFollowing.current = true;
        } else if (contentOffset.y < lastOffset.current) {
          isFollowing.current = false;
        }
        lastOffset.current = contentOffset.y;
      },
    },
  };
}
