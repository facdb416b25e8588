/** Ends a command with the error's message and a failing exit status. */
export function reportFailure(error: Error): void {
  console.error(`Error: ${error.message}`);
  process.exitCode = 1;
}
