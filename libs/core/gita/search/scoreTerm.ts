import { listVerseRefs } from '../chapters';
import {
  findEntriesByKey,
  findEntriesByPrefix,
  getSearchIndex,
} from './searchIndex';
import { raiseScore, type VerseScores } from './verseScores';

const MIN_PREFIX_LENGTH = 3;
const PREFIX_WEIGHT = 0.6;
const LESSON_WEIGHT = 0.45;

/** Scores the verses whose meaning or lesson has `term`, or a longer term that begins with it. Rare terms score higher. */
export function scoreTerm(term: string): VerseScores {
  const { terms } = getSearchIndex();
  const entries =
    term.length < MIN_PREFIX_LENGTH
      ? findEntriesByKey(terms, term)
      : findEntriesByPrefix(terms, term);

  const weights: VerseScores = new Map();
  for (const { key, primaryValues, secondaryValues } of entries) {
    const weight = key === term ? 1 : PREFIX_WEIGHT;
    for (const verseIndex of primaryValues) {
      raiseScore(weights, Number(verseIndex), weight);
    }
    for (const verseIndex of secondaryValues) {
      raiseScore(weights, Number(verseIndex), weight * LESSON_WEIGHT);
    }
  }

  const inverseFrequency = Math.log(1 + listVerseRefs().length / weights.size);
  const scores: VerseScores = new Map();
  weights.forEach((weight, verseIndex) =>
    scores.set(verseIndex, weight * inverseFrequency),
  );
  return scores;
}
