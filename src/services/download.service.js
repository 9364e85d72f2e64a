/** Downloads a file with a stall timeout, a size limit, a free-space check and clean-up. */
import { STALL_TIMEOUT_MS } from "../config/timeouts.js";
import { AppError } from "../utils/AppError.js";
import { createCancelledError, throwIfCancelled } from "../utils/cancellation.js";
import { assertFreeSpace, discardPath } from "./files.service.js";
import { startForegroundTimer } from "./foregroundTimer.js";
import { assertOnline, toNetworkError } from "./networkErrors.js";
import { isDiskFullError, toStorageError } from "./storageErrors.js";

/** With no Content-Length, progress approaches 1 and passes one half at this byte count. */
const UNKNOWN_SIZE_MIDPOINT_BYTES = 4_000_000;

function getFraction({ receivedBytes, totalBytes }) {
  if (totalBytes > 0) return Math.min(1, receivedBytes / totalBytes);
  return receivedBytes / (receivedBytes + UNKNOWN_SIZE_MIDPOINT_BYTES);
}

/** Rejects at the first fault without waiting for the downloader, which may never settle after an abort. */
async function transferFile(context, { url, path, maxBytes, freeBytes, signal, onProgress }) {
  const controller = new AbortController();
  let rejectTransfer;
  const failure = new Promise((_resolve, reject) => (rejectTransfer = reject));
  let previousBytes = 0;

  function abortTransfer(error) {
    rejectTransfer(error);
    controller.abort();
  }

  function handleCancel() {
    abortTransfer(createCancelledError());
  }

  function handleProgress(progress) {
    if (controller.signal.aborted) return;
    try {
      const byteCount = Math.max(progress.receivedBytes, progress.totalBytes);
      if (byteCount > maxBytes) {
        throw new AppError(
          "LIMIT_EXCEEDED",
          `${url} has ${byteCount} bytes or more; maxBytes is ${maxBytes}`,
        );
      }
      assertFreeSpace(freeBytes, byteCount);
      if (progress.receivedBytes !== previousBytes) stallTimer.restart();
      previousBytes = progress.receivedBytes;
      onProgress?.(getFraction(progress));
    } catch (error) {
      abortTransfer(error);
    }
  }

  async function runDownloader() {
    try {
      await context.adapters.downloader.downloadFile({
        url,
        path,
        signal: controller.signal,
        onProgress: handleProgress,
      });
    } finally {
      // An aborted downloader can still write to `path` after the caller has deleted it.
      if (controller.signal.aborted) await discardPath(context, path);
    }
  }

  const stallTimer = startForegroundTimer(context, STALL_TIMEOUT_MS, () =>
    abortTransfer(new AppError("TIMEOUT", `${url} sent no data for ${STALL_TIMEOUT_MS} ms`)),
  );
  signal?.addEventListener("abort", handleCancel);
  try {
    await Promise.race([failure, runDownloader()]);
  } finally {
    stallTimer.stop();
    signal?.removeEventListener("abort", handleCancel);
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
  throwIfCancelled(signal);
  try {
    await transferFile(context, { url, path, maxBytes, freeBytes, signal, onProgress });
  } catch (error) {
    await discardPath(context, path);
    throw isDiskFullError(error) ? toStorageError(error) : toNetworkError(context, url, error);
  }
}
