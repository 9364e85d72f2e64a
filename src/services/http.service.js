/** HTTP requests for small replies, with a timeout and a size limit. */
import { AppError } from "../utils/AppError.js";
import { createCancelledError, throwIfCancelled } from "../utils/cancellation.js";
import { startForegroundTimer } from "./foregroundTimer.js";
import { assertOnline, toNetworkError } from "./networkErrors.js";

/**
 * Sends one request and returns `{ status, headers, bytes }`. Options other than the named ones go to axios. It
 * throws OFFLINE, REQUEST_FAILED (with `details.status`, if a reply came), TIMEOUT, LIMIT_EXCEEDED or CANCELLED.
 */
export async function sendRequest(context, { url, timeoutMs, maxBytes, signal, ...axiosOptions }) {
  assertOnline(context, url);
  throwIfCancelled(signal);
  const controller = new AbortController();
  // React Native's AbortSignal has no `reason`.
  let abortError = null;

  function abortRequest(error) {
    abortError ??= error;
    controller.abort();
  }

  function handleCancel() {
    abortRequest(createCancelledError());
  }

  // axios enforces `maxContentLength` only under Node.
  function checkByteCount(byteCount) {
    if (byteCount > maxBytes) {
      abortRequest(new AppError("LIMIT_EXCEEDED", `${url} sent ${byteCount} bytes; maxBytes is ${maxBytes}`));
    }
  }

  const timer = startForegroundTimer(context, timeoutMs, () =>
    abortRequest(new AppError("TIMEOUT", `${url} did not reply within ${timeoutMs} ms`)),
  );
  signal?.addEventListener("abort", handleCancel);
  try {
    const { status, headers, data } = await context.adapters.http.request({
      ...axiosOptions,
      url,
      responseType: "arraybuffer",
      signal: controller.signal,
      onDownloadProgress: ({ loaded }) => checkByteCount(loaded),
    });
    const bytes = new Uint8Array(data);
    checkByteCount(bytes.length);
    if (abortError) throw abortError;
    return { status, headers, bytes };
  } catch (error) {
    throw abortError ?? toNetworkError(context, url, error);
  } finally {
    timer.stop();
    signal?.removeEventListener("abort", handleCancel);
  }
}
