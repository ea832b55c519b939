import { runInSlices, scaleProgress, type SlicedTask } from './slicedTask';

/** Each step moves the fake clock past the end of a slice. */
function* runSlowSteps(onStep: () => void): SlicedTask<string> {
  for (const fraction of [0.25, 0.5, 1]) {
    onStep();
    jest.setSystemTime(Date.now() + 20);
    yield fraction;
  }
  return 'result';
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('returns to the event loop when a slice is used up', async () => {
  const onStep = jest.fn();
  const result = runInSlices(runSlowSteps(onStep));
  expect(onStep).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  expect(await result).toBe('result');
});

test('reports scaled progress after each slice', async () => {
  const onProgress = jest.fn();
  void runInSlices(scaleProgress(runSlowSteps(jest.fn()), 0.5, 1), { onProgress });
  await jest.runAllTimersAsync();
  expect(onProgress.mock.calls).toEqual([[0.625], [0.75], [1]]);
});

test('runs no further step after an abort', async () => {
  const onStep = jest.fn();
  const controller = new AbortController();
  const result = runInSlices(runSlowSteps(onStep), { signal: controller.signal });
  controller.abort();
  jest.runAllTimers();
  await expect(result).rejects.toThrow('signal was aborted');
  expect(onStep).toHaveBeenCalledTimes(1);
});
