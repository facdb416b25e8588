import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Calls operation with a new directory, and deletes the directory afterwards. */
export function withTemporaryDirectory<Result>(
  operation: (directory: string) => Result,
): Result {
  const directory = mkdtempSync(path.join(tmpdir(), 'udaya-audio-'));
  try {
    return operation(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
