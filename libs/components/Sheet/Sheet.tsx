import { type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  CARD_GAP,
  createThemedStyles,
  DURATIONS_MS,
  RADII,
} from '../../styles';
import { AppText } from '../AppText/AppText';

interface SheetProps {
  title?: string;
  onClose: () => void;
}

/** A bottom sheet, shown for as long as it is mounted. The backdrop and Android's back button close it. */
export function Sheet({
  title,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS presents nothing else, such as a second sheet or the share sheet, while a modal animates out.
      animationType="none"
      onRequestClose={onClose}
    >
      <Animated.View
        entering={FadeIn.duration(DURATIONS_MS.sheet)}
        style={styles.backdrop}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: top + 32 }]}
      >
        <Animated.View
          entering={FadeInDown.duration(DURATIONS_MS.sheet)}
          onAccessibilityEscape={onClose}
          style={styles.sheet}
        >
          <View style={styles.handle} />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            bounces={false}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: bottom + 20 },
            ]}
          >
            {!!title && (
              <AppText role="heading" variant="headline">
                {title}
              </AppText>
            )}
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 10,
    marginBottom: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  content: { gap: CARD_GAP, paddingHorizontal: 20, paddingTop: 8 },
}));
