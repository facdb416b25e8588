import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns `CHROMIUM_PATH`, or else the `chromium` executable on `PATH`. */
export function findChromium(): string {
  const searchPath: string = process.env.PATH ?? '';
  const executablePath =
    process.env.CHROMIUM_PATH ??
    searchPath
      .split(path.delimiter)
      .map(directory => path.join(directory, 'chromium'))
      .find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      'chromium is not on PATH; install it, or set CHROMIUM_PATH to a Chromium or Chrome executable',
    );
  }
  return executablePath;
}

/** These keep Chromium from making network requests of its own. */
export const CHROMIUM_ARGUMENTS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];
