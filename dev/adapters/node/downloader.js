/**
 * The download adapter under Node. Like the phone's, it returns no status or headers, and like Android's, it leaves
 * a partial file after a failure.
 */
import { open } from "node:fs/promises";
import { join } from "node:path";
import { createNodeHttp } from "./http.js";

async function writeResponseBody(response, absolutePath, onProgress) {
  const totalBytes = Number(response.headers["content-length"] ?? -1);
  const file = await open(absolutePath, "w");
  try {
    let receivedBytes = 0;
    for await (const chunk of response.data) {
      await file.appendFile(chunk);
      receivedBytes += chunk.length;
      onProgress?.({ receivedBytes, totalBytes });
    }
  } finally {
    await file.close();
  }
}

export function createNodeDownloader(rootDirectory) {
  const http = createNodeHttp();

  return {
    async downloadFile({ url, path, signal, onProgress }) {
      const response = await http.get(url, { responseType: "stream", signal, validateStatus: null });
      try {
        if (response.status < 200 || response.status > 299) {
          throw new Error(`Unable to download a file: response has status ${response.status}`);
        }
        await writeResponseBody(response, join(rootDirectory, path), onProgress);
      } finally {
        response.data.destroy();
      }
    },
  };
}
