import { getLabelCenters, LABEL_SIZE } from '../arcGeometry';

const RAHUKAAL_FRACTIONS = [2, 3, 4, 5, 6, 7, 8].map(part => (part - 0.5) / 8);

describe.each([288, 358, 398])('in a card %i wide', width => {
  test.each(RAHUKAAL_FRACTIONS)(
    'the labels do not overlap with rahukaal at %f',
    fraction => {
      const { abhijit, rahukaal } = getLabelCenters(0.5, fraction, width);

      expect(Math.abs(abhijit.x - rahukaal.x)).toBeGreaterThanOrEqual(
        LABEL_SIZE.width,
      );
    },
  );

  test.each(RAHUKAAL_FRACTIONS)(
    'the label of rahukaal at %f stays inside',
    fraction => {
      const { x } = getLabelCenters(0.5, fraction, width).rahukaal;

      expect(Math.min(x, width - x)).toBeGreaterThanOrEqual(
        LABEL_SIZE.width / 2,
      );
    },
  );
});
