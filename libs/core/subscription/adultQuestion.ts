import { foldText } from '../text/foldText';

/** The two factors of a product that a young child cannot work out. */
export type AdultQuestion = readonly [number, number];

function getRandomInteger(minimum: number, maximum: number): number {
  return minimum + Math.floor(Math.random() * (maximum - minimum + 1));
}

export function createAdultQuestion(): AdultQuestion {
  return [getRandomInteger(13, 19), getRandomInteger(6, 9)];
}

export function checkAdultAnswer(
  [left, right]: AdultQuestion,
  answer: string,
): 'correct' | 'incorrect' | 'notNumeric' {
  const digits = foldText(answer);
  if (!/^\d+$/.test(digits)) {
    return 'notNumeric';
  }
  return Number(digits) === left * right ? 'correct' : 'incorrect';
}
