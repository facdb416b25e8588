import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runTool } from './runTool';
import { withTemporaryDirectory } from './withTemporaryDirectory';

export interface EncodedAudio {
  bytes: Buffer;
  durationSec: number;
}

export interface EncodingQuality {
  sampleRate: number;
  bitRate: number;
  cutoffHz: number;
}

const TARGET_LUFS = -16;
const SILENCE_LUFS = -60;
const LIMITER = 'alimiter=limit=-3dB:level=false:latency=true';
// At low bit rates, noise substitution and noise shaping add peaks that clip on playback.
const CODEC = '-c:a aac -aac_pns 0 -aac_tns 0';

function runFfmpeg(inputPath: string, options: string[]): string {
  const commonOptions = ['-nostdin', '-hide_banner', '-nostats'];
  return runTool('ffmpeg', [...commonOptions, '-i', inputPath, ...options])
    .stderr;
}

function measureLoudness(inputPath: string, filters: string): number {
  const meter = `${filters},ebur128=framelog=verbose`;
  const log = runFfmpeg(inputPath, ['-vn', '-af', meter, '-f', 'null', '-']);
  const measurements = [...log.matchAll(/I:\s+(-?[\d.]+) LUFS/g)];
  return Number(measurements.at(-1)?.[1]);
}

function probeDuration(audioPath: string): number {
  const options = '-v error -show_entries format=duration -of csv=p=0';
  const { stdout } = runTool('ffprobe', [...options.split(' '), audioPath]);
  return Number(stdout.toString());
}

/** Converts any audio file that FFmpeg reads to mono AAC at -16 LUFS, with the index first. */
export function encodeAudio(
  audioPath: string,
  { sampleRate, bitRate, cutoffHz }: EncodingQuality,
): EncodedAudio {
  // FFmpeg would read a relative name such as "take:1.wav" as a protocol.
  const inputPath = path.resolve(audioPath);
  const downmix = `aformat=sample_fmts=flt:channel_layouts=mono:sample_rates=${sampleRate}`;
  const inputLufs = measureLoudness(inputPath, downmix);
  if (!(inputLufs > SILENCE_LUFS)) {
    throw new Error(`recording ${audioPath} is silent: ${inputLufs} LUFS`);
  }

  const formatFilters = (gainDb: number): string =>
    `${downmix},volume=${gainDb.toFixed(2)}dB,${LIMITER}`;
  const gainDb = TARGET_LUFS - inputLufs;
  const limiterLossDb =
    TARGET_LUFS - measureLoudness(inputPath, formatFilters(gainDb));

  return withTemporaryDirectory(directory => {
    const outputPath = path.join(directory, 'output.m4a');
    const options = `-vn -map_metadata -1 -map_chapters -1 -af ${formatFilters(gainDb + limiterLossDb)} ${CODEC} -b:a ${bitRate} -cutoff ${cutoffHz} -movflags +faststart -bitexact`;
    runFfmpeg(inputPath, [...options.split(' '), outputPath]);
    return {
      bytes: readFileSync(outputPath),
      durationSec: probeDuration(outputPath),
    };
  });
}
