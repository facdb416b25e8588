import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Horizon } from '../../../libs/components/Sky/Horizon';
import { getSpanFraction } from '../../../libs/core/calendar/dayProgress';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import type { PanchangDetails, TimeSpan } from '../../../libs/panchang';
import {
  SCREEN_MARGIN,
  SKY_SEGMENT_COLORS,
  type SkyName,
  useTheme,
} from '../../../libs/styles';
import { ARC_AREA_HEIGHT, getArcPath, getLabelCenters } from './arcGeometry';
import { ArcLabel } from './ArcLabel';
import { Sun } from './Sun';

interface SunArcProps {
  day: PanchangDetails;
  nowMs: number;
  sky: SkyName;
}

/** The sun's path from sunrise to sunset, with its position and the abhijit and rahukaal segments. */
export function SunArc({ day, nowMs, sky }: SunArcProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTimeRange } = useFormatters();
  const width = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const daylight = { start: day.sunrise, end: day.sunset };
  const sunFraction = getSpanFraction(daylight, nowMs);
  const isSunUp = sunFraction >= 0 && sunFraction <= 1 && sky !== 'night';

  function getSegment(span: TimeSpan): {
    path: string;
    middleFraction: number;
  } {
    const startFraction = getSpanFraction(daylight, Date.parse(span.start));
    const endFraction = getSpanFraction(daylight, Date.parse(span.end));
    return {
      path: getArcPath(startFraction, endFraction, width),
      middleFraction: (startFraction + endFraction) / 2,
    };
  }
  const abhijit = getSegment(day.abhijit);
  const rahukaal = getSegment(day.rahukaal);
  const labelCenters = getLabelCenters(
    abhijit.middleFraction,
    rahukaal.middleFraction,
    width,
  );
  const rahukaalColor =
    sky === 'night'
      ? SKY_SEGMENT_COLORS.rahukaalAtNight
      : SKY_SEGMENT_COLORS.rahukaal;
  const description = t('today.sunArc', {
    abhijit: formatTimeRange(day.abhijit.start, day.abhijit.end),
    rahukaal: formatTimeRange(day.rahukaal.start, day.rahukaal.end),
  });

  return (
    <View accessible role="img" aria-label={description} style={styles.area}>
      <Svg
        width={width}
        height={ARC_AREA_HEIGHT}
        fill="none"
        strokeLinecap="round"
      >
        <Path
          d={getArcPath(0, 1, width)}
          stroke={colors.onArtwork}
          strokeWidth={1.3}
          strokeDasharray="0.5 5"
          opacity={0.7}
        />
        {isSunUp && (
          <Path
            d={getArcPath(0, sunFraction, width)}
            stroke={colors.sun}
            strokeWidth={1.5}
          />
        )}
        <Path
          d={rahukaal.path}
          stroke={rahukaalColor}
          strokeWidth={10}
          opacity={0.25}
        />
        <Path
          d={abhijit.path}
          stroke={SKY_SEGMENT_COLORS.abhijit}
          strokeWidth={10}
          opacity={0.25}
        />
        <Path
          d={abhijit.path}
          stroke={SKY_SEGMENT_COLORS.abhijit}
          strokeWidth={4}
        />
        <Path d={rahukaal.path} stroke={rahukaalColor} strokeWidth={4} />
      </Svg>
      {isSunUp && <Sun fraction={sunFraction} areaWidth={width} />}
      <Horizon sky={sky} templeWidth={60} />
      <ArcLabel
        center={labelCenters.abhijit}
        sky={sky}
        icon="white-balance-sunny"
        text={t('calendar.terms.abhijit')}
      />
      <ArcLabel
        center={labelCenters.rahukaal}
        sky={sky}
        icon="timer-sand"
        text={t('calendar.terms.rahukaal')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { height: ARC_AREA_HEIGHT },
});
