/** Recognizes a system map's file, and finds its current link on the agency's page. */
import { Parser } from "htmlparser2";
import { compareText } from "../utils/textOrder.js";
import { isWebUrl, parseUrl } from "../utils/urls.js";

/** PDF readers accept a header anywhere in this many leading bytes. */
export const SIGNATURE_BYTE_COUNT = 1024;

/** Returns the media type of the file that starts with `bytes`, or null unless it is a PNG, JPEG or PDF. */
export function detectMediaType(bytes) {
  const text = String.fromCharCode(...bytes);
  if (text.startsWith("\x89PNG\r\n\x1a\n")) return "image/png";
  if (text.startsWith("\xff\xd8\xff")) return "image/jpeg";
  // Markup before the header means a web page that quotes one.
  return /^[^<]*%PDF-\d/.test(text) ? "application/pdf" : null;
}

function getFileName(url) {
  return url.pathname.split("/").at(-1).toLowerCase().replaceAll("%20", " ");
}

/** Returns the letters of a file name without its extension, which stay the same from edition to edition. */
function getNameStem(url) {
  return getFileName(url)
    .replace(/\.\w+$/, "")
    .replace(/[^a-z]/g, "");
}

function getEditionDigits(url) {
  return getFileName(url).replace(/\D/g, "");
}

/** Returns the URL of the newest edition of `mapUrl` that the page `html` at `pageUrl` links, or null. */
export function findMapLink(html, { pageUrl, mapUrl }) {
  const linkedUrls = [];
  new Parser({
    onopentag: (name, { href }) => name === "a" && href && linkedUrls.push(parseUrl(href, pageUrl)),
  }).end(html);

  const expectedStem = getNameStem(new URL(mapUrl));
  const [newestUrl] = linkedUrls
    .filter((url) => url && isWebUrl(url.href))
    .filter((url) => /\.(pdf|png|jpe?g)$/.test(getFileName(url)) && getNameStem(url).includes(expectedStem))
    .sort(
      (left, right) =>
        getNameStem(left).length - getNameStem(right).length ||
        compareText(getEditionDigits(right), getEditionDigits(left)),
    );
  return newestUrl?.href ?? null;
}
