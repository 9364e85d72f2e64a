/** Downloads a file with a stall timeout, a size limit, a free-space check and clean-up. */
import { STALL_TIMEOUT_MS } from "../config/timeouts.js";
import { assertFreeSpace, discardPath } from "./files.service.js";
import { assertOnline, createSizeLimitError, convertToNetworkError } from "./networkErrors.js";
import { isDiskFullError, convertToStorageError } from "./storageErrors.js";
import { runWithTimeout } from "./timeouts.js";

/** With no Content-Length, progress approaches 1 and passes one half at this byte count. */
const UNKNOWN_SIZE_MIDPOINT_BYTES = 4_000_000;

function getFraction({ receivedBytes, totalBytes }) {
  if (totalBytes > 0) return Math.min(1, receivedBytes / totalBytes);
  return receivedBytes / (receivedBytes + UNKNOWN_SIZE_MIDPOINT_BYTES);
}

async function transferFile(context, { url, path, maxBytes, freeBytes, onProgress }, task) {
  const { signal, abortTask, restartTimer } = task;
  let previousBytes = 0;

  function handleProgress(progress) {
    if (signal.aborted) return;
    try {
      const byteCount = Math.max(progress.receivedBytes, progress.totalBytes);
      if (byteCount > maxBytes) throw createSizeLimitError(url, byteCount, maxBytes);
      assertFreeSpace(freeBytes, byteCount);
      if (progress.receivedBytes !== previousBytes) restartTimer();
      previousBytes = progress.receivedBytes;
      onProgress?.(getFraction(progress));
    } catch (error) {
      abortTask(error);
    }
  }

  try {
    await context.adapters.downloader.downloadFile({ url, path, signal, onProgress: handleProgress });
  } finally {
    // An aborted downloader can still write to `path` after the caller has deleted it.
    if (signal.aborted) await discardPath(context, path);
  }
}

/**
 * Downloads `url` to `path`, which must be unique to this call and in an existing directory. A failure leaves no
 * file. It throws OFFLINE, REQUEST_FAILED, TIMEOUT, LIMIT_EXCEEDED, DISK_FULL or CANCELLED.
 */
export async function downloadFile(context, { url, path, maxBytes, signal, onProgress }) {
  assertOnline(context, url);
  const freeBytes = await context.adapters.fileSystem.getFreeBytes();
  assertFreeSpace(freeBytes, 0);
  const options = { taskName: `download of ${url}`, timeoutMs: STALL_TIMEOUT_MS, signal };
  try {
    await runWithTimeout(context, options, (task) =>
      transferFile(context, { url, path, maxBytes, freeBytes, onProgress }, task),
    );
  } catch (error) {
    await discardPath(context, path);
    throw isDiskFullError(error) ? convertToStorageError(error) : convertToNetworkError(context, url, error);
  }
}
