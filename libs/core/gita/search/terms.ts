import { foldText } from '../../text/foldText';

const WORD = /[a-z]+|[\u0900-\u0963]+/g;

/** The chandrabindu, and a nasal consonant written in place of the anusvara: "शान्ति" for "शांति". */
const ANUSVARA_VARIANT = /\u0901|[ङञणनम]\u094d(?=[क-भ])/g;

const ENGLISH_INFLECTION = /^([a-z]{3,}?)(?:ings?|ed|es|e|s)$/;
const HINDI_INFLECTION = /^([^a-z]{2,}?)(?:ियों|ियां|ाओं|ाएं|ों|ें|ा|ी|े|ो)$/;

const STOP_WORDS = `a about am an and are as at be but by can do does for from gita has have how i if in is it its
  me my of on or say says shloka so that the their them there these they this to verse was what when which who why
  will with you your
  hai hain ho ka kaise ke ki ko kya mein par se
  और इस उस एक का कि की के को क्या कैसे गीता जो तो था ने पर भी में मैं यह वह श्लोक से ही है हैं हो`;

let stopTerms: Set<string> | undefined;

function stemWord(word: string): string {
  return word
    .replace(/^([a-z]{2,})ie[sd]$/, '$1y')
    .replace(/ss$/, 'sse')
    .replace(ENGLISH_INFLECTION, '$1')
    .replace(HINDI_INFLECTION, '$1');
}

/** Returns the English and Hindi words of `text`, folded and without inflections. */
export function listTerms(text: string): string[] {
  const words = foldText(text)
    .replace(/['’]/g, '')
    .replace(ANUSVARA_VARIANT, '\u0902')
    .match(WORD);
  return (words ?? []).map(stemWord);
}

export function isStopTerm(term: string): boolean {
  stopTerms ??= new Set(listTerms(STOP_WORDS));
  return stopTerms.has(term);
}
