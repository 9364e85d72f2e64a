/** A feed's HTTP validators, ETag and Last-Modified. The downloader gives no headers, so a HEAD request reads them. */
import { sendRequest } from "./http.service.js";

const HEAD_TIMEOUT_MS = 10_000;
/** A response to HEAD has no body, but some HTTP stacks follow a redirect with GET. */
const MAX_RESPONSE_BYTES = 100_000;
/** Without these, iOS may answer from its URL cache. A query parameter would break a signed URL. */
const NO_CACHE_HEADERS = { "Cache-Control": "no-cache, no-store", Pragma: "no-cache" };

function parseValidators(headers) {
  const { etag = "", "last-modified": lastModified = "", "content-type": contentType = "" } = headers;
  // A Wi-Fi sign-in page answers any URL with status 200 and validators of its own.
  if (/html/i.test(contentType) || (!etag && !lastModified)) return null;
  const byteCount = headers["content-encoding"] ? 0 : Number(headers["content-length"]);
  return { etag, lastModified, byteCount: byteCount || null };
}

/**
 * Returns `{ etag, lastModified, byteCount }`, or null when the server gives neither validator or the request
 * fails. `byteCount` is null when unknown. It throws only CANCELLED.
 */
export async function fetchValidators(context, url, signal) {
  try {
    const { headers } = await sendRequest(context, {
      url,
      method: "HEAD",
      headers: NO_CACHE_HEADERS,
      timeoutMs: HEAD_TIMEOUT_MS,
      maxBytes: MAX_RESPONSE_BYTES,
      signal,
    });
    return parseValidators(headers);
  } catch (error) {
    if (error.code === "CANCELLED") throw error;
    return null;
  }
}

/** Returns the form of `validators` to store with a zip of `byteCount` bytes, or null if they describe another file. */
export function confirmValidators(validators, byteCount) {
  if (!validators || (validators.byteCount ?? byteCount) !== byteCount) return null;
  return { etag: validators.etag, lastModified: validators.lastModified };
}

/** Returns "unchanged", "changed" or "unknown" for the server's `validators` against the `storedValidators`. */
export function compareValidators(validators, storedValidators) {
  const sharedNames = ["etag", "lastModified"].filter(
    (name) => validators?.[name] && storedValidators?.[name],
  );
  if (sharedNames.length === 0) return "unknown";
  return sharedNames.every((name) => validators[name] === storedValidators[name]) ? "unchanged" : "changed";
}
