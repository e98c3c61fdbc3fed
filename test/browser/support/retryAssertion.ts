import { setTimeout as sleep } from "node:timers/promises";

const TIMEOUT_MS = 60_000;
const RETRY_INTERVAL_MS = 100;

/** Returns the result of `assert` once it passes. After TIMEOUT_MS, throws its last failure. */
export async function retryAssertion(assert) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await assert();
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
      await sleep(RETRY_INTERVAL_MS);
    }
  }
}
