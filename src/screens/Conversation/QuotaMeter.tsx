import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { FREE_DAILY_MESSAGE_COUNT } from '../../../libs/core/chat/conversation';
import { createThemedStyles, RADII } from '../../../libs/styles';
import { useRemainingCount } from './useRemainingCount';

/** In a narrower window the dots would push the meter off the row of the reply options. */
const MIN_WIDTH_FOR_DOTS = 380;

/** The day's free messages as dots and a count. Renders nothing with premium. */
export function QuotaMeter({
  isRaised = false,
}: {
  isRaised?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const remaining = useRemainingCount();
  const { width } = useWindowDimensions();
  const hasDots = isRaised || width >= MIN_WIDTH_FOR_DOTS;
  if (remaining === null) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('ask.quota.remainingLabel', {
        remaining,
        limit: FREE_DAILY_MESSAGE_COUNT,
      })}
      style={[styles.meter, isRaised && styles.raised]}
    >
      {hasDots &&
        Array.from({ length: FREE_DAILY_MESSAGE_COUNT }, (_dot, index) => (
          <View
            key={index}
            style={[styles.dot, index < remaining && styles.filledDot]}
          />
        ))}
      <AppText variant="caption" color="textSecondary" style={styles.count}>
        {t('ask.quota.remaining', { remaining })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, raisedSurface }) => ({
  meter: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  raised: {
    ...raisedSurface,
    minHeight: 40,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  filledDot: { backgroundColor: colors.accent, borderColor: colors.accent },
  count: { marginLeft: 3 },
}));
