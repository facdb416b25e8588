import { routineItemFormSchema } from '../routineItemForm';

function parseTitle(title: string) {
  const result = routineItemFormSchema.safeParse({
    title,
    trackId: null,
    reminderTime: null,
  });
  return { title: result.data?.title, error: result.error?.issues[0].message };
}

test('a title is trimmed, and its inner whitespace becomes single spaces', () => {
  expect(parseTitle('  Light \n a\tdiya ').title).toBe('Light a diya');
});

test.each(['', '   ', '\u200b\u200d'])('the title %j is empty', title => {
  expect(parseTitle(title).error).toBe('titleEmpty');
});

describe.each([
  ['Latin letter', 'a'],
  ['Devanagari syllable', 'मा'],
  ['emoji sequence', '🙏🏽'],
])('one %s is one character', (_name, character) => {
  test('60 are accepted, with spaces around them', () => {
    expect(parseTitle(` ${character.repeat(60)} `).title).toBe(
      character.repeat(60),
    );
  });

  test('61 are too long', () => {
    expect(parseTitle(character.repeat(61)).error).toBe('titleTooLong');
  });
});

test('one letter with 100,000 combining marks is too long', () => {
  expect(parseTitle(`a${'\u0301'.repeat(100_000)}`).error).toBe('titleTooLong');
});
