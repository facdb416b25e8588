import { getLocalizedField } from '../../localization/getLocalizedField';
import type { Language } from '../services';

export interface Topic {
  id: string;
  name: string;
  nameHi: string;
  synonyms: string[];
  synonymsHi: string[];
  synonymsRomanised: string[];
  /** The topic's best verses, best first. */
  verseRefs: string[];
}

/** Loads the vocabulary on first use, which keeps it out of startup. */
export function listTopics(): Topic[] {
  return require('../../../content/gita/topics.json');
}

export function getTopic(topicId: string): Topic {
  const topic = listTopics().find(({ id }) => id === topicId);
  if (!topic) {
    throw new RangeError(`topicId must name a topic, received "${topicId}"`);
  }
  return topic;
}

/** Sorts by code point, which is alphabetical in both scripts, and ignores a leading "The". */
export function listTopicsByName(language: Language): Topic[] {
  return listTopics()
    .map(topic => ({
      topic,
      sortKey: getLocalizedField(topic, 'name', language)
        .toLowerCase()
        .replace(/^the /, ''),
    }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ topic }) => topic);
}
