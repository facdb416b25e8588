// Collects the SVG files of assets/art into one JSON file, which Metro bundles without a transformer.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

const ART_DIRECTORY = 'assets/art';

const entries = readdirSync(ART_DIRECTORY)
  .filter(fileName => fileName.endsWith('.svg'))
  .map(fileName => [
    basename(fileName, '.svg'),
    readFileSync(join(ART_DIRECTORY, fileName), 'utf8').replaceAll('\n', ''),
  ]);

writeFileSync(
  join(ART_DIRECTORY, 'art.generated.json'),
  `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
);
