/** Reduces an HTML response to its rows of visible text and its links. */
import { isomorphicDecode, legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { Parser } from "htmlparser2";
import { assertMaxLength, createUnrecognizedError } from "./advisoryRecords.js";

/** The HTML standard's values: the charset of an English page that declares none, and where <meta> may declare it. */
const DEFAULT_CHARSET = "windows-1252";
const META_BYTE_COUNT = 1024;
const HEADER_CHARSET = /charset=["']?([\w-]+)/i;
const META_CHARSET = /<meta[^>]+charset=["']?([\w-]+)/i;

/** These bound the time for which a page blocks the JavaScript thread. It is quadratic in the nesting depth. */
const MAX_DEPTH = 512;
const MAX_ROW_COUNT = 2000;
const MAX_LINK_COUNT = 2000;

const BLOCK_TAG = /^(p|div|li|tr|td|th|dd|dt|h[1-6]|hr|section|article|main|blockquote)$/;
const IGNORED_TAG = /^(title|script|style|template|noscript|nav|header|footer)$/;
const HIDDEN_STYLE = /display:\s*none/i;

/** Returns the text of a response of `sendRequest`. */
export function decodeHtml({ headers, bytes }) {
  const declaration =
    HEADER_CHARSET.exec(headers["content-type"] ?? "") ??
    META_CHARSET.exec(isomorphicDecode(bytes.subarray(0, META_BYTE_COUNT)));
  const charset = declaration?.[1] ?? DEFAULT_CHARSET;
  try {
    return legacyHookDecode(bytes, charset);
  } catch (error) {
    throw createUnrecognizedError(`charset "${charset}" is not supported`, error);
  }
}

function collapseWhitespace(text) {
  return text.replace(/\s+/g, " ").trim();
}

/** Returns the properties that the content of an element inherits. */
function createScope(parent, tagName, attributes) {
  const classNames = attributes.class?.split(/\s+/) ?? [];
  const isHidden =
    "hidden" in attributes || classNames.includes("d-none") || HIDDEN_STYLE.test(attributes.style ?? "");
  return {
    isIgnored: parent.isIgnored || IGNORED_TAG.test(tagName),
    isHidden: parent.isHidden || isHidden,
    isBold: parent.isBold || tagName === "b" || tagName === "strong",
    cardRows: classNames.includes("card-body") ? [] : parent.cardRows,
    link: tagName === "a" && attributes.href ? { href: attributes.href, text: "" } : parent.link,
  };
}

/**
 * Returns `{ rows, cards, links }`. A row, `{ text, boldPrefix, isBlockStart, isHidden }`, ends at a <br> or a block
 * boundary. `cards` has the rows of each `.card-body` element. A link is `{ href, text }`.
 */
export function parseHtmlPage(html) {
  const page = { rows: [], cards: [], links: [] };
  const scopes = [{}];
  let row = null;
  let isBlockStart = true;

  function handleBoundary(tagName) {
    const isBlock = BLOCK_TAG.test(tagName);
    if (!isBlock && tagName !== "br") return;
    handleText(" ");
    row = null;
    isBlockStart ||= isBlock;
  }

  function handleOpenTag(tagName, attributes) {
    assertMaxLength("open elements", scopes, MAX_DEPTH);
    assertMaxLength("rows", page.rows, MAX_ROW_COUNT);
    assertMaxLength("links", page.links, MAX_LINK_COUNT);
    handleBoundary(tagName);
    const parent = scopes.at(-1);
    const scope = createScope(parent, tagName, attributes);
    if (scope.cardRows !== parent.cardRows) page.cards.push(scope.cardRows);
    if (scope.link !== parent.link) page.links.push(scope.link);
    scopes.push(scope);
  }

  function handleCloseTag(tagName) {
    handleBoundary(tagName);
    // A document that ends inside an open tag closes that tag without having opened it.
    if (scopes.length > 1) scopes.pop();
  }

  function handleText(text) {
    const { isIgnored, isHidden, isBold, cardRows, link } = scopes.at(-1);
    if (link) link.text += text;
    if (isIgnored || (!row && text.trim() === "")) return;
    if (!row) {
      row = { text: "", boldPrefix: "", isBlockStart, isHidden };
      page.rows.push(row);
      cardRows?.push(row);
      isBlockStart = false;
    }
    if (isBold && row.boldPrefix.length === row.text.length) row.boldPrefix += text;
    row.text += text;
  }

  new Parser({ onopentag: handleOpenTag, onclosetag: handleCloseTag, ontext: handleText }).end(html);
  for (const item of [...page.rows, ...page.links]) item.text = collapseWhitespace(item.text);
  for (const item of page.rows) item.boldPrefix = collapseWhitespace(item.boldPrefix);
  return page;
}
