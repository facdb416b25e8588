import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import deities from '../../../content/deities.json';
import { describeAudio, PROJECT_LIBRARY, readCatalog } from '../library';
import { loadSources } from '../sources';

const { tracks } = readCatalog(PROJECT_LIBRARY);
const minutes = tracks.filter(track => track.category === 'gita_minute');
const chants = tracks.filter(track => track.category !== 'gita_minute');
const freeIds = tracks.filter(track => !track.premium).map(track => track.id);

test('there are at least 30 devotional tracks and 30 Gita minutes', () => {
  expect(chants.length).toBeGreaterThanOrEqual(30);
  expect(minutes.length).toBeGreaterThanOrEqual(30);
});

test('exactly 20% of the tracks are free', () => {
  expect(freeIds.length * 5).toBe(tracks.length);
});

test('the Chalisa, Gayatri, Om and every chapter 1 minute are free', () => {
  const chapterOneIds = minutes
    .filter(track => track.verseRef?.startsWith('1.'))
    .map(track => track.id);

  expect(chapterOneIds).not.toHaveLength(0);
  expect(freeIds).toEqual(
    expect.arrayContaining([
      'hanuman-chalisa',
      'gayatri-mantra',
      'om-chanting',
      ...chapterOneIds,
    ]),
  );
});

test('the devotional tracks cover every deity', () => {
  expect(new Set(chants.flatMap(track => track.deityIds))).toEqual(
    new Set(deities.map(deity => deity.id)),
  );
});

test.each(['morning', 'evening'])(
  'the %s slot has 4 to 6 tracks and starts with a free one',
  slot => {
    const slotTracks = tracks.filter(track => track.slot === slot);

    expect([4, 5, 6]).toContain(slotTracks.length);
    expect(slotTracks[0].premium).toBe(false);
  },
);

test('the Hanuman Chalisa has 40 chaupais of two lines and 3 dohas of four', () => {
  const chalisa = tracks.find(track => track.id === 'hanuman-chalisa');

  expect(chalisa?.lines).toHaveLength(40 * 2 + 3 * 4);
});

test('the catalog has the tracks of the sources, in their order', () => {
  expect(tracks.map(track => track.id)).toEqual(
    loadSources().map(source => source.details.id),
  );
});

test('the audio directory holds exactly the files of the catalog', () => {
  expect(readdirSync(PROJECT_LIBRARY.audioDirectory).sort()).toEqual(
    tracks.map(track => track.audioKey).sort(),
  );
});

test('no two tracks share an ID or a content hash', () => {
  const hashes = tracks.map(track => track.audioKey.slice(track.id.length));

  expect(new Set(tracks.map(track => track.id)).size).toBe(tracks.length);
  expect(new Set(hashes).size).toBe(tracks.length);
});

test('the synthesised audio takes at most 25 MB', () => {
  const totalBytes = tracks
    .filter(track => track.isSynthesised)
    .reduce((sum, track) => sum + track.sizeBytes, 0);

  expect(totalBytes).toBeLessThanOrEqual(25_000_000);
});

describe.each(tracks)('$id', track => {
  test('its file has the size and content hash in the catalog', () => {
    const bytes = readFileSync(
      path.join(PROJECT_LIBRARY.audioDirectory, track.audioKey),
    );

    expect(track).toMatchObject(
      describeAudio(track.id, { bytes, durationSec: track.durationSec }),
    );
  });

  test('its cues ascend within its duration', () => {
    const cues = track.lines.map(line => line.startSec);

    expect(cues).toEqual([...new Set(cues)].sort((a, b) => a - b));
    expect(cues.at(-1)).toBeLessThanOrEqual(track.durationSec);
  });

  test('its title, meaning and lines are in both scripts', () => {
    const pairs = [
      [track.title, track.titleHi],
      [track.meaning, track.meaningHi],
      ...track.lines.map(line =>
        line.romanisation
          ? [line.romanisation, line.text]
          : [line.text, line.textHi],
      ),
    ];

    for (const [latin, devanagari] of pairs) {
      expect(latin).toMatch(/^\P{Script=Devanagari}+$/u);
      expect(devanagari).toMatch(/\p{Script=Devanagari}/u);
    }
  });
});
