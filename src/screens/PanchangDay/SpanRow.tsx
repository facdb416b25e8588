import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import type { IconName } from '../../../libs/components/Icon/Icon';
import { IconBox } from '../../../libs/components/Icon/IconBox';
import { ListRow } from '../../../libs/components/List/ListRow';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import type { TimeSpan } from '../../../libs/panchang';
import { type Tone, useTheme } from '../../../libs/styles';

interface SpanRowProps {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  span: TimeSpan;
  /** A time on another date than this one gets its weekday. */
  date: string;
}

export function SpanRow({
  title,
  subtitle,
  icon,
  tone,
  span,
  date,
}: SpanRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeWithDay } = useFormatters();
  const { isLargeText } = useTheme();
  const startText = t('panchang.from', {
    time: formatTimeWithDay(span.start, date),
  });
  const endText = t('panchang.to', { time: formatTimeWithDay(span.end, date) });
  return (
    <ListRow
      aria-label={`${title}, ${subtitle}, ${startText} ${endText}`}
      title={title}
      subtitle={isLargeText ? `${subtitle}\n${startText} ${endText}` : subtitle}
      leading={<IconBox name={icon} tone={tone} />}
      trailing={
        !isLargeText && (
          <View style={styles.times}>
            <AppText variant="label" align="right">
              {startText}
            </AppText>
            <AppText variant="bodySmall" color="textSecondary" align="right">
              {endText}
            </AppText>
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  times: { maxWidth: '42%' },
});
