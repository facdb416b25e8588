import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '../../../libs/components/Card/Card';
import { type Stat, StatRow } from '../../../libs/components/Card/StatRow';
import { Banner } from '../../../libs/components/Feedback/Banner';
import { useCalendarNames } from '../../../libs/core/hooks/useCalendarNames';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import { describeMoon } from '../../../libs/core/kundli/kundliText';
import type { KundliChart, MoonChange } from '../../../libs/panchang';
import { RADII, useTheme } from '../../../libs/styles';

/** The width in dp that one character of a title-sized value needs, with its share of the margins. */
const WIDTH_PER_CHARACTER = 12;

/** Returns one row if all values fit in `windowWidth`, and otherwise gives the last its own row. */
function groupStats(stats: Stat[], windowWidth: number): Stat[][] {
  const characterCount = stats.map(({ value }) => value).join('').length;
  return characterCount * WIDTH_PER_CHARACTER <= windowWidth
    ? [stats]
    : [stats.slice(0, -1), stats.slice(-1)];
}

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
  const { width } = useWindowDimensions();
  const { formatTime } = useFormatters(timeZone);
  const names = useCalendarNames();
  const moon = describeMoon(t, chart, names);

  const hasAlternatives =
    chart.moonSignChanges.length + chart.nakshatraChanges.length > 0;
  const variant = hasAlternatives ? 'value' : 'title';
  const stats: Stat[] = [
    chart.ascendantIndex
      ? {
          label: t('kundli.ascendant'),
          value: names.getSignName(chart.ascendantIndex),
          variant,
        }
      : {
          label: t('kundli.ascendant'),
          value: t('kundli.needsBirthTime'),
          variant: 'bodySmall',
        },
    { label: t('kundli.moonSign'), value: moon.sign, variant },
    { label: t('calendar.terms.nakshatra'), value: moon.nakshatra, variant },
  ];
  const statRows = isLargeText
    ? stats.map(stat => [stat])
    : groupStats(stats, width);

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
        {statRows.map(row => (
          <StatRow key={row[0].label} stats={row} />
        ))}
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
