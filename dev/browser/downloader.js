/** A downloader adapter over fetch, which writes to `fileSystem`. */

export function createFetchDownloader(fileSystem) {
  return {
    async downloadFile({ url, path, signal, onProgress }) {
      const response = await fetch(url, { signal });
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);

      const totalBytes = Number(response.headers.get("Content-Length") ?? -1);
      let receivedBytes = 0;
      const progressStream = new TransformStream({
        transform(chunk, controller) {
          receivedBytes += chunk.length;
          onProgress?.({ receivedBytes, totalBytes });
          controller.enqueue(chunk);
        },
      });
      const buffer = await new Response(response.body.pipeThrough(progressStream)).arrayBuffer();
      await fileSystem.writeFile(path, new Uint8Array(buffer));
    },
  };
}
