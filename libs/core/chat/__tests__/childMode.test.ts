import { createMessages } from '../../../../dev/testing/conversations';
import { findNamedDeity, listFollowUpQuestions } from '../childMode';

test.each([
  ['Who is GANPATI?', 'ganesha'],
  ['गणेश जी कौन हैं?', 'ganesha'],
  ['Why is Śiva’s throat blue?', 'shiva'],
  ['How did Hanuman help Ram?', 'hanuman'],
  ['Who is Lakshmi Devi?', 'lakshmi'],
  ['What is the Ramayana?', undefined],
  ['आराम क्यों ज़रूरी है?', undefined],
])('“%s” names %s', (question, expected) => {
  expect(findNamedDeity(question)?.id).toBe(expected);
});

test('follow-up questions leave out the one that was asked', () => {
  const texts = ['Why does Ganesha ride a mouse?', 'It is his friend.'];

  expect(
    listFollowUpQuestions(createMessages({ id: 'a', texts, childMode: true })),
  ).toEqual([
    'Why does Ganesha have an elephant’s head?',
    'How did Ganesha win the race around the world?',
  ]);
});

test('a reply outside child mode has no follow-up questions', () => {
  const texts = ['Who is Ganesha?', 'The remover of obstacles.'];

  expect(listFollowUpQuestions(createMessages({ id: 'a', texts }))).toEqual([]);
});
