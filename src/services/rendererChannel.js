/**
 * Requests to the map renderer's web view, one at a time. A request is the JSON `{ id, method, parameters }`, and
 * its reply is `{ id, result }` or `{ id, error }`. The page announces that it has loaded with the id 0.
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
  let lastReply = null;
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
    const reply = JSON.parse(text);
    if (reply.id !== lastRequestId)
      return handleFailure(`reply id must be ${lastRequestId}, got ${reply.id}`);
    if ("error" in reply) return handleFailure(reply.error);
    lastReply = reply;
    notifyChange?.();
  }

  async function waitForReply() {
    if (!closingError && lastReply?.id !== lastRequestId) {
      const { stopTimer } = startForegroundTimer(context, MAP_RENDER_TIMEOUT_MS, () =>
        handleFailure(`no reply within ${MAP_RENDER_TIMEOUT_MS} ms`),
      );
      await new Promise((resolve) => (notifyChange = resolve));
      stopTimer();
    }
    if (closingError) throw closingError;
    return lastReply.result;
  }

  async function callMethod(method, parameters) {
    // The first request waits here for the page to load.
    await waitForReply();
    view.postMessage(JSON.stringify({ id: ++lastRequestId, method, parameters }));
    return waitForReply();
  }

  if (signal?.aborted) closeChannel(createCancelledError());
  signal?.addEventListener("abort", () => closeChannel(createCancelledError()));
  return { attachView: (nextView) => void (view = nextView), handleMessage, handleFailure, callMethod };
}
