import { LinearGradient } from 'expo-linear-gradient';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useDeferredValue,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  CARD_GAP,
  createThemedStyles,
  SCREEN_MARGIN,
  useTheme,
} from '../../styles';
import { ScreenScrollView } from './ScreenScrollView';
import { useBottomInset } from './useBottomInset';

interface ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the children scroll themselves, as a FlashList does. */
  isScrollable?: boolean;
}

/** The page background, safe areas and keyboard avoidance of an ordinary screen. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  children,
}: PropsWithChildren<ScreenProps>): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  // The frame appears at once, and the content first renders in slices that leave taps and animations free.
  const isContentReady = useDeferredValue(true, false);
  const content = isContentReady && children;
  return (
    <View
      style={[styles.screen, { paddingTop: top, paddingBottom: bottomInset }]}
    >
      <LinearGradient
        colors={[colors.gradientStart, colors.background]}
        style={styles.gradient}
      />
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        style={styles.body}
      >
        {header}
        {isScrollable ? (
          <ScreenScrollView>{content}</ScreenScrollView>
        ) : (
          <View style={styles.body}>{content}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  gradient: { ...StyleSheet.absoluteFill, bottom: undefined, height: 300 },
  body: { flex: 1 },
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: CARD_GAP,
    gap: 8,
  },
}));
