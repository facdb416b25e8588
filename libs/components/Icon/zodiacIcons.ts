import type { IconName } from './Icon';

const ZODIAC_ICONS: IconName[] = [
  'zodiac-aries',
  'zodiac-taurus',
  'zodiac-gemini',
  'zodiac-cancer',
  'zodiac-leo',
  'zodiac-virgo',
  'zodiac-libra',
  'zodiac-scorpio',
  'zodiac-sagittarius',
  'zodiac-capricorn',
  'zodiac-aquarius',
  'zodiac-pisces',
];

/** Sign indices, from 1 (Mesha) to 12 (Meena). */
export const ZODIAC_SIGNS = ZODIAC_ICONS.map((_, index) => index + 1);

export function getZodiacIcon(sign: number): IconName {
  return ZODIAC_ICONS[sign - 1];
}
