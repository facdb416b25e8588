import { getTrack } from '../../../../dev/testing/mockListenServer';
import { catalogSchema, getNewestCatalog } from '../catalog';
import { getDownloadFileName, parseTrackId } from '../downloadFileName';
import { formatFileSize, formatTrackTime } from '../trackFormat';
import { filterTracks, findLineIndex, listQuickPickTracks } from '../tracks';

const catalog = getNewestCatalog(null);

test('the bundled catalog satisfies the schema of a fetched one', () => {
  expect(catalogSchema.parse(catalog)).toEqual(catalog);
});

test('a deity and a category filter together', () => {
  const filter = { deityId: 'hanuman', category: 'chalisa' } as const;

  expect(filterTracks(catalog.tracks, filter)).toEqual([
    getTrack('hanuman-chalisa'),
  ]);
});

test.each([
  [false, ['gayatri-mantra']],
  [true, ['gayatri-mantra', 'saraswati-vandana']],
])(
  'a quick pick with isPremium %s has the playable tracks',
  (isPremium, expected) => {
    const tracks = [
      'hanuman-chalisa',
      'gayatri-mantra',
      'saraswati-vandana',
    ].map(getTrack);

    expect(listQuickPickTracks(tracks, 'morning', isPremium)).toEqual(
      expected.map(getTrack),
    );
  },
);

test.each([
  [0, 0],
  [4.9, 0],
  [5, 1],
  [99, 2],
])('the line at %d seconds has index %i', (positionSec, expected) => {
  const lines = [1, 5, 9].map(startSec => ({
    startSec,
    text: 'ॐ',
    romanisation: 'oṃ',
    textHi: null,
  }));

  expect(findLineIndex(lines, positionSec)).toBe(expected);
});

test('every download file name gives its track ID back', () => {
  const trackIds = catalog.tracks.map(getDownloadFileName).map(parseTrackId);

  expect(trackIds).toEqual(catalog.tracks.map(({ id }) => id));
});

test('times and sizes are formatted for a list', () => {
  expect([9.9, 582].map(formatTrackTime)).toEqual(['0:09', '9:42']);
  expect([118_000, 999_999, 2_240_000].map(formatFileSize)).toEqual([
    '118 KB',
    '1.0 MB',
    '2.2 MB',
  ]);
});
