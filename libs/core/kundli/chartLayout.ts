// Coordinates are percentages of the chart's side, from its top left corner.

export const CHART_STYLES = ['north', 'south'] as const;
export type ChartStyle = (typeof CHART_STYLES)[number];

export type Point = readonly [x: number, y: number];

interface Row {
  center: Point;
  capacity: number;
}

export interface ChartCell {
  outline: Point[];
  /** Null in the South Indian style, where a sign's position identifies it. */
  numberCenter: Point | null;
  nameCenter: Point;
  /** In the order in which they fill. A row at `nameCenter` replaces the sign's name. */
  rows: Row[];
}

type Transform = (point: Point) => Point;

function createRow(x: number, y: number, capacity: number): Row {
  return { center: [x, y], capacity };
}

// At most eight grahas share a sign, because Rahu and Ketu are always opposite. The ascendant is a ninth
// label, which in the North Indian style is always in a diamond.
// prettier-ignore
const DIAMOND: ChartCell = {
  outline: [[0, -25], [25, 0], [0, 25], [-25, 0]],
  numberCenter: [0, -10.5],
  nameCenter: [0, -4.5],
  rows: [createRow(0, 1.5, 4), createRow(0, 7, 3), createRow(0, 12.5, 2)],
};
// prettier-ignore
const TOP_TRIANGLE: ChartCell = {
  outline: [[0, 0], [50, 0], [25, 25]],
  numberCenter: [25, 19],
  nameCenter: [25, 10],
  rows: [createRow(25, 4.5, 4), createRow(25, 10, 4)],
};
// prettier-ignore
const LEFT_TRIANGLE: ChartCell = {
  outline: [[0, 0], [25, 25], [0, 50]],
  numberCenter: [20.5, 25],
  nameCenter: [9, 25],
  rows: [createRow(8.5, 30.7, 2), createRow(8.5, 19.3, 2), createRow(9, 25, 2), createRow(5, 36.4, 1), createRow(5, 13.6, 1)],
};
// prettier-ignore
const SQUARE: ChartCell = {
  outline: [[0, 0], [25, 0], [25, 25], [0, 25]],
  numberCenter: null,
  nameCenter: [12.5, 4.5],
  rows: [createRow(12.5, 10.5, 3), createRow(12.5, 15.7, 3), createRow(12.5, 20.9, 3)],
};

function transformCell(cell: ChartCell, transform: Transform): ChartCell {
  return {
    outline: cell.outline.map(transform),
    numberCenter: cell.numberCenter && transform(cell.numberCenter),
    nameCenter: transform(cell.nameCenter),
    rows: cell.rows.map(row => ({ ...row, center: transform(row.center) })),
  };
}

function moveCell(cell: ChartCell, [offsetX, offsetY]: Point): ChartCell {
  return transformCell(cell, ([x, y]) => [x + offsetX, y + offsetY]);
}

const BOTTOM_TRIANGLE = transformCell(TOP_TRIANGLE, ([x, y]) => [x, 100 - y]);
const RIGHT_TRIANGLE = transformCell(LEFT_TRIANGLE, ([x, y]) => [100 - x, y]);

/** Houses 1 to 12, counter-clockwise from the top. */
export const NORTH_CELLS = [
  moveCell(DIAMOND, [50, 25]),
  TOP_TRIANGLE,
  LEFT_TRIANGLE,
  moveCell(DIAMOND, [25, 50]),
  moveCell(LEFT_TRIANGLE, [0, 50]),
  BOTTOM_TRIANGLE,
  moveCell(DIAMOND, [50, 75]),
  moveCell(BOTTOM_TRIANGLE, [50, 0]),
  moveCell(RIGHT_TRIANGLE, [0, 50]),
  moveCell(DIAMOND, [75, 50]),
  RIGHT_TRIANGLE,
  moveCell(TOP_TRIANGLE, [50, 0]),
];

/** Mesha to Meena, clockwise from the second square of the top row. */
// prettier-ignore
const SOUTH_CELLS = ([
  [25, 0], [50, 0], [75, 0], [75, 25], [75, 50], [75, 75],
  [50, 75], [25, 75], [0, 75], [0, 50], [0, 25], [0, 0],
] as const).map(corner => moveCell(SQUARE, corner));

/** The North Indian style fixes the houses, and the South Indian style the signs. */
export function getCell(
  style: ChartStyle,
  house: number,
  signIndex: number,
): ChartCell {
  return style === 'north'
    ? NORTH_CELLS[house - 1]
    : SOUTH_CELLS[signIndex - 1];
}

interface LabelLayout {
  rows: { center: Point; labels: string[] }[];
  hasRoomForName: boolean;
}

/** Distributes `labels` over as few of the cell's rows as hold them, in reading order. */
export function layOutLabels(cell: ChartCell, labels: string[]): LabelLayout {
  const remainingLabels = [...labels];
  let remainingCount = labels.length;
  const rows = cell.rows
    .map(({ center, capacity }) => {
      const labelCount = Math.min(capacity, remainingCount);
      remainingCount -= labelCount;
      return { center, labelCount };
    })
    .filter(({ labelCount }) => labelCount > 0)
    .sort((first, second) => first.center[1] - second.center[1])
    .map(({ center, labelCount }) => ({
      center,
      labels: remainingLabels.splice(0, labelCount),
    }));
  return {
    rows,
    hasRoomForName: rows.every(
      ({ center }) => center[1] !== cell.nameCenter[1],
    ),
  };
}
