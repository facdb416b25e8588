// Lists the licences of the app's dependencies and fonts for the About screen.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies, devDependencies } from '../../package.json';

const FONT_PACKAGE_PREFIX = '@expo-google-fonts/';

function readLicence(name: string): {
  name: string;
  licence: string;
  text: string;
} {
  const directory = join('node_modules', name);
  const manifest: { license: string } = JSON.parse(
    readFileSync(join(directory, 'package.json'), 'utf8'),
  );
  const texts = readdirSync(directory)
    .filter(fileName => /^licen[cs]e/i.test(fileName))
    .map(fileName => readFileSync(join(directory, fileName), 'utf8'));
  // Licence files are wrapped at 80 columns, which is wider than a phone.
  const text = texts
    .join('\n\n')
    .replaceAll('\r', '')
    .replace(/(?<=\S) *\n *(?=\S)/g, ' ')
    .trim();
  return { name, licence: manifest.license, text };
}

const fontPackages = Object.keys(devDependencies).filter(name =>
  name.startsWith(FONT_PACKAGE_PREFIX),
);
const licences = [...Object.keys(dependencies), ...fontPackages]
  .sort()
  .map(readLicence);

writeFileSync(
  'content/licences.generated.json',
  `${JSON.stringify(licences, null, 2)}\n`,
);
