/** HTTP requests for small responses, with a timeout and a size limit. */
import { assertOnline, createSizeLimitError, convertToNetworkError } from "./networkErrors.js";
import { runWithTimeout } from "./timeouts.js";

/**
 * Sends one request and returns `{ status, headers, bytes }`. Options other than the named ones go to axios. It
 * throws OFFLINE, REQUEST_FAILED (with `details.status`, if a response came), TIMEOUT, LIMIT_EXCEEDED or CANCELLED.
 */
export async function sendRequest(context, { url, timeoutMs, maxBytes, signal, ...axiosOptions }) {
  async function runRequest(task) {
    const { status, headers, data } = await context.adapters.http.request({
      ...axiosOptions,
      url,
      responseType: "arraybuffer",
      signal: task.signal,
      // axios enforces `maxContentLength` only under Node.
      onDownloadProgress({ loaded }) {
        if (loaded > maxBytes) task.abortTask(createSizeLimitError(url, loaded, maxBytes));
      },
    });
    const bytes = new Uint8Array(data);
    if (bytes.length > maxBytes) throw createSizeLimitError(url, bytes.length, maxBytes);
    return { status, headers, bytes };
  }

  assertOnline(context, url);
  try {
    return await runWithTimeout(context, { taskName: `request for ${url}`, timeoutMs, signal }, runRequest);
  } catch (error) {
    throw convertToNetworkError(context, url, error);
  }
}
