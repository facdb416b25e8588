import { memoize } from '../memoize';

test('a cached key is computed once', () => {
  const compute = jest.fn(key => key * 2);
  const getDouble = memoize(compute, 2);

  expect([getDouble(1), getDouble(1)]).toEqual([2, 2]);
  expect(compute).toHaveBeenCalledTimes(1);
});

test('a full cache evicts its oldest key', () => {
  const compute = jest.fn(key => key * 2);
  const getDouble = memoize(compute, 2);

  [1, 2, 3, 2, 1].forEach(key => getDouble(key));

  expect(compute.mock.calls.flat()).toEqual([1, 2, 3, 1]);
});
