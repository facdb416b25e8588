import { applyFades, mixInto, SAMPLE_RATE, scaleToRms } from '../samples';

test('a sound that passes the end of the mix wraps to its start', () => {
  const mix = new Float32Array(4);

  mixInto(mix, Float32Array.of(1, 2, 3), 2 / SAMPLE_RATE);

  expect([...mix]).toEqual([3, 0, 1, 2]);
});

test('fades start and end at zero, so a loop has no click', () => {
  const fadeSec = 2 / SAMPLE_RATE;

  const faded = applyFades(new Float32Array(6).fill(1), fadeSec, fadeSec);

  expect([...faded]).toEqual([0, 0.5, 1, 1, 0.5, 0]);
});

test('samples are scaled to the given RMS level', () => {
  expect([...scaleToRms(Float32Array.of(2, -2), 0.5)]).toEqual([0.5, -0.5]);
});
