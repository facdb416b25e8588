import { formatDegrees } from '../kundliText';

test.each([
  [4.11, '4°06’'],
  [29.9999, '29°59’'],
])('%d degrees read as %s', (degrees, expectedText) => {
  expect(formatDegrees(degrees)).toBe(expectedText);
});
