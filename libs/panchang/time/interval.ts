/** Bounds in epoch milliseconds. An instant is an interval with equal bounds. */
export interface Interval {
  startMs: number;
  endMs: number;
}

/** The public form of an interval: ISO 8601 instants in UTC. */
export interface TimeSpan {
  start: string;
  end: string;
}

export function formatInstant(instantMs: number): string {
  return new Date(instantMs).toISOString();
}

export function formatOptionalInstant(instantMs: number | null): string | null {
  return instantMs === null ? null : formatInstant(instantMs);
}

export function formatInterval({ startMs, endMs }: Interval): TimeSpan {
  return { start: formatInstant(startMs), end: formatInstant(endMs) };
}

export function getDurationMs({ startMs, endMs }: Interval): number {
  return endMs - startMs;
}

/** The common part of two intervals; its duration is negative if they are disjoint. */
export function intersectIntervals(
  first: Interval,
  second: Interval,
): Interval {
  return {
    startMs: Math.max(first.startMs, second.startMs),
    endMs: Math.min(first.endMs, second.endMs),
  };
}

/** The part with zero-based `index` out of `partCount` equal parts. */
export function getIntervalPart(
  { startMs, endMs }: Interval,
  index: number,
  partCount: number,
): Interval {
  const partMs = (endMs - startMs) / partCount;
  return {
    startMs: Math.round(startMs + index * partMs),
    endMs: Math.round(startMs + (index + 1) * partMs),
  };
}

export function getOverlapMs(first: Interval, second: Interval): number {
  return Math.max(0, getDurationMs(intersectIntervals(first, second)));
}

export function containsInterval(outer: Interval, inner: Interval): boolean {
  return outer.startMs <= inner.startMs && inner.endMs <= outer.endMs;
}
