import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { importRecording, type ImportOptions } from '../importRecording';
import { readCatalog, type Library } from '../library';
import { renderLibrary } from '../renderLibrary';
import {
  createLibrary,
  createRenderer,
  createSource,
  readLibraryState,
} from './fixtures';

const encodeRecording = () => ({
  bytes: Buffer.from('encoded'),
  durationSec: 30.2,
});

let directory: string;
let library: Library;
let options: Required<ImportOptions>;

beforeEach(async () => {
  ({ directory, library } = createLibrary());
  await renderLibrary(
    library,
    [createSource('shanti')],
    [],
    createRenderer('synthesised'),
  );
  options = {
    track: ' Shanti ',
    recording: path.join(directory, 'take.wav'),
    cues: path.join(directory, 'cues.txt'),
    performer: ' Temple  choir ',
    licence: 'CC BY 4.0',
  };
  writeFileSync(options.recording, 'recording');
  writeFileSync(options.cues, '1\n12.5\n');
});

afterEach(() => rmSync(directory, { recursive: true }));

test('an import stores the credit, cues and size, and raises catalogVersion', async () => {
  await importRecording(library, options, encodeRecording);

  expect(readCatalog(library)).toMatchObject({
    catalogVersion: 2,
    tracks: [
      {
        isSynthesised: false,
        performer: 'Temple choir',
        licence: 'CC BY 4.0',
        durationSec: 30,
        sizeBytes: 7,
        lines: [{ startSec: 1 }, { startSec: 12.5 }],
      },
    ],
  });
});

test('an import replaces the previous audio file', async () => {
  const { audioKey } = await importRecording(library, options, encodeRecording);

  expect(readdirSync(library.audioDirectory)).toEqual([audioKey]);
  expect(
    readFileSync(path.join(library.audioDirectory, audioKey), 'utf8'),
  ).toBe('encoded');
});

describe('an import is rejected and changes nothing when', () => {
  async function expectRejection(
    overrides: ImportOptions,
    message: string,
    encode = encodeRecording,
  ) {
    const before = readLibraryState(library);
    await expect(
      importRecording(library, { ...options, ...overrides }, encode),
    ).rejects.toThrow(message);
    expect(readLibraryState(library)).toEqual(before);
  }

  test.each([
    ['the track is unknown', { track: 'other' }, 'track "other" is not in'],
    ['the performer is blank', { performer: '  ' }, '--performer is required'],
    ['the licence is absent', { licence: undefined }, '--licence is required'],
    ['the licence is too long', { licence: 'x'.repeat(201) }, 'received 201'],
    [
      'the recording is missing',
      { recording: 'missing.wav' },
      '--recording must name a file',
    ],
    ['cues is a directory', { cues: __dirname }, '--cues must name a file'],
  ])('%s', (_, overrides, message) => expectRejection(overrides, message));

  test('the cues file is oversized', async () => {
    writeFileSync(options.cues, '1\n'.repeat(2 ** 20));
    await expectRejection({}, '--cues must have at most 1048576 bytes');
  });

  test('a cue is after the end of the recording', async () => {
    writeFileSync(options.cues, '1\n31\n');
    await expectRejection({}, 'the last cue (31 s) must be before the end');
  });

  test('the recording cannot be encoded', () =>
    expectRejection({}, 'invalid data', () => {
      throw new Error('invalid data');
    }));
});
