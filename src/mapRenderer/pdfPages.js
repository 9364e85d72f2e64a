/** Opens a PDF file with pdf.js. Its scripting sandbox is not bundled, so a document's scripts never run. */
import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";
// With the worker module loaded, pdf.js runs it on this thread and requests no worker script.
import "pdfjs-dist/legacy/build/pdf.worker.mjs";
import dingbatsFont from "pdfjs-dist/standard_fonts/FoxitDingbats.pfb";
import symbolFont from "pdfjs-dist/standard_fonts/FoxitSymbol.pfb";
import jbig2Decoder from "pdfjs-dist/wasm/jbig2.wasm";
import jpeg2000Decoder from "pdfjs-dist/wasm/openjpeg.wasm";

/** The files that pdf.js would otherwise fetch. System fonts replace the other standard fonts. */
const BUNDLED_FILES = {
  "FoxitDingbats.pfb": dingbatsFont,
  "FoxitSymbol.pfb": symbolFont,
  "jbig2.wasm": jbig2Decoder,
  "openjpeg.wasm": jpeg2000Decoder,
};

class BundledDataFactory {
  async fetch({ filename }) {
    if (!BUNDLED_FILES[filename]) throw new Error(`${filename} is not bundled`);
    return BUNDLED_FILES[filename].slice();
  }
}

export async function openPdfPages(file) {
  const pdf = await getDocument({
    data: await file.arrayBuffer(),
    BinaryDataFactory: BundledDataFactory,
    isEvalSupported: false,
    useSystemFonts: true,
    useWorkerFetch: false,
  }).promise;
  let lastDrawnPage = null;

  async function openPage(pageIndex) {
    const page = await pdf.getPage(pageIndex + 1);
    const { width, height } = page.getViewport({ scale: 1 });

    function drawPage(canvas, transform) {
      if (lastDrawnPage !== page) lastDrawnPage?.cleanup();
      lastDrawnPage = page;
      // The display intent waits for animation frames, which a hidden web view does not produce.
      return page.render({ canvas, viewport: page.getViewport(transform), intent: "print" }).promise;
    }

    return { width, height, isVector: true, drawPage };
  }

  return Promise.all(Array.from({ length: pdf.numPages }, (_value, pageIndex) => openPage(pageIndex)));
}
