import { syllabifyLine, type Language } from '../syllables';

function getPhones(line: string, language: Language = 'sanskrit') {
  const { leadingConsonants, syllables } = syllabifyLine(line, language);
  const phones = syllables.flatMap(({ vowel, consonants }) => [
    vowel,
    ...consonants,
  ]);
  return [...leadingConsonants, ...phones].join(' ');
}

function getMatras(line: string, language: Language = 'sanskrit') {
  return syllabifyLine(line, language).syllables.map(
    syllable => syllable.matraCount,
  );
}

test('a long vowel or a consonant cluster makes a Sanskrit syllable heavy', () => {
  expect(getMatras('bhargo devasya dhīmahi')).toEqual([2, 2, 2, 2, 1, 2, 1, 1]);
});

test('a Sanskrit cluster counts across words', () => {
  expect(getMatras('tat savitur')).toEqual([2, 1, 1, 1]);
});

test.each([
  'rām dūt atulit bal dhāmā',
  'aṣṭ siddhi nau nidhi ke dātā',
  'sab sukh lahai tumhārī sarnā',
])('the chaupai line "%s" has 16 matras without its schwas', line => {
  expect(getMatras(line, 'hindi').reduce((sum, count) => sum + count)).toBe(16);
});

test('Om lasts four matras and ends in m', () => {
  expect(syllabifyLine('oṃ', 'hindi').syllables).toEqual([
    { vowel: 'oo', consonants: ['m'], matraCount: 4, isOm: true },
  ]);
});

test('a visarga echoes its vowel only at the end of a line', () => {
  expect(getPhones('namaḥ śāntiḥ')).toBe('n a m a h sh aa n th ih h ih');
});

test('ṛ is a vowel in Sanskrit and a flap in Hindi', () => {
  expect(getPhones('kṛṣṇa')).toBe('k r ih sh N a');
  expect(getPhones('paṛā', 'hindi')).toBe('p a D aa');
});

test('a final ṃ is m in Sanskrit and no consonant in Hindi', () => {
  expect(getPhones('māṃ')).toBe('m aa m');
  expect(getPhones('māṃ', 'hindi')).toBe('m aa');
});

test('a consonant pair without a diphone is substituted', () => {
  expect(getPhones('buddhi')).toBe('b uh ddh ih');
});

test('a letter outside IAST is rejected', () => {
  expect(() => getPhones('zara')).toThrow('letter "z" has no phone');
});
