/** Relevance by verse index. A word that only one verse has in its meaning scores about 6. */
export type VerseScores = Map<number, number>;

/** Sets the score of `key` to `score`, unless it is already higher. */
export function raiseScore<Key>(
  scores: Map<Key, number>,
  key: Key,
  score: number,
): void {
  scores.set(key, Math.max(score, scores.get(key) ?? 0));
}

export function sumScores(scoreMaps: VerseScores[]): VerseScores {
  const totals: VerseScores = new Map();
  for (const scores of scoreMaps) {
    scores.forEach((score, verseIndex) =>
      totals.set(verseIndex, score + (totals.get(verseIndex) ?? 0)),
    );
  }
  return totals;
}
