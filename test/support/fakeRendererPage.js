/** A fake of the map renderer page, which needs a browser. The screenshot scenario runs the real one. */

const DEFAULT_METHODS = {
  appendChunk() {},
  openDocument: () => [
    { width: 800, height: 400, isVector: true },
    { width: 400, height: 800, isVector: true },
  ],
  // Each tile is three bytes.
  renderBlock: ({ tiles }) => tiles.map(() => "/9j/"),
};

/** By default the document has one landscape and one portrait page. `methods` replace single methods. */
export function createFakeRendererPage(onMessage, methods = {}) {
  const sendResponse = (response) => void onMessage(JSON.stringify(response));
  return {
    loadPage: () => sendResponse({ id: 0 }),
    async postMessage(text) {
      const { id, method, parameters } = JSON.parse(text);
      try {
        sendResponse({ id, result: await (methods[method] ?? DEFAULT_METHODS[method])(parameters) });
      } catch (error) {
        sendResponse({ id, error: String(error) });
      }
    },
  };
}

/** Returns the `onChannelChange` of `installMap`, which connects a fake page with `methods` to each channel. */
export function createPageConnector(methods) {
  return (channel) => {
    if (!channel) return;
    const page = createFakeRendererPage(channel.handleMessage, methods);
    channel.attachView(page);
    page.loadPage();
  };
}
