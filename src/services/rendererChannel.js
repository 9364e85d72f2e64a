/**
 * Requests to the map renderer's web view, one at a time. A request is the JSON `{ id, method, parameters }`, and
 * its response is `{ id, result }` or `{ id, error }`. The page announces that it has loaded with the id 0.
 */
import { MAP_RENDER_TIMEOUT_MS } from "../config/mapLimits.js";
import { AppError } from "../utils/AppError.js";
import { createCancelledError } from "../utils/cancellation.js";
import { startForegroundTimer } from "./timeouts.js";

/**
 * The web view is connected through `attachView`, `handleMessage` and `handleFailure`. After a failure, a timeout
 * or an abort of `signal`, `callMethod` throws MAP_RENDER_FAILED or CANCELLED.
 */
export function createRendererChannel(context, signal) {
  let view = null;
  let lastRequestId = 0;
  let lastResponse = null;
  let closingError = null;
  let notifyChange = null;

  function closeChannel(error) {
    closingError ??= error;
    notifyChange?.();
  }

  function handleFailure(reason) {
    closeChannel(new AppError("MAP_RENDER_FAILED", `the map renderer failed: ${reason}`));
  }

  function handleMessage(text) {
    const response = JSON.parse(text);
    if (response.id !== lastRequestId)
      return handleFailure(`response id must be ${lastRequestId}, got ${response.id}`);
    if ("error" in response) return handleFailure(response.error);
    lastResponse = response;
    notifyChange?.();
  }

  async function waitForResponse() {
    if (!closingError && lastResponse?.id !== lastRequestId) {
      const { stopTimer } = startForegroundTimer(context, MAP_RENDER_TIMEOUT_MS, () =>
        handleFailure(`no response within ${MAP_RENDER_TIMEOUT_MS} ms`),
      );
      await new Promise((resolve) => (notifyChange = resolve));
      stopTimer();
    }
    if (closingError) throw closingError;
    return lastResponse.result;
  }

  async function callMethod(method, parameters) {
    // The first request waits here for the page to load.
    await waitForResponse();
    view.postMessage(JSON.stringify({ id: ++lastRequestId, method, parameters }));
    return waitForResponse();
  }

  if (signal?.aborted) closeChannel(createCancelledError());
  signal?.addEventListener("abort", () => closeChannel(createCancelledError()));
  return { attachView: (nextView) => void (view = nextView), handleMessage, handleFailure, callMethod };
}
