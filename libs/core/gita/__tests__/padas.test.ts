import { listVerseRefs } from '../chapters';
import { listPadaLines, splitIntoPadas } from '../padas';
import { getVerse } from '../verses';

test('a half-verse breaks at the space after its eighth syllable', () => {
  expect(splitIntoPadas('कर्मण्येवाधिकारस्ते मा फलेषु कदाचन।')).toEqual([
    'कर्मण्येवाधिकारस्ते',
    'मा फलेषु कदाचन।',
  ]);
});

test('a half-verse without a space near its middle is hyphenated', () => {
  expect(
    splitIntoPadas('tadbuddhayastadātmānastanniṣṭhāstatparāyaṇāḥ'),
  ).toEqual(['tadbuddhayastadātmāna-', 'stanniṣṭhāstatparāyaṇāḥ']);
});

test('a line of eleven syllables stays whole', () => {
  const line = 'अजो नित्यः शाश्वतोऽयं पुराणो';

  expect(splitIntoPadas(line)).toEqual([line]);
});

test('the Sanskrit and the transliteration of each verse break alike', () => {
  const countWords = (text: string) =>
    listPadaLines(text).map(line => line.split(' ').length);
  const verses = listVerseRefs().map(getVerse);

  expect(verses.map(verse => countWords(verse.sanskrit))).toEqual(
    verses.map(verse => countWords(verse.transliteration)),
  );
});
