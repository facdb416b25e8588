import {
  type Chapter,
  CHAPTERS,
  listChapterVerseRefs,
  listVerseRefs,
} from '../chapters';
import { parseReference, type Reference } from '../reference';
import type { Topic } from '../topics';
import { correctTerm } from './correctTerm';
import { findHindiTerm } from './findHindiTerm';
import { foldSanskrit, getLooseKey } from './foldSanskrit';
import { matchTopics, scoreTopic } from './matchTopics';
import { mentionsSelfHarm } from './mentionsSelfHarm';
import { scoreQuotation } from './scoreQuotation';
import { scoreTerm } from './scoreTerm';
import { getSearchIndex } from './searchIndex';
import { isStopTerm, listTerms } from './terms';
import { sumScores, type VerseScores } from './verseScores';

const MAX_QUERY_LENGTH = 200;
const MAX_TERM_COUNT = 16;
const MAX_LOOSE_TERM_COUNT = 8;
const MAX_RESULT_COUNT = 60;
const MIN_CHAPTER_KEY_LENGTH = 4;

/** Words that readers add to a quotation, as in "yada yada hi meaning in hindi". */
const REQUEST_WORDS =
  /(?:^| )(?:(?:in|with|of|ka|का) )?(?:meaning|translation|explain(?:ed)?|lyrics|full|hindi|english|sanskrit|g(?:i|ee)ta|verse|sh?loka?|arth|matlab|अर्थ|मतलब|हिंदी|गीता|श्लोक)(?: (?:of|me|mein|में))?(?= |$)/gi;

/** A verse that scores below this fraction of the best score is omitted. */
const MIN_SCORE_FRACTION = 0.15;
/** The bonus for each topic that recommends a verse, which puts the better-known of equal matches first. */
const RECOMMENDATION_BONUS = 0.004;

export interface SearchMatches {
  kind: 'matches';
  chapters: Chapter[];
  topics: Topic[];
  /** Best first. */
  verseRefs: string[];
}

export type SearchResult =
  | SearchMatches
  | { kind: 'selfHarm' }
  | Extract<Reference, { kind: 'unknownChapter' | 'unknownVerse' }>;

function resolveReference(reference: Reference): SearchResult {
  switch (reference.kind) {
    case 'verses':
      return { ...reference, kind: 'matches', chapters: [], topics: [] };
    case 'chapter':
      return {
        kind: 'matches',
        chapters: [reference.chapter],
        topics: [],
        verseRefs: listChapterVerseRefs(reference.chapter.number),
      };
    default:
      return reference;
  }
}

function matchChapters(sanskritKey: string): Chapter[] {
  const { chapterKeys } = getSearchIndex();
  const looseKey = getLooseKey(sanskritKey);
  return looseKey.length < MIN_CHAPTER_KEY_LENGTH
    ? []
    : CHAPTERS.filter((_, index) =>
        getLooseKey(chapterKeys[index]).startsWith(looseKey),
      );
}

function rankVerses(scores: VerseScores): string[] {
  const { recommendationCounts } = getSearchIndex();
  const verseRefs = listVerseRefs();
  const minScore = MIN_SCORE_FRACTION * Math.max(...scores.values());
  const matches: { verseIndex: number; score: number }[] = [];
  scores.forEach((score, verseIndex) => {
    if (score >= minScore) {
      const bonus = RECOMMENDATION_BONUS * recommendationCounts[verseIndex];
      matches.push({ verseIndex, score: score * (1 + bonus) });
    }
  });
  return matches
    .sort((a, b) => b.score - a.score || a.verseIndex - b.verseIndex)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ verseIndex }) => verseRefs[verseIndex]);
}

function searchText(query: string): SearchMatches {
  const sanskritKey = foldSanskrit(query.replace(REQUEST_WORDS, ''));
  const quotationScores = scoreQuotation(sanskritKey);
  const typedTerms = listTerms(query).slice(0, MAX_TERM_COUNT);
  // The words of a quotation are Sanskrit, not misspellings or Hindi.
  const hasLooseSpelling =
    quotationScores.size === 0 && typedTerms.length <= MAX_LOOSE_TERM_COUNT;
  const terms = hasLooseSpelling ? typedTerms.map(correctTerm) : typedTerms;
  const contentTerms = [...new Set(terms)].filter(term => !isStopTerm(term));
  const hindiTerms = hasLooseSpelling
    ? contentTerms.flatMap(term => findHindiTerm(term) ?? [])
    : [];
  const topicMatches = matchTopics(terms);
  const scores = sumScores([
    quotationScores,
    ...[...contentTerms, ...hindiTerms].map(scoreTerm),
    ...topicMatches.map(scoreTopic),
  ]);
  return {
    kind: 'matches',
    chapters: matchChapters(sanskritKey),
    topics: topicMatches.map(({ topic }) => topic),
    verseRefs: rankVerses(scores),
  };
}

/** Finds verses by reference, Sanskrit quotation, English or Hindi words, or topic. It loads no chapter. */
export function searchGita(fullQuery: string): SearchResult {
  const query = fullQuery.slice(0, MAX_QUERY_LENGTH).trim();
  const reference = parseReference(query);
  if (reference) {
    return resolveReference(reference);
  }
  if (mentionsSelfHarm(query)) {
    return { kind: 'selfHarm' };
  }
  return searchText(query);
}
