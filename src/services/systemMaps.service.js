/**
 * The files and records of downloaded system maps. A record is written after its files and removed before them,
 * so an interruption leaves only files without a record, which start-up deletes.
 */
import { deleteUnreferencedFiles, discardPath } from "./files.service.js";
import { convertToStorageError } from "./storageErrors.js";

const MAP_DIRECTORY = "maps";

export function getMapPaths(mapId) {
  const directory = `${MAP_DIRECTORY}/${mapId}`;
  return { directory, sourcePath: `${directory}/source`, tileDirectory: `${directory}/tiles` };
}

export function getTilePath(mapId, pageIndex, tile) {
  return `${getMapPaths(mapId).tileDirectory}/${pageIndex}-${tile.key}.jpg`;
}

async function deleteMatchingMaps(context, isMatch) {
  const store = context.stores.maps;
  const matchingMaps = store.getState().maps.filter(isMatch);
  if (matchingMaps.length === 0) return;
  try {
    await store.update(({ maps }) => ({ maps: maps.filter((map) => !isMatch(map)) }));
  } catch (error) {
    throw convertToStorageError(error);
  }
  for (const map of matchingMaps) await discardPath(context, getMapPaths(map.id).directory);
}

export function deleteMap(context, mapId) {
  return deleteMatchingMaps(context, (map) => map.id === mapId);
}

export function deleteSystemMaps(context, systemId) {
  return deleteMatchingMaps(context, (map) => map.systemId === systemId);
}

/**
 * Deletes files that have no record and the tiles of an unfinished render. It also deletes records that have no
 * file, as after a restore from a backup, which excludes maps. It must run before any download starts.
 */
export async function deleteUnreferencedMaps(context) {
  if (!context.stores.maps.isAuthoritative()) return;
  const { maps } = context.stores.maps.getState();
  await deleteUnreferencedFiles(
    context,
    MAP_DIRECTORY,
    maps.map((map) => map.id),
  );
  for (const map of maps) {
    const { sourcePath, tileDirectory } = getMapPaths(map.id);
    if ((await context.adapters.fileSystem.getFileSize(sourcePath)) === null)
      await deleteMap(context, map.id);
    else if (!map.pages) await discardPath(context, tileDirectory);
  }
}
