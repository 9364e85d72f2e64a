/** The file system adapter under Node. Every path is relative to `rootDirectory`. */
import { closeSync, fstatSync, openSync, readSync } from "node:fs";
import { copyFile, mkdir, readdir, readFile, rm, stat, statfs, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

/** Resolves to the value of `promise`, or to null if it rejects because the path does not exist. */
async function ignoreMissingPath(promise) {
  try {
    return await promise;
  } catch (error) {
    if (error.code === "ENOENT") {
      return null;
    }
    throw error;
  }
}

function openReadOnlyFile(absolutePath) {
  const descriptor = openSync(absolutePath, "r");
  return {
    byteCount: fstatSync(descriptor).size,
    readBytes(offset, length) {
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
    },
    close: () => closeSync(descriptor),
  };
}

export function createNodeFileSystem(rootDirectory) {
  const resolvePath = (path) => join(rootDirectory, path);

  return {
    async createDirectory(path) {
      await mkdir(resolvePath(path), { recursive: true });
    },
    async listNames(path) {
      return (await ignoreMissingPath(readdir(resolvePath(path)))) ?? [];
    },
    async getFileSize(path) {
      const stats = await ignoreMissingPath(stat(resolvePath(path)));
      return stats?.isFile() ? stats.size : null;
    },
    deletePath: (path) => rm(resolvePath(path), { recursive: true, force: true }),
    readFile: async (path) => new Uint8Array(await readFile(resolvePath(path))),
    writeFile: (path, bytes) => writeFile(resolvePath(path), bytes),
    copyFromUri: async (uri, path) => copyFile(fileURLToPath(uri), resolvePath(path)),
    async getFreeBytes() {
      const { bavail, bsize } = await statfs(rootDirectory);
      return bavail * bsize;
    },
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    openFile: async (path) => openReadOnlyFile(resolvePath(path)),
  };
}
