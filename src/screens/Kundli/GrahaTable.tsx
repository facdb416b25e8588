import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Note } from '../../../libs/components/Feedback/Note';
import { ListCard } from '../../../libs/components/List/ListCard';
import { SectionHeader } from '../../../libs/components/List/SectionHeader';
import { useCalendarNames } from '../../../libs/core/hooks/useCalendarNames';
import {
  describeMoon,
  formatDegrees,
} from '../../../libs/core/kundli/kundliText';
import type {
  Graha,
  KundliChart,
  ZodiacPosition,
} from '../../../libs/panchang';
import { useTheme } from '../../../libs/styles';
import { GrahaSymbol } from './GrahaSymbol';

interface PositionRowProps {
  symbol: string;
  name: string;
  sign: string;
  nakshatra: string;
  house: number | null;
}

function PositionRow({
  symbol,
  name,
  sign,
  nakshatra,
  house,
}: PositionRowProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const lineStyle = isLargeText ? undefined : styles.line;
  return (
    <View accessible style={styles.row}>
      <GrahaSymbol text={symbol} />
      <View style={styles.text}>
        <View style={lineStyle}>
          <AppText variant="listTitle">{name}</AppText>
          <AppText variant="value">{sign}</AppText>
        </View>
        <View style={lineStyle}>
          <AppText variant="bodySmall" color="textSecondary">
            {nakshatra}
          </AppText>
          {house !== null && (
            <AppText variant="bodySmall" color="textSecondary">
              {t('kundli.house', { house })}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

export function GrahaTable({ chart }: { chart: KundliChart }): ReactElement {
  const { t } = useTranslation();
  const names = useCalendarNames();
  const { ascendant, grahas } = chart;

  function describePosition(
    position: ZodiacPosition,
  ): Pick<PositionRowProps, 'sign' | 'nakshatra'> {
    return {
      sign: `${names.getSignName(position.signIndex)} ${formatDegrees(position.degreeInSign)}`,
      nakshatra: t('kundli.table.nakshatraPada', {
        nakshatra: names.getNakshatraName(position.nakshatraIndex),
        pada: position.pada,
      }),
    };
  }

  function renderGraha(graha: Graha): ReactElement {
    const name = t(`kundli.grahas.${graha.id}.name`);
    // The Moon moves about 13° in a day, so its degree and pada mean nothing without a birth time.
    const position =
      graha.id === 'moon' && !ascendant
        ? describeMoon(t, chart, names)
        : describePosition(graha);
    return (
      <PositionRow
        key={graha.id}
        symbol={t(`kundli.grahas.${graha.id}.abbreviation`)}
        name={graha.isRetrograde ? t('kundli.retrogradeGraha', { name }) : name}
        house={graha.house}
        {...position}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('kundli.table.title')} />
      {!ascendant && <Note text={t('kundli.table.noonNote')} />}
      <ListCard>
        {ascendant && (
          <PositionRow
            symbol={t('kundli.chart.ascendantLabel')}
            name={t('kundli.ascendant')}
            house={1}
            {...describePosition(ascendant)}
          />
        )}
        {grahas.map(renderGraha)}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
