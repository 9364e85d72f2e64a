/** Renders a downloaded map to tiles, once, and completes its record. */
import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { MAX_MAP_PAGE_COUNT, MAX_MAP_PIXEL_COUNT } from "../config/mapLimits.js";
import { getPageSize, listRenderBlocks } from "../maps/tiles.js";
import { findMap } from "../store/maps.store.js";
import { AppError } from "../utils/AppError.js";
import { throwIfCancelled } from "../utils/cancellation.js";
import { assertFreeSpace, discardPath, runWithFile } from "./files.service.js";
import { convertToStorageError } from "./storageErrors.js";
import { getMapPaths, getTilePath } from "./systemMaps.service.js";

/** The source is sent in parts of this size, so the app never holds all of it. */
const CHUNK_BYTES = 192 * 1024;
/** The size of all levels of a dense map, for each full-resolution pixel. */
const ESTIMATED_BYTES_PER_PIXEL = 0.25;

async function sendFile(channel, file) {
  for (let offset = 0; offset < file.byteCount; offset += CHUNK_BYTES) {
    const bytes = file.readBytes(offset, Math.min(CHUNK_BYTES, file.byteCount - offset));
    await channel.callMethod("appendChunk", { base64: toBase64(bytes) });
  }
}

function assertPageLimits(sourcePages) {
  if (sourcePages.length === 0) throw new AppError("MAP_RENDER_FAILED", "the document has no page");
  if (sourcePages.length > MAX_MAP_PAGE_COUNT) {
    throw new AppError(
      "LIMIT_EXCEEDED",
      `the page count must be at most ${MAX_MAP_PAGE_COUNT}, got ${sourcePages.length}`,
    );
  }
  const [{ width, height, isVector }] = sourcePages;
  if (!isVector && width * height > MAX_MAP_PIXEL_COUNT) {
    throw new AppError(
      "LIMIT_EXCEEDED",
      `the pixel count must be at most ${MAX_MAP_PIXEL_COUNT}, got ${width * height}`,
    );
  }
}

/** Returns the number of bytes written. */
async function writeTiles(context, { mapId, pages, channel, onProgress }) {
  const jobs = pages.flatMap((page, pageIndex) =>
    listRenderBlocks(page).map((job) => ({ ...job, page, pageIndex })),
  );
  let byteCount = 0;
  for (const [jobIndex, { page, pageIndex, level, block, tiles }] of jobs.entries()) {
    const images = await channel.callMethod("renderBlock", {
      pageIndex,
      pageWidth: page.width * level.scale,
      block,
      tiles,
    });
    if (!findMap(context.stores.maps.getState(), mapId)) {
      throw new AppError("CANCELLED", `map ${mapId} was deleted during its render`);
    }
    for (const [tileIndex, tile] of tiles.entries()) {
      const bytes = fromBase64(images[tileIndex]);
      await context.adapters.fileSystem.writeFile(getTilePath(mapId, pageIndex, tile), bytes);
      byteCount += bytes.length;
    }
    onProgress?.((jobIndex + 1) / jobs.length);
  }
  return byteCount;
}

/**
 * Renders `map` through the renderer `channel`. A failure deletes the tiles and keeps the source file, so a retry
 * needs no connection. It throws MAP_RENDER_FAILED, LIMIT_EXCEEDED, DISK_FULL, STORAGE_FAILED or CANCELLED.
 */
export async function renderMap(context, map, { channel, signal, onProgress }) {
  const { fileSystem } = context.adapters;
  const { sourcePath, tileDirectory } = getMapPaths(map.id);
  try {
    await runWithFile(context, sourcePath, (file) => sendFile(channel, file));
    const sourcePages = await channel.callMethod("openDocument", { mediaType: map.mediaType });
    assertPageLimits(sourcePages);
    const pages = sourcePages.map(getPageSize);
    const pixelCount = pages.reduce((sum, page) => sum + page.width * page.height, 0);
    assertFreeSpace(await fileSystem.getFreeBytes(), Math.ceil(pixelCount * ESTIMATED_BYTES_PER_PIXEL));

    await fileSystem.createDirectory(tileDirectory);
    const tileByteCount = await writeTiles(context, { mapId: map.id, pages, channel, onProgress });
    throwIfCancelled(signal);
    const renderedMap = { ...map, pages, byteCount: map.byteCount + tileByteCount };
    await context.stores.maps.update(({ maps }) => ({
      maps: maps.map((other) => (other.id === map.id ? renderedMap : other)),
    }));
  } catch (error) {
    if (context.stores.maps.isAuthoritative()) await discardPath(context, tileDirectory);
    throw convertToStorageError(error);
  }
}
