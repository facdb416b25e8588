import referenceCases from '../../../../content/gita/reference-cases.json';
import { parseReference } from '../reference';

function listRefs(query: string) {
  const reference = parseReference(query);
  return reference?.kind === 'verses' ? reference.verseRefs : [];
}

test.each(referenceCases.queries)(
  'the query "$text" names $refs',
  ({ text, refs }) => {
    expect(listRefs(text)).toEqual(refs);
  },
);

test.each([
  ['2.72-3.2', ['2.72', '3.1', '3.2']],
  ['18.77-90', ['18.77', '18.78']],
  ['4.8-7', ['4.8']],
  ['chapter 2 verses 62 to 63', ['2.62', '2.63']],
])('the range "%s" names %j', (query, expectedRefs) => {
  expect(listRefs(query)).toEqual(expectedRefs);
});

test('a reference is found among other words', () => {
  expect(listRefs('what is the meaning of 2.47?')).toEqual(['2.47']);
});

test.each([
  'verse 47 chapter 2',
  '47th verse of the second chapter',
  'chapter 2 verse 47 meaning',
  '2 adhyay 47 shlok',
  'दूसरे अध्याय का 47वां श्लोक',
])('the worded reference "%s" names 2.47', query => {
  expect(listRefs(query)).toEqual(['2.47']);
});

test('a number word without a chapter is not a reference', () => {
  expect(parseReference('three gates of hell')).toBeNull();
});

test('a number with three parts is not a reference', () => {
  expect(parseReference('Rigveda 3.62.10')).toBeNull();
});

test.each([
  '12',
  '12.',
  'Chapter 12',
  'chapter 12 verse',
  'अध्याय १२',
  '12th chapter',
  'chapter twelve',
  'barahva adhyay',
  'बारहवाँ अध्याय',
  'geeta adhyay 12 in hindi',
])('"%s" names a chapter', query => {
  expect(parseReference(query)).toMatchObject({
    kind: 'chapter',
    chapter: { number: 12 },
  });
});

test('an unknown chapter is reported with its number', () => {
  expect(parseReference('19.1')).toEqual({
    kind: 'unknownChapter',
    chapterNumber: 19,
  });
});

test('an unknown verse is reported with its chapter', () => {
  expect(parseReference('13.35')).toMatchObject({
    kind: 'unknownVerse',
    chapter: { verseCount: 34 },
    verseNumber: 35,
  });
});
