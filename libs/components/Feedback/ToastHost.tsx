import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createThemedStyles,
  DURATIONS_MS,
  MIN_TOUCH_SIZE,
  RADII,
  SCREEN_MARGIN,
} from '../../styles';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import type { FeedbackAction } from './Banner';

const TIMEOUT_MS = 4000;
const TIMEOUT_WITH_ACTION_MS = 8000;
/** Clears the tab bar with the mini player, or a screen's footer. */
const BOTTOM_OFFSET = 124;

export interface Toast {
  message: string;
  isError?: boolean;
  action?: FeedbackAction;
}

const ToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error('useShowToast requires a ToastHost ancestor');
});

export function useShowToast(): (toast: Toast) => void {
  return useContext(ToastContext);
}

/** Shows one toast at a time above its children. */
export function ToastHost({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Animated.View
          role="alert"
          entering={FadeInDown.duration(DURATIONS_MS.sheet)}
          style={[
            styles.toast,
            { bottom: bottom + BOTTOM_OFFSET },
            !toast.action && styles.passive,
          ]}
        >
          <Icon
            name={
              toast.isError ? 'alert-circle-outline' : 'check-circle-outline'
            }
            size={20}
            color="toastAction"
          />
          <AppText
            variant="bodySmall"
            color="background"
            style={styles.message}
          >
            {toast.message}
          </AppText>
          {toast.action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                setToast(null);
                toast.action?.onPress();
              }}
            >
              <AppText variant="label" color="toastAction" align="right">
                {toast.action.label}
              </AppText>
            </Touchable>
          )}
        </Animated.View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    borderRadius: RADII.field,
    backgroundColor: colors.textPrimary,
    boxShadow: '0 8px 20px rgba(90, 50, 20, 0.2)',
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
}));
