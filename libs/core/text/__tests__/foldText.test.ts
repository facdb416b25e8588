import { foldText } from '../foldText';

test.each([
  ['ignores case', 'NEW Delhi', 'new delhi'],
  ['removes accents', 'São Paulo', 'sao paulo'],
  ['removes IAST diacritics', 'Kṛṣṇa karmaṇy', 'krsna karmany'],
  ['spells letters without a decomposition', 'Tromsø Łódź', 'tromso lodz'],
  ['lower-cases a dotted capital I', 'İzmir', 'izmir'],
  ['collapses and trims white space', ' new\u00a0 york\n', 'new york'],
  ['converts Devanagari digits', '२.४७', '2.47'],
  ['removes a combining nukta', 'ग\u093cाज\u093cियाबाद', 'गाजियाबाद'],
  ['removes a precomposed nukta', '\u095bमीन', 'जमीन'],
  ['removes a zero-width joiner', 'क्\u200dष', 'क्ष'],
  ['keeps Devanagari vowel signs', 'वृंदावन', 'वृंदावन'],
])('foldText %s', (_behaviour, text, expected) => {
  expect(foldText(text)).toBe(expected);
});
