/** Makes a system map viewable: downloads it unless its source file exists, then renders it. */
import { findAssetMap } from "../store/maps.store.js";
import { memoizeByObject } from "../utils/collections.js";
import { createTaskQueue } from "../utils/taskQueue.js";
import { downloadMap } from "./mapDownload.service.js";
import { renderMap } from "./mapRender.service.js";
import { createRendererChannel } from "./rendererChannel.js";
import { deleteMap } from "./systemMaps.service.js";

/** The part of the progress bar that the download takes. */
const DOWNLOAD_PERCENT = 40;

/** One install runs at a time. That bounds memory, and a restart waits for the clean-up of a cancelled install. */
const getInstallQueue = memoizeByObject(createTaskQueue);

async function runInstall(context, { systemId, asset, signal, onProgress, onChannelChange }) {
  context.stores.maps.assertLoaded();
  const existingMap = findAssetMap(context.stores.maps.getState(), systemId, asset.id);
  if (existingMap?.pages) return;
  const map =
    existingMap ??
    (await downloadMap(context, {
      systemId,
      asset,
      signal,
      onProgress: (fraction) => onProgress?.(Math.floor(fraction * DOWNLOAD_PERCENT)),
    }));

  const startPercent = existingMap ? 0 : DOWNLOAD_PERCENT;
  const channel = createRendererChannel(context, signal);
  onChannelChange(channel);
  try {
    await renderMap(context, map, {
      channel,
      signal,
      onProgress: (fraction) => onProgress?.(Math.floor(startPercent + fraction * (100 - startPercent))),
    });
  } catch (error) {
    // A cancelled download leaves no file, and no retry can render a file that exceeds a limit.
    if ((error.code === "CANCELLED" && !existingMap) || error.code === "LIMIT_EXCEEDED")
      await deleteMap(context, map.id);
    throw error;
  } finally {
    onChannelChange(null);
  }
}

/**
 * Takes `{ systemId, asset, signal, onProgress, onChannelChange }`. `onChannelChange` receives the channel to which
 * the caller must connect a new renderer view, and then null. `onProgress` receives whole percentages.
 */
export function installMap(context, options) {
  return getInstallQueue(context).runTask(() => runInstall(context, options));
}
