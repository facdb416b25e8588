export type Language = 'sanskrit' | 'hindi';

export interface Syllable {
  /** A vowel phone of the Festival Hindi voice. */
  vowel: string;
  /** The consonant phones up to the next vowel or the end of the line. */
  consonants: string[];
  /** Metrical length: 1 is light (laghu), 2 is heavy (guru). */
  matraCount: number;
  isOm: boolean;
}

export interface SyllabifiedLine {
  leadingConsonants: string[];
  syllables: Syllable[];
}

const OM_MATRA_COUNT = 4;
const LETTER_PATTERN = /ai|au|[kgcjṭḍtdpb]h|\p{L}| /gu;
const LONG_VOWEL_PATTERN = /^(ā|ī|ū|ṝ|e|o|ai|au)$/;
const STOP_PATTERN = /^[kgcjṭḍtdpb]/;

// prettier-ignore
const VOWEL_PHONES: Record<string, string> = {
  a: 'a', ā: 'aa', i: 'ih', ī: 'iy', u: 'uh', ū: 'uw', ṛ: 'ih', ṝ: 'iy',
  e: 'ee', ai: 'ay', o: 'oo', au: 'aw',
};

// The voice names its dentals th, tth, dh and ddh, and lacks some aspirates and nasals.
// prettier-ignore
const CONSONANT_PHONES: Record<string, string[]> = {
  k: ['k'], kh: ['kh'], g: ['g'], gh: ['gh'], ṅ: ['n'],
  c: ['ch'], ch: ['ch', 'h'], j: ['j'], jh: ['j', 'h'], ñ: ['n'],
  ṭ: ['T'], ṭh: ['T', 'h'], ḍ: ['D'], ḍh: ['D', 'h'], ṇ: ['N'],
  t: ['th'], th: ['tth'], d: ['dh'], dh: ['ddh'], n: ['n'],
  p: ['p'], ph: ['p', 'h'], b: ['b'], bh: ['bh'], m: ['m'],
  y: ['y'], r: ['r'], l: ['l'], v: ['v'],
  ś: ['sh'], ṣ: ['sh'], s: ['s'], h: ['h'], ḥ: ['h'],
};

// prettier-ignore
const UNASPIRATED_PHONES: Record<string, string> = {
  kh: 'k', gh: 'g', tth: 'th', ddh: 'dh', bh: 'b',
};

/** Consonant pairs that the voice has no diphone for, and the phones sung instead. */
const DIPHONE_SUBSTITUTES: Record<string, string[]> = {
  'th-tth': ['tth'],
  'dh-ddh': ['ddh'],
  'th-ddh': ['ddh'],
  'n-bh': ['m', 'bh'],
  's-sh': ['sh'],
  'p-b': ['b'],
  'b-p': ['p'],
};

function splitLetters(romanisation: string, language: Language): string[] {
  const text = romanisation.normalize('NFC').toLowerCase();
  // In Hindi, ṛ is the flap ड़ and not the vowel ऋ.
  const spelling = language === 'hindi' ? text.replaceAll('ṛ', 'ḍ') : text;
  return spelling.match(LETTER_PATTERN) ?? [];
}

function getAnusvaraPhones(nextLetter: string, language: Language): string[] {
  if (language === 'hindi') {
    // The voice has no nasal vowels; only before a stop is a nasal consonant close enough.
    return STOP_PATTERN.test(nextLetter) ? ['n'] : [];
  }
  return /^[ pbmvh]/.test(nextLetter) ? ['m'] : ['n'];
}

/** Converts the letters between two vowels to phones that the voice can join. */
function convertConsonants(
  letters: string[],
  nextVowel: string | undefined,
  language: Language,
): string[] {
  const phones = letters.flatMap((letter, index) => {
    if (letter === ' ') return [];
    if (letter === 'ṃ') {
      return getAnusvaraPhones(letters[index + 1] ?? ' ', language);
    }
    if (letter === 'j' && letters[index + 1] === 'ñ') return ['g'];
    if (letter === 'ñ' && letters[index - 1] === 'j') return ['y'];
    if (!(letter in CONSONANT_PHONES)) {
      throw new RangeError(`letter "${letter}" has no phone`);
    }
    return CONSONANT_PHONES[letter];
  });
  if (nextVowel === 'ṛ' || nextVowel === 'ṝ') phones.push('r');

  return phones
    .map((phone, index) => {
      const keepsAspiration = [undefined, 'y'].includes(phones[index + 1]);
      return keepsAspiration ? phone : (UNASPIRATED_PHONES[phone] ?? phone);
    })
    .reduce<string[]>((joined, phone) => {
      const substitute = DIPHONE_SUBSTITUTES[`${joined.at(-1)}-${phone}`];
      return substitute
        ? [...joined.slice(0, -1), ...substitute]
        : [...joined, phone];
    }, []);
}

/**
 * Sanskrit: a syllable is heavy if its vowel is long or two consonants follow, in any word.
 * Hindi: a consonant that closes a syllable stands for an unspoken schwa and keeps its matra.
 */
function countMatras(
  vowel: string,
  followingLetters: string[],
  language: Language,
): number {
  const vowelLength = LONG_VOWEL_PATTERN.test(vowel) ? 2 : 1;
  if (language === 'sanskrit') {
    const consonants = followingLetters.filter(letter => letter !== ' ');
    return consonants.length > 1 ? 2 : vowelLength;
  }
  const letters = followingLetters.filter(letter => letter !== 'ṃ');
  const wordFinalConsonantCount = letters.indexOf(' ');
  if (wordFinalConsonantCount !== -1) {
    return vowelLength + wordFinalConsonantCount;
  }
  const isClosed =
    letters.length > 1 && !['mh', 'nh'].includes(letters.join(''));
  return vowelLength + (isClosed ? 1 : 0);
}

/** Splits an IAST line into syllables. The romanisation decides which schwas are sung. */
export function syllabifyLine(
  romanisation: string,
  language: Language,
): SyllabifiedLine {
  const letters = [...splitLetters(romanisation.trim(), language), ' '];
  const vowelIndexes = letters.flatMap((letter, index) =>
    letter in VOWEL_PHONES ? [index] : [],
  );
  if (vowelIndexes.length === 0) {
    throw new RangeError(`romanisation "${romanisation}" has no vowel`);
  }

  const syllables = vowelIndexes.flatMap((letterIndex, index): Syllable[] => {
    const vowel = letters[letterIndex];
    const nextIndex = vowelIndexes.at(index + 1);
    const nextVowel = nextIndex === undefined ? undefined : letters[nextIndex];
    const following = letters.slice(letterIndex + 1, nextIndex);
    const isOm =
      (letters[letterIndex - 1] ?? ' ') === ' ' &&
      [vowel, ...following].join('').startsWith('oṃ ');
    if (isOm) following[0] = 'm';
    const syllable = {
      vowel: VOWEL_PHONES[vowel],
      consonants: convertConsonants(following, nextVowel, language),
      matraCount: isOm
        ? OM_MATRA_COUNT
        : countMatras(vowel, following, language),
      isOm,
    };
    // A visarga at the end of a line echoes its vowel: namaḥ is chanted namaha.
    const hasEcho = nextVowel === undefined && following[0] === 'ḥ';
    if (!hasEcho) return [syllable];
    const echoVowel = { ai: 'ih', au: 'uh' }[vowel] ?? syllable.vowel;
    return [
      { ...syllable, matraCount: 2 },
      { vowel: echoVowel, consonants: [], matraCount: 1, isOm: false },
    ];
  });

  const leadingConsonants = convertConsonants(
    letters.slice(0, vowelIndexes[0]),
    letters[vowelIndexes[0]],
    language,
  );
  return { leadingConsonants, syllables };
}
