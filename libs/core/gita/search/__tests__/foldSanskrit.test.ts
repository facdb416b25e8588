import { listVerseRefs } from '../../chapters';
import { getVerse } from '../../verses';
import { foldSanskrit } from '../foldSanskrit';

test.each([
  ['कृष्ण', 'Krishna'],
  ['ज्ञान', 'gyaana'],
  ['फलेषु', 'faleshu'],
  ['जीर्णानि', 'jeernani'],
  ['संन्यास', 'सन्न्यास'],
  ['कर्मण्येवाधिकारस्ते', 'karmanye vadhikaraste'],
])('"%s" and "%s" have one key', (first, second) => {
  expect(foldSanskrit(first)).toBe(foldSanskrit(second));
});

test('the Sanskrit and the transliteration of each verse have one key', () => {
  const verses = listVerseRefs().map(getVerse);

  expect(verses.map(verse => foldSanskrit(verse.sanskrit))).toEqual(
    verses.map(verse => foldSanskrit(verse.transliteration)),
  );
});
