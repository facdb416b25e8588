import { getSpanFraction } from '../../../libs/core/calendar/dayProgress';
import type { PanchangDay, TimeSpan } from '../../../libs/panchang';

export const BAND_HEIGHT = 28;

/** A linear axis in dp from sunrise to the next sunrise. */
export interface TimelineAxis {
  width: number;
  /** The position of the present moment, or null on another day. */
  nowX: number | null;
  /** The present moment, or sunrise on another day. The spans that contain it are highlighted. */
  referenceMs: number;
  /** Returns the frame of `span`, clipped to the axis. */
  getFrame(span: TimeSpan): { left: number; width: number };
}

export function createTimelineAxis(
  day: PanchangDay,
  nowMs: number,
  width: number,
): TimelineAxis {
  const wholeDay = { start: day.sunrise, end: day.nextSunrise };
  const nowFraction = getSpanFraction(wholeDay, nowMs);
  const containsNow = nowFraction >= 0 && nowFraction < 1;

  function getX(instant: string): number {
    return (
      Math.min(Math.max(getSpanFraction(wholeDay, Date.parse(instant)), 0), 1) *
      width
    );
  }

  return {
    width,
    nowX: containsNow ? nowFraction * width : null,
    referenceMs: containsNow ? nowMs : Date.parse(day.sunrise),
    getFrame: ({ start, end }) => ({
      left: getX(start),
      width: getX(end) - getX(start),
    }),
  };
}
