/** Converts failures of downloads and HTTP requests to AppErrors. */
import { AppError } from "../utils/AppError.js";

/** Throws OFFLINE when the device has no connection. */
export function assertOnline(context, url) {
  if (!context.adapters.connectivity.isOnline()) {
    throw new AppError("OFFLINE", `cannot request ${url}: the device is offline`);
  }
}

export function createSizeLimitError(url, byteCount, maxBytes) {
  return new AppError("LIMIT_EXCEEDED", `${url} has ${byteCount} bytes or more; maxBytes is ${maxBytes}`);
}

/** Returns `error` if it is an AppError, and otherwise OFFLINE or REQUEST_FAILED with it as the cause. */
export function convertToNetworkError(context, url, error) {
  if (error instanceof AppError) return error;
  const code = context.adapters.connectivity.isOnline() ? "REQUEST_FAILED" : "OFFLINE";
  return new AppError(code, `request for ${url} failed: ${error.message}`, {
    cause: error,
    details: { status: error.response?.status },
  });
}
