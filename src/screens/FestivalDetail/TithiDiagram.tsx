import { Fragment, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Icon } from '../../../libs/components/Icon/Icon';
import { useTextContext } from '../../../libs/core/festivals/useTextContext';
import { useCalendarNames } from '../../../libs/core/hooks/useCalendarNames';
import type {
  CandidateDay,
  TimeSpan,
  TithiExplanation,
} from '../../../libs/panchang';
import { createThemedStyles, useTheme } from '../../../libs/styles';
import { BandLabel } from '../PanchangDay/TimelineBand';

const AXIS_INSET = 24;
const LABEL_WIDTH = 88;
const ICON_SIZE = 20;
const ICON_TOP = 20;
const BAND_TOP = 50;
const BAND_HEIGHT = 28;
const MIN_MARKER_WIDTH = 2;

/** The tithi as a band, with a marker at each candidate day's time of observance. */
export function TithiDiagram({
  explanation: { tithi, tithiIndex, observance, candidates },
}: {
  explanation: TithiExplanation;
}): ReactElement {
  const { t, formatDate, formatDatedTiming } = useTextContext();
  const { colors } = useTheme();
  const styles = useStyles();
  const tithiName = useCalendarNames().getTithiName(tithiIndex);
  const [width, setWidth] = useState(0);
  const instants = [tithi, ...candidates]
    .flatMap(({ start, end }) => [start, end])
    .map(Date.parse);
  const startMs = Math.min(...instants);
  const scale = (width - 2 * AXIS_INSET) / (Math.max(...instants) - startMs);
  const begins = t('festivals.why.tithiBegins', {
    time: formatDatedTiming({ start: tithi.start, end: null }),
  });
  const ends = t('festivals.why.tithiEnds', {
    time: formatDatedTiming({ start: tithi.end, end: null }),
  });

  function getFrame({ start, end }: TimeSpan): { left: number; width: number } {
    return {
      left: AXIS_INSET + (Date.parse(start) - startMs) * scale,
      width: Math.max(
        MIN_MARKER_WIDTH,
        (Date.parse(end) - Date.parse(start)) * scale,
      ),
    };
  }

  function getMarkerLabel({ date, isMoonriseAbsent }: CandidateDay): string {
    const name = t(
      `festivals.why.markers.${isMoonriseAbsent ? 'absentMoonrise' : observance}`,
    );
    return `${name} ${formatDate(date, 'shortWeekday')}`;
  }

  function renderMarker(candidate: CandidateDay): ReactElement {
    const frame = getFrame(candidate);
    const centerX = frame.left + frame.width / 2;
    const labelX = Math.min(
      Math.max(centerX - LABEL_WIDTH / 2, -8),
      width - LABEL_WIDTH + 8,
    );
    const color = candidate.isSelected ? 'success' : 'textSecondary';
    const fill = { backgroundColor: colors[color] };
    return (
      <Fragment key={candidate.date}>
        <View style={[styles.window, frame, fill]} />
        <View style={[styles.stem, fill, { left: centerX - 1 }]} />
        <View style={[styles.icon, { left: centerX - ICON_SIZE / 2 }]}>
          <Icon
            name={
              candidate.isSelected ? 'check-circle' : 'close-circle-outline'
            }
            size={ICON_SIZE}
            color={color}
          />
        </View>
        <View style={[styles.label, { left: labelX }]}>
          <BandLabel text={getMarkerLabel(candidate)} color={color} />
        </View>
      </Fragment>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={[
        `${tithiName}: ${begins}`,
        ends,
        ...candidates.map(
          candidate =>
            `${getMarkerLabel(candidate)}: ${t(`festivals.why.${candidate.isSelected ? 'selected' : 'notSelected'}`)}`,
        ),
      ].join('. ')}
    >
      <View
        style={styles.diagram}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View style={styles.track} />
        {width > 0 && (
          <>
            <View style={[styles.tithi, getFrame(tithi)]}>
              <BandLabel text={tithiName} color="accent" />
            </View>
            {candidates.map(renderMarker)}
          </>
        )}
      </View>
      <View style={styles.times}>
        {[begins, ends].map(text => (
          <AppText key={text} variant="caption" color="textSecondary">
            {text}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const band = {
    position: 'absolute',
    top: BAND_TOP,
    height: BAND_HEIGHT,
    borderRadius: 8,
  } as const;
  return {
    diagram: { height: BAND_TOP + BAND_HEIGHT + 4 },
    track: { ...band, left: 0, right: 0, backgroundColor: colors.surfaceMuted },
    tithi: {
      ...band,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.accent,
      backgroundColor: colors.accentContainer,
    },
    window: {
      position: 'absolute',
      top: BAND_TOP - 2,
      height: 7,
      borderRadius: 3,
    },
    stem: {
      position: 'absolute',
      top: ICON_TOP + ICON_SIZE - 1,
      width: 2,
      height: BAND_TOP - ICON_TOP - ICON_SIZE + 2,
    },
    icon: { position: 'absolute', top: ICON_TOP },
    label: { position: 'absolute', width: LABEL_WIDTH, alignItems: 'center' },
    times: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: 8,
    },
  };
});
