import {setTimeout as sleep} from 'node:timers/promises';

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil(getValue, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(20);
  }
  throw new Error(`waitUntil exceeded timeoutMs=${timeoutMs}: ${getValue}`);
}
