import { findRoot } from '../rootFinding';

test('a secant step that leaves the bracket is replaced by bisection', () => {
  const evaluate = x => Math.sqrt(x) - 0.01;

  const root = findRoot(
    evaluate,
    { x: 0, y: evaluate(0) },
    { x: 1, y: evaluate(1) },
    1e-9,
  );

  expect(root).toBeCloseTo(0.0001, 8);
});
