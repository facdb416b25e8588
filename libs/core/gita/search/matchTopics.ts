import { listVerseRefs } from '../chapters';
import { getTopic, type Topic } from '../topics';
import {
  findEntriesByKey,
  findEntriesByPrefix,
  getSearchIndex,
  type TableEntry,
} from './searchIndex';
import { isStopTerm } from './terms';
import { raiseScore, type VerseScores } from './verseScores';

const MAX_PHRASE_TERM_COUNT = 5;
const MIN_PREFIX_LENGTH = 3;
const MAX_TOPIC_COUNT = 4;
const SYNONYM_WEIGHT = 0.7;

const BEST_VERSE_SCORE = 10;
/** Each of a topic's best verses scores this fraction of the one before it. */
const RANK_DECAY = 0.88;
const TAGGED_VERSE_SCORE = 2.5;

export interface TopicMatch {
  topic: Topic;
  /** 1 when the whole query is the topic's name, and lower for a synonym or a part of the query. */
  weight: number;
}

/** Returns the entries for each run of `terms`, or failing that the entries that complete all of `terms`. */
function findPhraseEntries(terms: string[]): TableEntry[] {
  const { topicPhrases } = getSearchIndex();
  const entries = terms.flatMap((_term, startIndex) =>
    terms
      .slice(startIndex, startIndex + MAX_PHRASE_TERM_COUNT)
      .flatMap((_nextTerm, lastIndex, run) =>
        findEntriesByKey(topicPhrases, run.slice(0, lastIndex + 1).join(' ')),
      ),
  );
  const prefix = terms.join(' ');
  return entries.length > 0 || prefix.length < MIN_PREFIX_LENGTH
    ? entries
    : findEntriesByPrefix(topicPhrases, prefix);
}

function countContentTerms(terms: string[]): number {
  return Math.max(1, terms.filter(term => !isStopTerm(term)).length);
}

/** Returns the topics that `terms` name, best first. */
export function matchTopics(terms: string[]): TopicMatch[] {
  const queryLength = terms.join(' ').length;
  const queryTermCount = countContentTerms(terms);
  const weights = new Map<string, number>();
  for (const entry of findPhraseEntries(terms)) {
    const queryFraction =
      countContentTerms(entry.key.split(' ')) / queryTermCount;
    const typedFraction = queryLength / entry.key.length;
    const weight = Math.sqrt(Math.min(1, queryFraction, typedFraction));
    for (const topicId of entry.primaryValues) {
      raiseScore(weights, topicId, weight);
    }
    for (const topicId of entry.secondaryValues) {
      raiseScore(weights, topicId, weight * SYNONYM_WEIGHT);
    }
  }
  return [...weights]
    .sort(([, first], [, second]) => second - first)
    .slice(0, MAX_TOPIC_COUNT)
    .map(([topicId, weight]) => ({ topic: getTopic(topicId), weight }));
}

export function scoreTopic({ topic, weight }: TopicMatch): VerseScores {
  return new Map(
    getSearchIndex().topicVerses[topic.id].map((verseIndex, rank) => {
      const isBest = rank < topic.verseRefs.length;
      const score = isBest
        ? BEST_VERSE_SCORE * RANK_DECAY ** rank
        : TAGGED_VERSE_SCORE;
      return [verseIndex, weight * score];
    }),
  );
}

/** Returns the topic's best verses, then the other verses that are tagged with it. */
export function listTopicVerseRefs(topicId: string): string[] {
  const verseRefs = listVerseRefs();
  return getSearchIndex().topicVerses[topicId].map(index => verseRefs[index]);
}
