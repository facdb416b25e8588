import { getLooseKey } from './foldSanskrit';
import { getSearchIndex } from './searchIndex';
import type { VerseScores } from './verseScores';

/** A key of this many letters or fewer matches by chance. Each further letter scores 1. */
const CHANCE_LENGTH = 3;

const MIN_LOOSE_KEY_LENGTH = 6;
const GRAM_LENGTH = 4;
const MAX_GRAM_COUNT = 24;
const MIN_MATCHED_GRAM_COUNT = 4;
const MIN_MATCHED_GRAM_FRACTION = 0.55;

function listMatchingIndexes(keys: string[], substring: string): number[] {
  const indexes: number[] = [];
  for (let index = 0; index < keys.length; index++) {
    if (keys[index].includes(substring)) {
      indexes.push(index);
    }
  }
  return indexes;
}

/** Returns, for each verse that has all of `looseKey` or most of its n-grams, the fraction that it has. */
function matchLooseKey(looseKey: string): VerseScores {
  const { looseKeys } = getSearchIndex();
  const verseIndexes = listMatchingIndexes(looseKeys, looseKey);
  if (looseKey.length >= MIN_LOOSE_KEY_LENGTH && verseIndexes.length > 0) {
    return new Map(verseIndexes.map(verseIndex => [verseIndex, 1]));
  }
  const gramCount = Math.min(looseKey.length - GRAM_LENGTH + 1, MAX_GRAM_COUNT);
  const matchedCounts = new Map<number, number>();
  for (let offset = 0; offset < gramCount; offset++) {
    const gram = looseKey.slice(offset, offset + GRAM_LENGTH);
    for (const verseIndex of listMatchingIndexes(looseKeys, gram)) {
      matchedCounts.set(verseIndex, (matchedCounts.get(verseIndex) ?? 0) + 1);
    }
  }
  const minMatchedCount = Math.max(
    MIN_MATCHED_GRAM_COUNT,
    MIN_MATCHED_GRAM_FRACTION * gramCount,
  );
  const fractions: VerseScores = new Map();
  matchedCounts.forEach((matchedCount, verseIndex) => {
    if (matchedCount >= minMatchedCount) {
      fractions.set(verseIndex, matchedCount / gramCount);
    }
  });
  return fractions;
}

/** Scores the verses that contain the `foldSanskrit` key `sanskritKey`, or failing that a near spelling of it. */
export function scoreQuotation(sanskritKey: string): VerseScores {
  const scores: VerseScores = new Map();
  const exactScore = sanskritKey.length - CHANCE_LENGTH;
  if (exactScore <= 0) {
    return scores;
  }
  const { sanskritKeys } = getSearchIndex();
  for (const verseIndex of listMatchingIndexes(sanskritKeys, sanskritKey)) {
    scores.set(verseIndex, exactScore);
  }
  if (scores.size === 0) {
    matchLooseKey(getLooseKey(sanskritKey)).forEach((fraction, verseIndex) =>
      scores.set(verseIndex, exactScore * fraction),
    );
  }
  return scores;
}
