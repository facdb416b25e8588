import { findAdjacentVerseRef } from '../chapters';
import { findVerse, getVerse, getVerseFirstLine } from '../verses';

test('findVerse returns the verse at a ref', () => {
  expect(findVerse('2.47')).toMatchObject({ chapter: 2, number: 47 });
});

test.each(['2.73', '19.1', '0.1', '2', '', 'constructor'])(
  'findVerse returns undefined for "%s"',
  ref => {
    expect(findVerse(ref)).toBeUndefined();
  },
);

test('getVerse names a ref that does not exist', () => {
  expect(() => getVerse('2.73')).toThrow('received "2.73"');
});

test('the first line omits the speaker', () => {
  expect(getVerseFirstLine(getVerse('1.1'))).toBe(
    'धर्मक्षेत्रे कुरुक्षेत्रे समवेता युयुत्सवः',
  );
});

test('the first line does not end inside a hyphenated word', () => {
  expect(getVerseFirstLine(getVerse('2.20'))).toBe(
    'न जायते म्रियते वा कदाचिन्नायं भूत्वा भविता वा न भूयः',
  );
});

test.each([
  ['1.47', 1, '2.1'],
  ['2.1', -1, '1.47'],
  ['1.1', -1, undefined],
  ['18.78', 1, undefined],
] as const)('from %s, a step of %d leads to %s', (ref, offset, expected) => {
  expect(findAdjacentVerseRef(ref, offset)).toBe(expected);
});
