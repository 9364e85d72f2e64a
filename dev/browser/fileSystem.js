/** A fileSystem adapter over a Map. A directory exists while a file's path starts with it. */

const FREE_BYTE_COUNT = 2 ** 31;
const MIME_TYPES = { html: "text/html", js: "text/javascript", pdf: "application/pdf", svg: "image/svg+xml" };

export function createMemoryFileSystem() {
  const files = new Map();

  function getFile(path) {
    if (!files.has(path)) throw new Error(`No file at path "${path}"`);
    return files.get(path);
  }

  /** Returns the paths of the files under `directoryPath`, relative to it. */
  function listDescendants(directoryPath) {
    const prefix = `${directoryPath}/`;
    return [...files.keys()]
      .filter((path) => path.startsWith(prefix))
      .map((path) => path.slice(prefix.length));
  }

  function deleteFile(path) {
    const uri = files.get(path)?.uri;
    if (uri) URL.revokeObjectURL(uri);
    files.delete(path);
  }

  async function writeFile(path, bytes) {
    deleteFile(path);
    files.set(path, { bytes });
  }

  return {
    writeFile,
    createDirectory: async () => {},
    listNames: async (path) => [...new Set(listDescendants(path).map((subpath) => subpath.split("/")[0]))],
    getFileSize: async (path) => files.get(path)?.bytes.length ?? null,
    readFile: async (path) => getFile(path).bytes.slice(),
    getFreeBytes: async () => FREE_BYTE_COUNT,
    async deletePath(path) {
      deleteFile(path);
      for (const subpath of listDescendants(path)) deleteFile(`${path}/${subpath}`);
    },
    async copyFromUri(uri, path) {
      const response = await fetch(uri);
      await writeFile(path, new Uint8Array(await response.arrayBuffer()));
    },
    getUri(path) {
      const file = files.get(path);
      // As on a phone, a path without a file has a URI too.
      if (!file) return `file:///${path}`;
      file.uri ??= URL.createObjectURL(new Blob([file.bytes], { type: MIME_TYPES[path.split(".").pop()] }));
      return file.uri;
    },
    async openFile(path) {
      const { bytes } = getFile(path);
      return {
        byteCount: bytes.length,
        readBytes: (offset, length) => bytes.slice(offset, offset + length),
        close() {},
      };
    },
  };
}
