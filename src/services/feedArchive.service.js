/** Brings a GTFS zip from a URL or a picked file into the data directory for as long as it is read. */
import { v4 as createUuid } from "uuid";
import { DOWNLOAD_DIRECTORY } from "../config/directories.js";
import { IMPORT_LIMITS } from "../config/importLimits.js";
import { findFeedEntries, getContentHash } from "../gtfs/feedEntries.js";
import { readZipEntries } from "../gtfs/zipDirectory.js";
import { AppError } from "../utils/AppError.js";
import { downloadFile } from "./download.service.js";
import { readFeedFile } from "./feedFile.service.js";
import { confirmValidators } from "./feedValidators.service.js";
import { assertFreeSpace, discardPath, runWithFile } from "./files.service.js";

const DOWNLOAD_END_PERCENT = 30;
const IMPORT_END_PERCENT = 98;
const MAX_ZIP_BYTES = IMPORT_LIMITS.maxZipBytes;

async function copyPickedFile({ adapters: { fileSystem } }, { uri, byteCount }, path) {
  if (byteCount > MAX_ZIP_BYTES) {
    throw new AppError("LIMIT_EXCEEDED", `${uri} has ${byteCount} bytes; maxZipBytes is ${MAX_ZIP_BYTES}`);
  }
  assertFreeSpace(await fileSystem.getFreeBytes(), byteCount);
  await fileSystem.copyFromUri(uri, path);
}

/** Reads only the zip's central directory. */
function readContentHash(context, path) {
  return runWithFile(context, path, (file) => getContentHash(findFeedEntries(readZipEntries(file))));
}

/**
 * Returns the result of `readArchive({ validators, readContentHash, readFeed })` and deletes the zip. `source` is
 * `{ pickedFile }` or `{ url, validators }`. Its `validators` must have been fetched before this call: if the feed
 * changes in between, they are then too old and cost one more download, whereas too new ones would hide an update.
 */
export async function runWithFeedArchive(context, source, { signal, reportPercent }, readArchive) {
  const { fileSystem } = context.adapters;
  const path = `${DOWNLOAD_DIRECTORY}/${createUuid()}.zip`;
  const reportDownload = (fraction) => reportPercent(fraction * DOWNLOAD_END_PERCENT);
  const reportImport = (fraction) =>
    reportPercent(DOWNLOAD_END_PERCENT + fraction * (IMPORT_END_PERCENT - DOWNLOAD_END_PERCENT));
  try {
    await fileSystem.createDirectory(DOWNLOAD_DIRECTORY);
    if (source.pickedFile) await copyPickedFile(context, source.pickedFile, path);
    else
      await downloadFile(context, {
        url: source.url,
        path,
        maxBytes: MAX_ZIP_BYTES,
        signal,
        onProgress: reportDownload,
      });
    return await readArchive({
      validators: confirmValidators(source.validators, await fileSystem.getFileSize(path)),
      readContentHash: () => readContentHash(context, path),
      readFeed: () => readFeedFile(context, path, { signal, onProgress: reportImport }),
    });
  } finally {
    await discardPath(context, path);
  }
}
