/** Waiting for real I/O in tests that have no screen. */
import { setTimeout } from "node:timers/promises";

const POLL_INTERVAL_MS = 5;
const MAX_POLL_COUNT = 4000;

/** Resolves once `checkCondition()` is truthy. */
export async function waitUntil(checkCondition) {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    if (await checkCondition()) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`${checkCondition} stayed false for ${MAX_POLL_COUNT} polls`);
}
