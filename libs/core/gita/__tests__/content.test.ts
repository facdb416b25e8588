import { CHAPTERS, listVerseRefs } from '../chapters';
import { listTopics } from '../topics';
import { listChapterVerses } from '../verses';

const verses = CHAPTERS.flatMap(({ number }) => listChapterVerses(number));

test('the Gita has 700 verses', () => {
  expect(verses).toHaveLength(700);
});

test('the verses are in the order and number that chapters.json states', () => {
  expect(verses.map(verse => verse.ref)).toEqual(listVerseRefs());
});

test('each ref agrees with the chapter and number of its verse', () => {
  expect(
    verses.filter(verse => verse.ref !== `${verse.chapter}.${verse.number}`),
  ).toEqual([]);
});

test.each([
  ['sanskrit', /^[\u0900-\u097f \n-]+॥$/],
  ['meaningEn', /^[^\u0900-\u097f]{20,}$/],
  ['lesson', /^[^\u0900-\u097f]{20,}$/],
  ['meaningHi', /^[^a-z]{20,}$/],
  ['lessonHi', /^[^a-z]{20,}$/],
] as const)('each verse has its %s in the right script', (field, pattern) => {
  expect(verses.filter(verse => !pattern.test(verse[field]))).toEqual([]);
});

test('no two verses share a lesson', () => {
  expect(new Set(verses.map(verse => verse.lesson)).size).toBe(700);
});

test('each verse has a topic', () => {
  expect(verses.filter(verse => verse.topics.length === 0)).toEqual([]);
});

test('the topics of each verse are in the vocabulary', () => {
  const topicIds = new Set(listTopics().map(topic => topic.id));

  expect(
    verses.flatMap(verse => verse.topics).filter(id => !topicIds.has(id)),
  ).toEqual([]);
});

test('the best verses of each topic exist', () => {
  const bestRefs = listTopics().flatMap(topic => topic.verseRefs);

  expect(bestRefs.filter(ref => !listVerseRefs().includes(ref))).toEqual([]);
});
