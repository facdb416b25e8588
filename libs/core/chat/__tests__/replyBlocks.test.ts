import { getPlainText, parseReply } from '../replyBlocks';

test.each([
  ['a link', 'Read [the verse](https://example.com).', 'Read the verse.'],
  ['an image', 'Om![pixel](https://example.com/a.png)', 'Om'],
  ['a link definition', '[Om][1]\n\n[1]: https://example.com', 'Om'],
  ['inline HTML', 'Be <a href="https://example.com">calm</a>', 'Be calm'],
  ['an HTML block', '<div>\n<img src="a.png">Be calm\n</div>', 'Be calm'],
  ['unclosed bold', 'Be **calm', 'Be calm'],
  ['a rule', 'One\n\n---\n\nTwo', 'One\n\nTwo'],
  ['a table', '| a | b |\n| - | - |\n| 1 | 2 |', 'a · b\n\n1 · 2'],
])('%s leaves only its text', (_name, markdown, expected) => {
  expect(getPlainText(markdown)).toBe(expected);
});

test('punctuation is not escaped', () => {
  const text = 'Ram\'s "bow" & 2 < 3';

  expect(getPlainText(text)).toBe(text);
});

test('bold text is an emphasised span', () => {
  expect(parseReply('Be **calm**')[0].spans).toEqual([
    { text: 'Be ', isEmphasised: false },
    { text: 'calm', isEmphasised: true },
  ]);
});

test('list items keep their numbers and nesting', () => {
  expect(parseReply('3. Sit\n   - Breathe\n4. Chant')).toMatchObject([
    { marker: '3.', indentLevel: 1 },
    { marker: '•', indentLevel: 2 },
    { marker: '4.', indentLevel: 1 },
  ]);
});
