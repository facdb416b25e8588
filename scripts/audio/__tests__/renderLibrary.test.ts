import { readdirSync, rmSync } from 'node:fs';

import { readCatalog, saveLibrary, type Library } from '../library';
import { renderLibrary } from '../renderLibrary';
import {
  createLibrary,
  createRenderer,
  createSource,
  readLibraryState,
} from './fixtures';

const SOURCES = [createSource('first'), createSource('second')];

let directory: string;
let library: Library;

beforeEach(async () => {
  ({ directory, library } = createLibrary());
  await renderLibrary(library, SOURCES, [], createRenderer('old'));
});

afterEach(() => rmSync(directory, { recursive: true }));

async function markFirstTrackImported() {
  const [first, second] = readCatalog(library).tracks;
  const imported = {
    ...first,
    isSynthesised: false,
    performer: 'Temple choir',
  };
  await saveLibrary(library, [imported, second], new Map());
  return imported;
}

test('a track lists its chanted lines, then its spoken lines', () => {
  expect(readCatalog(library).tracks[0].lines).toEqual([
    { startSec: 0.5, text: 'शान्तिः', romanisation: 'śāntiḥ', textHi: null },
    {
      startSec: 4,
      text: 'Be at peace.',
      romanisation: null,
      textHi: 'शांत रहें।',
    },
  ]);
});

test('rendering identical audio changes nothing', async () => {
  const before = readLibraryState(library);

  await renderLibrary(library, SOURCES, [], createRenderer('old'));

  expect(readLibraryState(library)).toEqual(before);
});

test('rendering one track replaces only its file', async () => {
  const [first, second] = readCatalog(library).tracks;

  await renderLibrary(library, SOURCES, ['second'], createRenderer('new'));

  const newKey = readCatalog(library).tracks[1].audioKey;
  expect(newKey).not.toBe(second.audioKey);
  expect(readdirSync(library.audioDirectory)).toEqual([first.audioKey, newKey]);
});

test('an imported recording survives rendering and takes the new title', async () => {
  const imported = await markFirstTrackImported();
  const sources = [createSource('first', 'Renamed'), SOURCES[1]];

  await renderLibrary(library, sources, ['first'], createRenderer('new'));

  expect(readCatalog(library).tracks[0]).toEqual({
    ...imported,
    title: 'Renamed',
  });
  expect(readdirSync(library.audioDirectory)).toContain(imported.audioKey);
});

test('an imported recording without a source is not deleted', async () => {
  await markFirstTrackImported();

  await expect(
    renderLibrary(library, [SOURCES[1]], [], createRenderer('new')),
  ).rejects.toThrow('"first" has an imported recording but no source');
});

test('an unknown track ID is rejected', async () => {
  await expect(
    renderLibrary(library, SOURCES, ['third'], createRenderer('new')),
  ).rejects.toThrow('track "third" is not in');
});
