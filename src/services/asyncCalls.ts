/** A storage call that takes longer than this is reported as failed. */
export const STORAGE_TIMEOUT_MS = 10_000;

/** Rejects if `promise` has not settled after `timeoutMs`. The underlying call keeps running. */
export function withTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`Call did not settle within ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}

/** Runs a call whose failure must not reach the user, such as a haptic during a brew. */
export async function ignoreFailure(call: () => Promise<unknown>): Promise<void> {
  try {
    await call();
  } catch {
    // The app works without the result of the call.
  }
}
