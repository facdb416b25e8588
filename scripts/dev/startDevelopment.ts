// Runs the Go dev server and Metro until either exits or this process receives a signal.
import { spawn, type ChildProcess } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { readDevelopmentSettings } from './developmentSettings';

const POLL_INTERVAL_MS = 250;

const { values: options } = parseArgs({
  options: { lan: { type: 'boolean', default: false } },
});
const settings = readDevelopmentSettings(process.env, options.lan);
const runningChildren = new Set<ChildProcess>();
let isStopping = false;

function stopChildren(exitCode: number): void {
  if (isStopping) {
    return;
  }
  isStopping = true;
  process.exitCode = exitCode;
  for (const { pid } of runningChildren) {
    // The signal goes to the process group, because `go run` does not forward it to the server.
    if (pid) {
      process.kill(-pid, 'SIGTERM');
    }
  }
}

function startChild(
  command: string,
  commandArguments: string[],
  environment: Record<string, string>,
): void {
  const child = spawn(command, commandArguments, {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
  });
  runningChildren.add(child);
  child.on('error', error => {
    console.error(`Cannot start ${command}: ${error.message}`);
  });
  child.on('close', () => {
    runningChildren.delete(child);
    stopChildren(1);
  });
}

/** Resolves to false when a child exits or a signal arrives first. */
async function waitUntilResponding(url: string): Promise<boolean> {
  while (!isStopping) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return !isStopping;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}

async function startDevelopment(): Promise<void> {
  console.log('Building the server…');
  startChild('go', ['-C', 'server', 'run', './dev'], {
    HTTP_ADDRESS: settings.httpAddress,
    PREVIEW_ORIGIN: settings.previewUrl,
  });
  // Metro starts second, so that a responding preview implies a responding API.
  if (!(await waitUntilResponding(`${settings.apiUrl}/readyz`))) {
    return;
  }
  startChild(
    process.execPath,
    [
      '--dns-result-order=ipv4first',
      'node_modules/expo/bin/cli',
      'start',
      options.lan ? '--lan' : '--localhost',
      '--port',
      settings.metroPort,
    ],
    {
      EXPO_PUBLIC_DEV_API_PORT: settings.apiPort,
      EXPO_PUBLIC_FOLDER: 'dev/public',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  );
  if (await waitUntilResponding(`${settings.previewUrl}/status`)) {
    console.log(
      `\nUdaya is running. Ctrl-C stops it.\n  Preview  ${settings.previewUrl}\n  API      ${settings.apiUrl}\n`,
    );
  }
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopChildren(0));
}
void startDevelopment();
