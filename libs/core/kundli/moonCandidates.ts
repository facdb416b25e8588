import type { KundliChart, MoonChange } from '../../panchang';

function listCandidates(index: number, changes: MoonChange[]): number[] {
  return changes.length === 0
    ? [index]
    : [changes[0].fromIndex, ...changes.map(({ toIndex }) => toIndex)];
}

/** The possible Moon signs in order of time: two if the birth time is unknown and the sign changed that day. */
export function listMoonSigns(chart: KundliChart): number[] {
  return listCandidates(chart.moonSignIndex, chart.moonSignChanges);
}

/** As `listMoonSigns`, with up to three nakshatras. */
export function listNakshatras(chart: KundliChart): number[] {
  return listCandidates(chart.nakshatraIndex, chart.nakshatraChanges);
}
