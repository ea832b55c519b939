/** About one frame, so that touches and rendering run between slices. */
const SLICE_DURATION_MS = 16;

/** A computation that yields its progress, from 0 to 1, wherever it can be suspended. */
export type SlicedTask<Result> = Generator<number, Result, undefined>;

export interface SliceOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Runs `task` as the part of a larger task from `startFraction` to `endFraction`. */
export function* scaleProgress<Result>(
  task: SlicedTask<Result>,
  startFraction: number,
  endFraction: number,
): SlicedTask<Result> {
  let step = task.next();
  while (!step.done) {
    yield startFraction + step.value * (endFraction - startFraction);
    step = task.next();
  }
  return step.value;
}

/** Runs `task`, returning to the event loop between slices. Rejects once `signal` is aborted. */
export async function runInSlices<Result>(
  task: SlicedTask<Result>,
  { signal, onProgress }: SliceOptions = {},
): Promise<Result> {
  let deadline = Date.now() + SLICE_DURATION_MS;
  while (!signal?.aborted) {
    const step = task.next();
    if (step.done) return step.value;
    if (Date.now() >= deadline) {
      onProgress?.(step.value);
      await new Promise((resolve) => setTimeout(resolve, 0));
      deadline = Date.now() + SLICE_DURATION_MS;
    }
  }
  throw new Error('signal was aborted before the task finished');
}
