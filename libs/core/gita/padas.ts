/** The vowel of a syllable with its nasal or visarga, in Devanagari or IAST. */
const SYLLABLE_END =
  /(?:[अ-औ]|[क-ह](?!\u094d)[\u093e-\u094c]?)[\u0901-\u0903]*|(?:a[iu]|[aāiīuūṛṝḷeo])[ṃḥ]?/g;

/** The Gita's longer metres have 11 or 12 syllables in a pada, and shloka has 8. */
const MAX_PADA_SYLLABLE_COUNT = 12;

/** Distances from the middle syllable at which a space can be the break, most preferred first. */
const BREAK_OFFSETS = [0, 1, -1, 2, -2];

/**
 * Splits a half-verse into its two padas (metrical quarters), which fit a narrow screen. The break is
 * the space nearest to the middle syllable, or a hyphen where sandhi joins the padas. A line of one
 * pada stays whole.
 */
export function splitIntoPadas(line: string): string[] {
  const syllableEnds = Array.from(
    line.matchAll(SYLLABLE_END),
    match => match.index + match[0].length,
  );
  if (syllableEnds.length <= MAX_PADA_SYLLABLE_COUNT) {
    return [line];
  }
  const middleIndex = Math.floor(syllableEnds.length / 2) - 1;
  for (const offset of BREAK_OFFSETS) {
    const spaceIndex = line.indexOf(' ', syllableEnds[middleIndex + offset]);
    if (
      spaceIndex >= 0 &&
      spaceIndex < syllableEnds[middleIndex + offset + 1]
    ) {
      return [line.slice(0, spaceIndex), line.slice(spaceIndex + 1)];
    }
  }
  const hyphenIndex = syllableEnds[middleIndex];
  return [`${line.slice(0, hyphenIndex)}-`, line.slice(hyphenIndex)];
}

/** Returns the lines of a verse's `sanskrit` or `transliteration`, with one pada on each. */
export function listPadaLines(verseText: string): string[] {
  return verseText.split('\n').flatMap(splitIntoPadas);
}
