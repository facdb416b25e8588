import type { Track } from './catalog';

const SEPARATOR = '--';

/** The name holds the track ID, so a download stays playable when a new recording changes `audioKey`. */
export function getDownloadFileName({ id, audioKey }: Track): string {
  return `${id}${SEPARATOR}${audioKey}`;
}

export function parseTrackId(downloadFileName: string): string {
  return downloadFileName.split(SEPARATOR)[0];
}
