import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Icon } from '../../../libs/components/Icon/Icon';
import { Touchable } from '../../../libs/components/Touchable/Touchable';
import { getCountdown } from '../../../libs/core/calendar/dayProgress';
import { preventLineBreaks } from '../../../libs/core/format/formatters';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import type { PanchangDetails } from '../../../libs/panchang';
import { MINUTE_MS } from '../../../libs/panchang/time/units';
import { FONTS, MIN_TOUCH_SIZE } from '../../../libs/styles';

interface CountdownBarProps {
  day: PanchangDetails;
  nowMs: number;
  onPress: () => void;
}

export function CountdownBar({
  day,
  nowMs,
  onPress,
}: CountdownBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();

  /** Returns the bar's sentence and the part of it that is drawn in bold. */
  function describeCountdown(): { sentence: string; value: string } {
    if (day.polarFallback) {
      const value = formatDate(day.polarFallback.sourceDate, 'dayMonth');
      return { value, sentence: t('today.countdown.polar', { value }) };
    }
    const countdown = getCountdown(day, nowMs);
    const value = formatDuration(
      Math.max(countdown.targetMs - nowMs, MINUTE_MS),
    );
    const period =
      'period' in countdown ? t(`today.periods.${countdown.period}`) : '';
    return {
      value,
      sentence: t(`today.countdown.${countdown.kind}`, { period, value }),
    };
  }
  const { sentence, value } = describeCountdown();
  const [textBefore, textAfter] = sentence.split(value);

  return (
    <Touchable
      aria-label={`${t('panchang.title')}. ${sentence}`}
      onPress={onPress}
      style={styles.bar}
    >
      <AppText variant="bodySmall" style={styles.sentence}>
        {textBefore}
        <AppText variant="bodySmall" style={styles.value}>
          {preventLineBreaks(value)}
        </AppText>
        {textAfter}
      </AppText>
      <AppText variant="label" color="accent">
        {t('panchang.title')}
      </AppText>
      <Icon name="chevron-right" size={18} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: 14,
    paddingVertical: 6,
  },
  sentence: { flex: 1, marginRight: 8 },
  value: { fontFamily: FONTS.semiBold },
});
