import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../libs/components/Card/Card';
import { type Stat, StatRow } from '../../../libs/components/Card/StatRow';
import { Banner } from '../../../libs/components/Feedback/Banner';
import { useCalendarNames } from '../../../libs/core/hooks/useCalendarNames';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import { describeMoon } from '../../../libs/core/kundli/kundliText';
import type { KundliChart, MoonChange } from '../../../libs/panchang';
import { RADII, useTheme } from '../../../libs/styles';

/** Three title-sized values fit side by side up to this length. */
const MAX_TITLE_LENGTH = 11;

interface ChartSummaryProps {
  chart: KundliChart;
  timeZone: string;
}

/** The ascendant, Moon sign and nakshatra, and when they changed if the birth time would decide. */
export function ChartSummary({
  chart,
  timeZone,
}: ChartSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { formatTime } = useFormatters(timeZone);
  const names = useCalendarNames();
  const moon = describeMoon(t, chart, names);

  function createStat(label: string, value: string): Stat {
    return {
      label,
      value,
      variant: value.length > MAX_TITLE_LENGTH ? 'value' : 'title',
    };
  }
  const stats: Stat[] = [
    chart.ascendantIndex
      ? createStat(
          t('kundli.ascendant'),
          names.getSignName(chart.ascendantIndex),
        )
      : {
          label: t('kundli.ascendant'),
          value: t('kundli.needsBirthTime'),
          variant: 'bodySmall',
        },
    createStat(t('kundli.moonSign'), moon.sign),
    createStat(t('calendar.terms.nakshatra'), moon.nakshatra),
  ];

  function describeChanges(
    changes: MoonChange[],
    getName: (index: number) => string,
  ): string[] {
    return changes.map(({ fromIndex, toIndex, instant }) =>
      t('kundli.moonChange.message', {
        from: getName(fromIndex),
        to: getName(toIndex),
        time: formatTime(instant),
      }),
    );
  }
  const changeTexts = [
    ...describeChanges(chart.moonSignChanges, names.getSignName),
    ...describeChanges(chart.nakshatraChanges, names.getNakshatraName),
  ];

  return (
    <>
      <Card style={styles.card}>
        {isLargeText ? (
          stats.map(stat => <StatRow key={stat.label} stats={[stat]} />)
        ) : (
          <StatRow stats={stats} />
        )}
      </Card>
      {changeTexts.length > 0 && (
        <Banner
          icon="moon-waning-crescent"
          title={t('kundli.moonChange.title')}
          message={changeTexts.join('\n')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 4,
    paddingVertical: 12,
    gap: 8,
    borderRadius: RADII.list,
  },
});
