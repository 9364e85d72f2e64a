// The download adapter over expo-file-system's DownloadTask. `File.downloadFileAsync` does not fit: on Android it
// fails after 10 s without data, before the app's stall timeout, and on iOS it stops while the app is suspended.
import { File } from "expo-file-system";
import { getDataFile } from "./dataDirectory.js";

export function createDeviceDownloader() {
  return {
    async downloadFile({ url, path, signal, onProgress }) {
      const task = File.createDownloadTask(url, getDataFile(path), {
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
