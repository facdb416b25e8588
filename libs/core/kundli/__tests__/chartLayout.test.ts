import {
  CHART_STYLES,
  getCell,
  layOutLabels,
  type Point,
} from '../chartLayout';

const INDEXES = Array.from({ length: 12 }, (_, index) => index + 1);
const EIGHT_GRAHAS = ['Su', 'Mo', 'Ma', 'Me', 'Ju', 'Ve', 'Sa', 'Ke'];

/** A point is inside a convex outline when it is on the same side of every edge. */
function isInside([x, y]: Point, outline: Point[]) {
  const sides = outline.map(([startX, startY], index) => {
    const [endX, endY] = outline[(index + 1) % outline.length];
    return Math.sign(
      (endX - startX) * (y - startY) - (endY - startY) * (x - startX),
    );
  });
  return new Set(sides).size === 1;
}

test.each(CHART_STYLES)(
  'every %s cell holds eight grahas, and the first the ascendant too',
  style => {
    for (const index of INDEXES) {
      const cell = getCell(style, index, index);
      const labels = index === 1 ? ['Asc', ...EIGHT_GRAHAS] : EIGHT_GRAHAS;

      const { rows } = layOutLabels(cell, labels);

      expect(rows.flatMap(row => row.labels)).toEqual(labels);
      expect(rows.filter(row => !isInside(row.center, cell.outline))).toEqual(
        [],
      );
    }
  },
);

test('a triangle shows its sign name up to four grahas', () => {
  const cell = getCell('north', 3, 1);

  expect(layOutLabels(cell, EIGHT_GRAHAS.slice(0, 4)).hasRoomForName).toBe(
    true,
  );
  expect(layOutLabels(cell, EIGHT_GRAHAS.slice(0, 5)).hasRoomForName).toBe(
    false,
  );
});

test('North Indian houses 1, 4, 7 and 10 are at the top, left, bottom and right', () => {
  const points: Point[] = [
    [50, 25],
    [25, 50],
    [50, 75],
    [75, 50],
  ];

  const houses = points.map(point =>
    INDEXES.find(house => isInside(point, getCell('north', house, 1).outline)),
  );

  expect(houses).toEqual([1, 4, 7, 10]);
});

test('the South Indian corners hold Meena, Mithuna, Kanya and Dhanu, clockwise', () => {
  const points: Point[] = [
    [5, 5],
    [95, 5],
    [95, 95],
    [5, 95],
  ];

  const signs = points.map(point =>
    INDEXES.find(sign => isInside(point, getCell('south', 1, sign).outline)),
  );

  expect(signs).toEqual([12, 3, 6, 9]);
});
