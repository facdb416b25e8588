import { foldText } from '../text/foldText';

/** A chandrabindu, or a half nasal before a stop: both are also written as an anusvara. */
const NASAL_SPELLINGS = /ँ|[ङञणनम]्(?=[क-घच-झट-ढत-धप-भ])/g;
const APOSTROPHES = /['‘’`ʻʼʾʿ]/g;
const WORDS = /[a-z0-9\u0900-\u0963]+/g;

/** Returns the folded Latin and Devanagari words of `text`. */
export function splitSearchWords(text: string): string[] {
  return (
    foldText(text)
      .replace(APOSTROPHES, '')
      .replace(NASAL_SPELLINGS, 'ं')
      .match(WORDS) ?? []
  );
}

/** The key has no spaces or punctuation, so "Dehra Dun" and "Dehradun" are equal. */
export function createSearchKey(text: string): string {
  return splitSearchWords(text).join('');
}
