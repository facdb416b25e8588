const TIME_PATTERN = /^(?:(\d+):(?=[0-5]\d(?:\D|$)))?(\d+(?:[.,]\d+)?)$/;

function parseTime(row: string, rowNumber: number): number {
  const [time] = row.trim().split(/\s/);
  const match = TIME_PATTERN.exec(time);
  if (!match) {
    throw new Error(
      `cues row ${rowNumber} must start with a time such as 75.5 or 1:15.5, received "${time.slice(0, 40)}"`,
    );
  }
  const [, minutes = '0', seconds] = match;
  const timeSec = Number(minutes) * 60 + Number(seconds.replace(',', '.'));
  return Number(timeSec.toFixed(2));
}

/**
 * Parses one start time a row, in seconds. The rest of a row is ignored, so a label file
 * exported from Audacity is valid.
 */
export function parseCues(text: string, lineCount: number): number[] {
  const cues = text
    .split(/\r?\n/)
    .flatMap((row, index) => (row.trim() ? [parseTime(row, index + 1)] : []));
  if (cues.length !== lineCount) {
    throw new Error(
      `cues must have one time for each of the track's ${lineCount} lines, received ${cues.length}`,
    );
  }
  const index = cues.findIndex((cue, i) => i > 0 && cue <= cues[i - 1]);
  if (index !== -1) {
    throw new Error(
      `cues must ascend, but cue ${index + 1} (${cues[index]} s) is not after cue ${index} (${cues[index - 1]} s)`,
    );
  }
  return cues;
}
