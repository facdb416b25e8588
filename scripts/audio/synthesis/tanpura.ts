import { TONIC_HZ } from './melodies';
import {
  applyFades,
  convertToSampleCount,
  mixInto,
  SAMPLE_RATE,
} from './samples';

const CYCLE_SEC = 4.8;
const RING_SEC = 8;
const MAX_PARTIAL_HZ = 4500;

/** Pa, Sa, Sa and low Sa. The two Sa strings differ by a cent, so that they beat slowly. */
const STRINGS = [
  { tonicRatio: 0.75, cycleFraction: 0 },
  { tonicRatio: 0.9997, cycleFraction: 0.3 },
  { tonicRatio: 1.0003, cycleFraction: 0.48 },
  { tonicRatio: 0.5, cycleFraction: 0.66 },
];

/** Additive synthesis. A resonance that sweeps down the partials imitates the bridge (jawari). */
function synthesisePluck(frequencyHz: number): Float32Array {
  const samples = new Float32Array(convertToSampleCount(RING_SEC));
  const partialCount = Math.floor(MAX_PARTIAL_HZ / frequencyHz);
  for (let index = 0; index < samples.length; index++) {
    const timeSec = index / SAMPLE_RATE;
    const resonanceHz = 700 + 2300 * Math.exp(-timeSec / 1.6);
    let sum = 0;
    for (let partial = 1; partial <= partialCount; partial++) {
      const partialHz = partial * frequencyHz;
      const distance = (partialHz - resonanceHz) / (0.22 * resonanceHz);
      const amplitude = (1 + 3 / (1 + distance * distance)) / partial ** 1.15;
      // The quadratic phase offset spreads the partials' peaks over the period.
      const phase = 2 * Math.PI * partialHz * timeSec + partial * partial;
      sum += amplitude * Math.sin(phase);
    }
    samples[index] = sum * Math.exp(-timeSec / 3);
  }
  return applyFades(samples, 0.04, 2);
}

let cachedPlucks: Float32Array[] | undefined;

/** A drone of whole plucking cycles whose last notes ring on into its start, so it loops. */
export function synthesiseTanpura(sampleCount: number): Float32Array {
  cachedPlucks ??= STRINGS.map(string =>
    synthesisePluck(TONIC_HZ * string.tonicRatio),
  );
  const durationSec = sampleCount / SAMPLE_RATE;
  const cycleCount = Math.max(1, Math.round(durationSec / CYCLE_SEC));
  const drone = new Float32Array(sampleCount);
  for (let cycle = 0; cycle < cycleCount; cycle++) {
    cachedPlucks.forEach((pluck, index) => {
      const position = (cycle + STRINGS[index].cycleFraction) / cycleCount;
      mixInto(drone, pluck, position * durationSec);
    });
  }
  return drone;
}
