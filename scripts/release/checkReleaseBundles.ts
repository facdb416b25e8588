// Builds the Android and iOS release bundles into build/release, compiles them with hermesc, and
// fails if one contains a module from dev/: npx tsx scripts/release/checkReleaseBundles.ts
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { listDevModules } from './listDevModules';

const OUTPUT_DIRECTORY = path.resolve('build/release');
// Metro caches the API address, so this build must not share a cache with a real release.
const TEMPORARY_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'tmp');
const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function buildBundle(platform: string, bundlePath: string): void {
  execFileSync(
    'npx',
    [
      'expo',
      'export:embed',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_API_BASE_URL: 'https://api.example.com',
        TMPDIR: TEMPORARY_DIRECTORY,
      },
    },
  );
}

function checkPlatform(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  buildBundle(platform, bundlePath);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devModules = listDevModules(sources, process.cwd());
  if (devModules.length > 0) {
    throw new Error(
      `${platform} release bundle contains ${devModules.join(', ')}`,
    );
  }

  execFileSync(
    HERMESC_PATH,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sources.length} modules, none from dev/, ${megabytes} MB of Hermes bytecode`,
  );
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(TEMPORARY_DIRECTORY, { recursive: true });
['android', 'ios'].forEach(checkPlatform);
rmSync(TEMPORARY_DIRECTORY, { recursive: true });
