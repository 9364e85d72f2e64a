/**
 * The script of the map renderer page, which runs in a web view. It answers the requests of
 * services/rendererChannel.js. scripts/buildMapRenderer.js bundles it into one HTML asset.
 */
import { fromBase64 } from "@exodus/bytes/base64.js";
import { openImagePages } from "./imagePages.js";
import { openPdfPages } from "./pdfPages.js";

const JPEG_QUALITY = 0.88;
const JPEG_URL_PREFIX = "data:image/jpeg;base64,";

// WebKit frees a canvas late and limits their total memory, so these two are reused.
const blockCanvas = document.createElement("canvas");
const tileCanvas = document.createElement("canvas");
const chunks = [];
let pages = [];

/** Resizes `canvas` and fills it with white, because JPEG would turn transparent pixels black. */
function resetCanvas(canvas, { width, height }) {
  canvas.width = width;
  canvas.height = height;
  const context = canvas.getContext("2d", { willReadFrequently: true });
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  return context;
}

function encodeTile(block, tile) {
  resetCanvas(tileCanvas, tile).drawImage(blockCanvas, block.x - tile.x, block.y - tile.y);
  const dataUrl = tileCanvas.toDataURL("image/jpeg", JPEG_QUALITY);
  if (!dataUrl.startsWith(JPEG_URL_PREFIX)) throw new Error(`cannot encode tile ${tile.key} as JPEG`);
  return dataUrl.slice(JPEG_URL_PREFIX.length);
}

const METHODS = {
  appendChunk({ base64 }) {
    chunks.push(fromBase64(base64));
  },

  /** Opens the appended chunks as one file and returns the size of each page. */
  async openDocument({ mediaType }) {
    const file = new Blob(chunks.splice(0), { type: mediaType });
    pages = await (mediaType === "application/pdf" ? openPdfPages(file) : openImagePages(file));
    return pages.map(({ width, height, isVector }) => ({ width, height, isVector }));
  },

  /** Draws `block` of a page that is `pageWidth` pixels wide, and returns each of `tiles` as a base64 JPEG. */
  async renderBlock({ pageIndex, pageWidth, block, tiles }) {
    const page = pages[pageIndex];
    resetCanvas(blockCanvas, block);
    await page.drawPage(blockCanvas, { scale: pageWidth / page.width, offsetX: -block.x, offsetY: -block.y });
    return tiles.map((tile) => encodeTile(block, tile));
  },
};

function sendResponse(response) {
  window.ReactNativeWebView.postMessage(JSON.stringify(response));
}

async function handleRequest(event) {
  const { id, method, parameters } = JSON.parse(event.data);
  try {
    sendResponse({ id, result: await METHODS[method](parameters) });
  } catch (error) {
    sendResponse({ id, error: String(error) });
  }
}

// iOS dispatches a message on the window and Android on the document. The capture phase receives both.
window.addEventListener("message", handleRequest, { capture: true });
window.addEventListener("load", () => sendResponse({ id: 0 }));
