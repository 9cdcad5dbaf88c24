/** How many items a long job handles between two yields. */
export const SLICE_SIZE = 500;

export function doNothing(): void {}

/** Lets pending input and rendering run before a long job continues. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Wraps `task` so that runs never overlap. Calls made during a run share one further run, which
 * starts after it and therefore sees their changes.
 */
export function coalesceRuns<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let previousRun: Promise<unknown> = Promise.resolve();
  let nextRun: Promise<Result> | null = null;
  return () => {
    if (!nextRun) {
      nextRun = previousRun.then(() => {
        nextRun = null;
        return task();
      });
      previousRun = nextRun.catch(doNothing);
    }
    return nextRun;
  };
}

/** Logs a failure of background work, which has no screen to show it on. */
export function reportError(error: unknown): void {
  console.error(error);
}

/** Maps a long list in slices, so that the screen stays responsive. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.push(mapItem(item)) % SLICE_SIZE === 0) await yieldToEventLoop();
  }
  return results;
}
