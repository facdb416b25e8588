import { FONTS, getTextStyle } from '../typography';

test('a Devanagari heading takes the Devanagari serif', () => {
  expect(getTextStyle('display', 'त्योहार', 1).fontFamily).toBe(
    FONTS.devanagariSerifSemiBold,
  );
});

test('the text scale multiplies size and line height', () => {
  expect(getTextStyle('body', 'Sunrise', 1.5)).toMatchObject({
    fontSize: 24,
    lineHeight: 36,
  });
});
