/** Downloads a system map's source file and records it. */
import { v4 as createUuid } from "uuid";
import { MAP_INDEX_TIMEOUT_MS, MAX_MAP_BYTES, MAX_MAP_INDEX_BYTES } from "../config/mapLimits.js";
import { detectMediaType, findMapLink, SIGNATURE_BYTE_COUNT } from "../maps/mapSource.js";
import { AppError } from "../utils/AppError.js";
import { throwIfCancelled } from "../utils/cancellation.js";
import { downloadFile } from "./download.service.js";
import { discardPath, runWithFile } from "./files.service.js";
import { sendRequest } from "./http.service.js";
import { convertToStorageError } from "./storageErrors.js";
import { getMapPaths } from "./systemMaps.service.js";

/** A server answers a URL that is gone with an error status or with a web page. */
const MOVED_MAP_ERROR_CODES = ["REQUEST_FAILED", "INVALID_MAP"];

function inspectSourceFile(context, path) {
  return runWithFile(context, path, (file) => {
    const mediaType = detectMediaType(file.readBytes(0, Math.min(file.byteCount, SIGNATURE_BYTE_COUNT)));
    if (!mediaType) throw new AppError("INVALID_MAP", `${path} has no PDF, PNG or JPEG signature`);
    return { mediaType, byteCount: file.byteCount };
  });
}

async function downloadMapFromUrl(context, url, { systemId, asset, signal, onProgress }) {
  const { clock, fileSystem } = context.adapters;
  const id = createUuid();
  const { directory, sourcePath } = getMapPaths(id);
  try {
    await fileSystem.createDirectory(directory);
    await downloadFile(context, { url, path: sourcePath, maxBytes: MAX_MAP_BYTES, signal, onProgress });
    const source = await inspectSourceFile(context, sourcePath);
    const map = {
      id,
      systemId,
      assetId: asset.id,
      title: asset.title,
      ...source,
      downloadedAt: clock.getNow(),
      pages: null,
    };
    throwIfCancelled(signal);
    await context.stores.maps.update(({ maps }) => ({ maps: [...maps, map] }));
    return map;
  } catch (error) {
    if (context.stores.maps.isAuthoritative()) await discardPath(context, directory);
    throw convertToStorageError(error);
  }
}

async function findCurrentUrl(context, { asset, signal }) {
  const { bytes } = await sendRequest(context, {
    url: asset.indexUrl,
    timeoutMs: MAP_INDEX_TIMEOUT_MS,
    maxBytes: MAX_MAP_INDEX_BYTES,
    signal,
  });
  return findMapLink(new TextDecoder().decode(bytes), { pageUrl: asset.indexUrl, mapUrl: asset.url });
}

/**
 * Takes `{ systemId, asset, signal, onProgress }` and returns the record of a map that is not yet rendered. It
 * throws the errors of `downloadFile`, INVALID_MAP, MAP_NOT_FOUND or STORAGE_FAILED, and then leaves no file.
 */
export async function downloadMap(context, options) {
  const { url, indexUrl } = options.asset;
  try {
    return await downloadMapFromUrl(context, url, options);
  } catch (error) {
    if (!indexUrl || !MOVED_MAP_ERROR_CODES.includes(error.code)) throw error;
    const currentUrl = await findCurrentUrl(context, options);
    if (currentUrl === url) throw error;
    if (currentUrl) return downloadMapFromUrl(context, currentUrl, options);
    // A captive portal answers both requests with its own page, which does not show that the map has moved.
    if (error.code === "INVALID_MAP") throw error;
    throw new AppError("MAP_NOT_FOUND", `${url} failed, and ${indexUrl} links no edition of it`, {
      cause: error,
    });
  }
}
