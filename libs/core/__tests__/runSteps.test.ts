import { AppState } from 'react-native';

import { runSteps } from '../runSteps';

const STEP_COUNT = 3;

/** Starts a computation whose steps each take a whole frame of the fake clock. */
function startSlowSteps() {
  const progress = { stepCount: 0 };
  const getTime = jest.spyOn(performance, 'now').mockReturnValue(0);
  function* generateSteps() {
    while (progress.stepCount < STEP_COUNT) {
      getTime.mockReturnValue(++progress.stepCount * 16);
      yield;
    }
    return 'result';
  }
  return { progress, result: runSteps(generateSteps()) };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(AppState.addEventListener).mockClear();
  AppState.currentState = 'active';
});

afterEach(() => jest.useRealTimers());

test('in the foreground a slow step ends its task', async () => {
  const { progress, result } = startSlowSteps();
  expect(progress.stepCount).toBe(1);

  await jest.runAllTimersAsync();

  await expect(result).resolves.toBe('result');
});

test('in the background the steps finish without a timer', async () => {
  AppState.currentState = 'background';

  await expect(startSlowSteps().result).resolves.toBe('result');
});

test('steps that wait for a timer finish when the app enters the background', async () => {
  const { result } = startSlowSteps();
  const [[, listener]] = jest.mocked(AppState.addEventListener).mock.calls;

  AppState.currentState = 'background';
  listener('background');

  await expect(result).resolves.toBe('result');
});
