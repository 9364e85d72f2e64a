/** Cooperative scheduling of one long computation: time slices, cancellation and progress. */
import { throwIfCancelled } from "./cancellation.js";

// React Native fires a timer on the next frame, so shorter slices spend more of the task idle.
const TIME_SLICE_MS = 40;
const MIN_PROGRESS_STEP = 0.005;
const MAX_UNINTERRUPTED_SORT_LENGTH = 2048;

function mergeSortedArrays(left, right, compareValues) {
  const merged = [];
  let leftIndex = 0;
  let rightIndex = 0;
  while (leftIndex < left.length && rightIndex < right.length) {
    const isLeftFirst = compareValues(left[leftIndex], right[rightIndex]) <= 0;
    merged.push(isLeftFirst ? left[leftIndex++] : right[rightIndex++]);
  }
  return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
}

export function createCooperativeTask({ signal, onProgress }) {
  let sliceStartAt = Date.now();
  let progress = 0;
  let reportedProgress = 0;

  function isSliceExpired() {
    // The absolute value covers a clock that is set back.
    return Math.abs(Date.now() - sliceStartAt) >= TIME_SLICE_MS;
  }

  async function yieldIfDue() {
    if (isSliceExpired()) {
      // React Native's setImmediate is a microtask and would not let the screen update.
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartAt = Date.now();
    }
    throwIfCancelled(signal);
  }

  /** Calls the synchronous `visitValue(value, index)` for each element of the iterable `values`. */
  async function visitValues(values, visitValue) {
    let index = 0;
    for (const value of values) {
      visitValue(value, index++);
      if (isSliceExpired()) await yieldIfDue();
    }
  }

  /** Returns the sorted `values`, and may reorder the argument. A merge sort, so that it can yield. */
  async function sortValues(values, compareValues) {
    if (values.length <= MAX_UNINTERRUPTED_SORT_LENGTH) {
      await yieldIfDue();
      return values.sort(compareValues);
    }
    const middle = values.length >>> 1;
    const left = await sortValues(values.slice(0, middle), compareValues);
    const right = await sortValues(values.slice(middle), compareValues);
    await yieldIfDue();
    return mergeSortedArrays(left, right, compareValues);
  }

  /** `fraction` is the share of the whole task that has just been completed. */
  function addProgress(fraction) {
    progress += fraction;
    if (progress - reportedProgress < MIN_PROGRESS_STEP || progress > 1 - MIN_PROGRESS_STEP) return;
    reportedProgress = progress;
    onProgress?.(progress);
  }

  function completeProgress() {
    throwIfCancelled(signal);
    onProgress?.(1);
  }

  return { yieldIfDue, visitValues, sortValues, addProgress, completeProgress };
}
