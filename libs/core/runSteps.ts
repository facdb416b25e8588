import { AppState } from 'react-native';

/** Leaves the rest of a frame for the step that crosses the limit. */
const TASK_LIMIT_MS = 5;

/** A computation that can be suspended at each `yield`. */
export type Steps<Result> = Generator<void, Result>;

/** Also resolves when the app leaves the foreground, since Android then suspends timers. */
function waitForNextTask(): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(finishWaiting);
    const subscription = AppState.addEventListener('change', finishWaiting);

    function finishWaiting(): void {
      clearTimeout(timer);
      subscription.remove();
      resolve();
    }
  });
}

/** Runs `steps` in tasks shorter than a frame, or without a pause while the app is not active. */
export async function runSteps<Result>(steps: Steps<Result>): Promise<Result> {
  let taskStartMs = performance.now();
  let step = steps.next();
  while (!step.done) {
    if (
      AppState.currentState === 'active' &&
      performance.now() - taskStartMs >= TASK_LIMIT_MS
    ) {
      await waitForNextTask();
      taskStartMs = performance.now();
    }
    step = steps.next();
  }
  return step.value;
}
