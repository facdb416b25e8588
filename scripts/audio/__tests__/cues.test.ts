import { parseCues } from '../cues';

test('a cue is in seconds or in minutes and seconds', () => {
  expect(parseCues('0\n7,25\n1:15.5', 3)).toEqual([0, 7.25, 75.5]);
});

test('an Audacity label file from Windows is accepted', () => {
  const labels =
    '\uFEFF0.500000\t0.500000\tom\r\n\r\n4.120000\t8.000000\ttat\r\n';

  expect(parseCues(labels, 2)).toEqual([0.5, 4.12]);
});

test.each(['-1', 'start', '1:75', '1e3'])(
  '"%s" is rejected with its row number',
  time => {
    expect(() => parseCues(`0\n${time}`, 2)).toThrow('cues row 2 must start');
  },
);

test('the cue count must equal the line count', () => {
  expect(() => parseCues('0\n5', 4)).toThrow('4 lines, received 2');
});

test('cues must ascend', () => {
  expect(() => parseCues('0\n5\n5', 3)).toThrow(
    'cue 3 (5 s) is not after cue 2 (5 s)',
  );
});
