import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import type { Point } from '../../../libs/core/kundli/chartLayout';
import { FONTS, useTheme } from '../../../libs/styles';

/** Sizes are percentages of the chart's side. */
const KINDS = {
  signNumber: { fontFamily: FONTS.serif, size: 4, color: 'artworkAccent' },
  signName: {
    fontFamily: FONTS.regular,
    size: 3.6,
    color: 'onArtworkSecondary',
  },
  grahas: { fontFamily: FONTS.semiBold, size: 4.3, color: 'onArtwork' },
  title: { fontFamily: FONTS.medium, size: 5.6, color: 'artworkAccent' },
} as const;
/** Devanagari needs a larger size to be legible, and its labels are narrow enough for it. */
const HINDI_SCALE = 1.08;
const BOX_WIDTH = 50;
const BOX_HEIGHT = 8;

export type ChartLabelKind = keyof typeof KINDS;

interface ChartLabelProps {
  kind: ChartLabelKind;
  center: Point;
  /** The length of the chart's side in dp. */
  chartSize: number;
  text: string;
}

/**
 * Text centred on a point of the chart. It scales with the chart and not with the text size, which the
 * graha table follows. It is native text because SVG text does not shape Devanagari on Android.
 */
export function ChartLabel({
  kind,
  center: [x, y],
  chartSize,
  text,
}: ChartLabelProps): ReactElement {
  const { colors } = useTheme();
  const { fontFamily, size, color } = KINDS[kind];
  const scale = useLanguage() === 'hi' ? HINDI_SCALE : 1;
  const unit = chartSize / 100;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.label,
        {
          left: (x - BOX_WIDTH / 2) * unit,
          top: (y - BOX_HEIGHT / 2) * unit,
          width: BOX_WIDTH * unit,
          lineHeight: BOX_HEIGHT * unit,
          fontFamily,
          fontSize: size * scale * unit,
          color: colors[color],
        },
      ]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', textAlign: 'center', pointerEvents: 'none' },
});
