/** Cancellation through an optional AbortSignal. React Native's signal has no `throwIfAborted`. */
import { AppError } from "./AppError.js";

export function createCancelledError() {
  return new AppError("CANCELLED", "the operation was aborted through its signal");
}

export function throwIfCancelled(signal) {
  if (signal?.aborted) throw createCancelledError();
}
