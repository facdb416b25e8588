import { spawnSync } from 'node:child_process';

/** Runs a program to completion. Throws with its stderr if it cannot start or fails. */
export function runTool(
  command: string,
  commandArguments: string[],
  input?: Uint8Array,
): { stdout: Buffer; stderr: string } {
  const result = spawnSync(command, commandArguments, {
    input,
    maxBuffer: Infinity,
  });
  // A program that exits before it reads input also sets error (EPIPE), but its stderr says more.
  if (result.error && result.status === null) {
    throw new Error(
      `cannot run ${command} (see docs/audio.md): ${result.error.message}`,
    );
  }
  const stderr = result.stderr.toString();
  if (result.status !== 0) {
    throw new Error(
      `${command} exited with status ${result.status}: ${stderr.trim()}`,
    );
  }
  return { stdout: result.stdout, stderr };
}
