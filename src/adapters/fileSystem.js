/** The file system adapter over expo-file-system. Every path is relative to the app's data directory. */
import { File, FileMode, Paths } from "expo-file-system";
import { getDataDirectory, getDataFile } from "./dataDirectory.js";

function openReadOnlyFile(path) {
  const handle = getDataFile(path).open(FileMode.ReadOnly);
  return {
    byteCount: handle.size,
    readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
}

export function createDeviceFileSystem() {
  return {
    async createDirectory(path) {
      getDataDirectory(path).create({ intermediates: true, idempotent: true });
    },
    async listNames(path) {
      const directory = getDataDirectory(path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async getFileSize(path) {
      const file = getDataFile(path);
      return file.exists ? file.size : null;
    },
    async deletePath(path) {
      // `exists` is true only for the class that matches what is on disk, and `delete` throws for a missing path.
      const existingEntry = [getDataDirectory(path), getDataFile(path)].find((entry) => entry.exists);
      existingEntry?.delete();
    },
    readFile: async (path) => getDataFile(path).bytes(),
    writeFile: async (path, bytes) => getDataFile(path).write(bytes),
    copyFromUri: async (uri, path) => new File(uri).copy(getDataFile(path), { overwrite: true }),
    // iOS reports null when it cannot read the free space, which must not pass for a full disk.
    getFreeBytes: async () => Paths.availableDiskSpace ?? Infinity,
    getUri: (path) => getDataFile(path).uri,
    openFile: async (path) => openReadOnlyFile(path),
  };
}
