import { CHAPTERS, listVerseRefs } from '../../../libs/core/gita/chapters';
import {
  foldSanskrit,
  getLooseKey,
} from '../../../libs/core/gita/search/foldSanskrit';
import type {
  LookupTable,
  SearchIndex,
} from '../../../libs/core/gita/search/searchIndex';
import { isStopTerm, listTerms } from '../../../libs/core/gita/search/terms';
import { listTopics, type Topic } from '../../../libs/core/gita/topics';
import { getVerse, type Verse } from '../../../libs/core/gita/verses';

interface TableRecord {
  value: string | number;
  primaryKeys: string[];
  secondaryKeys: string[];
}

function buildLookupTable(records: TableRecord[]): LookupTable {
  const lists = new Map<string, TableRecord['value'][][]>();
  for (const { value, primaryKeys, secondaryKeys } of records) {
    for (const key of new Set([...primaryKeys, ...secondaryKeys])) {
      const keyLists = lists.get(key) ?? [[], []];
      keyLists[primaryKeys.includes(key) ? 0 : 1].push(value);
      lists.set(key, keyLists);
    }
  }
  const lines = [...lists].map(([key, keyLists]) =>
    [key, ...keyLists.map(list => list.join(','))].join(':'),
  );
  return `\n${lines.sort().join('\n')}\n`;
}

function listContentTerms(...texts: string[]): string[] {
  return texts.flatMap(listTerms).filter(term => !isStopTerm(term));
}

function listPhrases(...texts: string[]): string[] {
  return texts.map(text => listTerms(text.replace(/^The /, '')).join(' '));
}

function listTopicVerseIndexes(topic: Topic, verses: Verse[]): number[] {
  const taggedRefs = verses
    .filter(verse => verse.topics.includes(topic.id))
    .map(verse => verse.ref);
  return [...new Set([...topic.verseRefs, ...taggedRefs])].map(ref =>
    listVerseRefs().indexOf(ref),
  );
}

export function buildSearchIndex(): SearchIndex {
  const verses = listVerseRefs().map(getVerse);
  const topics = listTopics();
  const sanskritKeys = verses.map(verse => foldSanskrit(verse.sanskrit));
  return {
    sanskritKeys,
    looseKeys: sanskritKeys.map(getLooseKey),
    chapterKeys: CHAPTERS.map(chapter => foldSanskrit(chapter.name)),
    recommendationCounts: verses.map(
      ({ ref }) => topics.filter(topic => topic.verseRefs.includes(ref)).length,
    ),
    terms: buildLookupTable(
      verses.map((verse, verseIndex) => ({
        value: verseIndex,
        primaryKeys: listContentTerms(verse.meaningEn, verse.meaningHi),
        secondaryKeys: listContentTerms(verse.lesson, verse.lessonHi),
      })),
    ),
    topicPhrases: buildLookupTable(
      topics.map(topic => ({
        value: topic.id,
        primaryKeys: listPhrases(topic.name, topic.nameHi),
        secondaryKeys: listPhrases(
          ...topic.synonyms,
          ...topic.synonymsHi,
          ...topic.synonymsRomanised,
        ),
      })),
    ),
    topicVerses: Object.fromEntries(
      topics.map(topic => [topic.id, listTopicVerseIndexes(topic, verses)]),
    ),
  };
}
