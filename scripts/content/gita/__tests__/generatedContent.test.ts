import { listVerseRefs } from '../../../../libs/core/gita/chapters';
import { getSearchIndex } from '../../../../libs/core/gita/search/searchIndex';
import { getVerse } from '../../../../libs/core/gita/verses';
import { buildSearchIndex } from '../buildSearchIndex';
import { transliterateVerse } from '../transliterateVerse';

test('each transliteration is what generateTransliterations.ts writes', () => {
  const staleRefs = listVerseRefs().filter(ref => {
    const { sanskrit, transliteration } = getVerse(ref);
    return transliteration !== transliterateVerse(sanskrit);
  });

  expect(staleRefs).toEqual([]);
});

test('the search index is what generateGitaSearchIndex.ts writes', () => {
  const isCurrent =
    JSON.stringify(getSearchIndex()) === JSON.stringify(buildSearchIndex());

  expect(isCurrent).toBe(true);
});
