import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  FadeIn,
  interpolateColor,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { CARD_GAP, DURATIONS_MS, RADII, useTheme } from '../../styles';

const APPEARANCE_DELAY_MS = 150;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** One shimmering shape of a loading screen. */
export function Skeleton({
  height,
  width = '100%',
  radius = RADII.pill,
}: SkeletonProps): ReactElement {
  const { skeletonBase, skeletonHighlight } = useTheme().colors;
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withRepeat(
        withTiming(1, { duration: DURATIONS_MS.shimmer / 2 }),
        -1,
        true,
      ),
    );
  }, [progress]);
  const shimmer = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(
      progress.get(),
      [0, 1],
      [skeletonBase, skeletonHighlight],
    ),
  }));
  return (
    <Animated.View style={[{ height, width, borderRadius: radius }, shimmer]} />
  );
}

/** Announces its Skeleton children as loading, and shows them only when the load outlasts a short delay. */
export function SkeletonGroup({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactElement {
  const { t } = useTranslation();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      entering={FadeIn.delay(APPEARANCE_DELAY_MS)}
      style={[{ gap: CARD_GAP }, style]}
    >
      {children}
    </Animated.View>
  );
}
