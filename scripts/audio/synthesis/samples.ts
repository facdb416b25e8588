import { runTool } from '../runTool';

export const SAMPLE_RATE = 24_000;

/** SoX options for the format that every Float32Array of samples has. */
const RAW_FORMAT = ['-t', 'f32', '-c', '1', '-r', `${SAMPLE_RATE}`];

export function convertToSampleCount(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

/** Runs SoX effects on a WAV file or on samples. */
export function applyEffects(
  source: string | Float32Array,
  effects: string,
): Float32Array {
  const isPath = typeof source === 'string';
  const inputOptions = isPath ? [source] : [...RAW_FORMAT, '-'];
  const { stdout } = runTool(
    'sox',
    ['-R', ...inputOptions, ...RAW_FORMAT, '-', ...effects.split(' ')],
    isPath ? undefined : new Uint8Array(source.buffer),
  );
  return new Float32Array(new Uint8Array(stdout).buffer);
}

export function writeWave(wavePath: string, samples: Float32Array): void {
  runTool(
    'sox',
    [...RAW_FORMAT, '-', wavePath],
    new Uint8Array(samples.buffer),
  );
}

/** Adds source to target from startSec. What passes the end of target wraps to its start. */
export function mixInto(
  target: Float32Array,
  source: Float32Array,
  startSec: number,
): void {
  const offset = convertToSampleCount(startSec);
  for (let index = 0; index < source.length; index++) {
    target[(offset + index) % target.length] += source[index];
  }
}

export function scaleToRms(samples: Float32Array, rms: number): Float32Array {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  const gain = rms / Math.sqrt(energy / samples.length);
  return samples.map(sample => sample * gain);
}

export function applyFades(
  samples: Float32Array,
  fadeInSec: number,
  fadeOutSec: number,
): Float32Array {
  const fadeInCount = convertToSampleCount(fadeInSec);
  const fadeOutCount = convertToSampleCount(fadeOutSec);
  return samples.map((sample, index) => {
    const remainingCount = samples.length - 1 - index;
    return (
      sample * Math.min(1, index / fadeInCount, remainingCount / fadeOutCount)
    );
  });
}
