import { en } from '../en';
import { getLocalizedField } from '../getLocalizedField';
import { hi } from '../hi';

function flatten(value: unknown, path = ''): [string, string][] {
  return typeof value === 'string'
    ? [[path, value]]
    : Object.entries(value as object).flatMap(([key, child]) =>
        flatten(child, `${path}.${key}`),
      );
}

function listVariables(text: string) {
  return [...new Set(text.match(/{{\w+}}/g))].sort();
}

const english = new Map(flatten(en));
const hindi = new Map(flatten(hi));

test('English and Hindi have the same keys', () => {
  expect([...hindi.keys()].sort()).toEqual([...english.keys()].sort());
});

test('no string is empty', () => {
  expect(
    [...english, ...hindi].filter(([, text]) => text.trim() === ''),
  ).toEqual([]);
});

test('each Hindi string uses the variables of its English string', () => {
  // English names the day period of a range's end, and Hindi that of its start.
  const keys = [...english.keys()].filter(
    key => key !== '.common.compactTimeRange',
  );

  const mismatchedKeys = keys.filter(
    key =>
      listVariables(english.get(key)!).join() !==
      listVariables(hindi.get(key)!).join(),
  );

  expect(mismatchedKeys).toEqual([]);
});

test('getLocalizedField returns the Hindi twin of a field', () => {
  expect(
    getLocalizedField({ name: 'Diwali', nameHi: 'दीपावली' }, 'name', 'hi'),
  ).toBe('दीपावली');
});
