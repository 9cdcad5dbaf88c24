const TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 10;

/** Repeats `assertCondition` until it passes, and fails with its last error after the timeout. */
export async function waitUntil(assertCondition) {
  const deadline = performance.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await assertCondition();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }
}
