/**
 * The download adapter over expo-file-system's DownloadTask. `File.downloadFileAsync` does not fit: on Android it
 * fails after 10 s without data, before the app's stall timeout, and on iOS it stops while the app is suspended.
 */
import { File } from "expo-file-system";
import { getDataFile } from "./dataDirectory.js";

const URL_ORIGIN = /^[^/]*\/\/[^/?#]*/;
const NON_URI_CHARACTER = /[ "<>[\\\]^`{|}]|%(?![\da-f]{2})/gi;

/** Android parses `url` with java.net.URI, which rejects some characters that a browser leaves unescaped. */
function escapeUrl(url) {
  const [origin] = url.match(URL_ORIGIN);
  return origin + url.slice(origin.length).replace(NON_URI_CHARACTER, encodeURIComponent);
}

export function createDeviceDownloader() {
  return {
    async downloadFile({ url, path, signal, onProgress }) {
      const task = File.createDownloadTask(escapeUrl(url), getDataFile(path), {
        sessionType: "background",
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress?.({ receivedBytes: bytesWritten, totalBytes }),
      });
      try {
        await task.downloadAsync();
      } finally {
        task.release();
      }
    },
  };
}
