import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { ArtworkBackground } from '../../../libs/components/Art/ArtworkBackground';
import { SegmentedControl } from '../../../libs/components/Form/SegmentedControl';
import { useCalendarNames } from '../../../libs/core/hooks/useCalendarNames';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import {
  CHART_STYLES,
  type ChartCell,
  getCell,
  layOutLabels,
  type Point,
} from '../../../libs/core/kundli/chartLayout';
import { describeHouses } from '../../../libs/core/kundli/kundliText';
import type { KundliChart } from '../../../libs/panchang';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import {
  chartStyleSelected,
  selectChartStyle,
} from '../../../libs/redux/reducers/kundliSlice';
import { RADII, SCREEN_MARGIN } from '../../../libs/styles';
import { ChartGrid } from './ChartGrid';
import { ChartLabel, type ChartLabelKind } from './ChartLabel';

const PADDING = 18;
const MAX_CHART_SIZE = 440;

interface ChartCardProps {
  chart: KundliChart;
  /** The sign index of each house, from the first. */
  houseSigns: number[];
}

/** The birth chart, and the choice of its style. */
export function ChartCard({ chart, houseSigns }: ChartCardProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const names = useCalendarNames();
  const chartStyle = useAppSelector(selectChartStyle);
  // One-syllable Hindi labels read as a word unless they are further apart.
  const separator = useLanguage() === 'hi' ? '\u00A0 ' : ' ';
  const { width } = useWindowDimensions();
  const chartSize = Math.min(
    width - 2 * (SCREEN_MARGIN + PADDING),
    MAX_CHART_SIZE,
  );
  const cells = houseSigns.map((signIndex, index) =>
    getCell(chartStyle, index + 1, signIndex),
  );

  function listLabels(house: number): string[] {
    const grahaLabels = chart.grahas
      .filter(graha => graha.house === house)
      .map(
        ({ id, isRetrograde }) =>
          t(`kundli.grahas.${id}.abbreviation`) + (isRetrograde ? '*' : ''),
      );
    return house === 1
      ? [t('kundli.chart.ascendantLabel'), ...grahaLabels]
      : grahaLabels;
  }

  function renderLabel(
    kind: ChartLabelKind,
    center: Point,
    text: string,
  ): ReactElement {
    return (
      <ChartLabel key={center.join()} {...{ kind, center, chartSize, text }} />
    );
  }

  function renderCell(cell: ChartCell, index: number): ReactElement {
    const signIndex = houseSigns[index];
    const { rows, hasRoomForName } = layOutLabels(cell, listLabels(index + 1));
    return (
      <Fragment key={signIndex}>
        {cell.numberCenter &&
          renderLabel('signNumber', cell.numberCenter, String(signIndex))}
        {hasRoomForName &&
          renderLabel(
            'signName',
            cell.nameCenter,
            names.getSignName(signIndex),
          )}
        {rows.map(({ center, labels }) =>
          renderLabel('grahas', center, labels.join(separator)),
        )}
      </Fragment>
    );
  }

  return (
    <>
      <ArtworkBackground
        gradient="night"
        accessible
        role="img"
        aria-label={describeHouses(t, chart, names)}
        style={styles.card}
      >
        <View style={{ width: chartSize, height: chartSize }}>
          <ChartGrid cells={cells} />
          {cells.map(renderCell)}
          {chartStyle === 'south' &&
            renderLabel('title', [50, 50], t('kundli.chart.name'))}
        </View>
        <AppText variant="caption" color="onArtworkSecondary">
          {t('kundli.chart.retrogradeLegend')}
        </AppText>
      </ArtworkBackground>
      <SegmentedControl
        label={t('kundli.chart.style')}
        segments={CHART_STYLES.map(value => ({
          value,
          label: t(`kundli.chart.${value}`),
        }))}
        value={chartStyle}
        onChange={value => dispatch(chartStyleSelected(value))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: 10,
    paddingTop: PADDING + 2,
    paddingBottom: 8,
    borderRadius: RADII.hero,
    overflow: 'hidden',
  },
});
