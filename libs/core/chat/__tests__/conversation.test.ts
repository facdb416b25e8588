import { createMessages } from '../../../../dev/testing/conversations';
import { serializeConversation } from '../chatStorage';
import {
  getContextMessages,
  isConversationFull,
  isQuestionValid,
  summariseConversation,
} from '../conversation';

const OPTIONS = { language: 'en', childMode: false } as const;

test.each([
  ['1,000 emoji', 'valid', '🙏'.repeat(1000)],
  ['1,001 letters', 'invalid', 'क'.repeat(1001)],
  ['1,000 letters between spaces', 'valid', ` ${'a'.repeat(1000)}\n`],
  ['only white space', 'invalid', ' \n\t'],
])('a question of %s is %s', (_name, expected, draft) => {
  expect(isQuestionValid(draft)).toBe(expected === 'valid');
});

test('the title is the first question on one line, cut between code points', () => {
  const messages = createMessages({
    id: 'a',
    texts: [`Om\n\n${'🙏'.repeat(99)}`],
  });

  expect(summariseConversation('a', OPTIONS, messages).title).toBe(
    `Om ${'🙏'.repeat(57)}`,
  );
});

test('the preview is the last reply without its markup', () => {
  const messages = createMessages({
    id: 'a',
    texts: ['Why?', '# Be\n**calm**'],
  });

  expect(summariseConversation('a', OPTIONS, messages).preview).toBe('Be calm');
});

test('a context of very long replies stays under the request limit of 256 KiB', () => {
  const texts = Array.from({ length: 21 }, (_text, index) =>
    '🙏'.repeat(index % 2 === 0 ? 1000 : 16_000),
  );

  const context = getContextMessages(createMessages({ id: 'a', texts }));

  expect(Buffer.byteLength(JSON.stringify(context))).toBeLessThan(256 * 1024);
});

test('a conversation in Hindi is full before it takes 1 MB', () => {
  const texts: string[] = [];
  while (!isConversationFull(createMessages({ id: 'a', texts }))) {
    texts.push('क'.repeat(1000), 'क'.repeat(20_000));
  }
  const messages = createMessages({ id: 'a', texts });
  const conversation = summariseConversation('a', OPTIONS, messages);

  const json = serializeConversation({ conversation, messages });

  expect(Buffer.byteLength(json)).toBeLessThan(1_000_000);
});
