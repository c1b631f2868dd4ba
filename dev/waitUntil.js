import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `getValue` until it returns a truthy value, and resolves that value. */
export async function waitUntil(
  getValue,
  { timeoutMs = 30_000, intervalMs = 25 } = {},
) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (value) {
      return value;
    }
    if (Date.now() > deadline) {
      throw new Error(
        `Condition was not met within timeoutMs=${timeoutMs}: ${getValue}`,
      );
    }
    await sleep(intervalMs);
  }
}
