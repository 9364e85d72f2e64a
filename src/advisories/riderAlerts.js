/** Parses TheBus's rider alert listing and its detail pages. */
import { MS_PER_DAY } from "../utils/calendarDays.js";
import { getInstant } from "../utils/timeZones.js";
import { createAdvisory, createTranslations, createUnrecognizedError } from "./advisoryRecords.js";
import { parseHtmlPage } from "./htmlPage.js";
import { hasEmptyStatement, parseSelectors, THEBUS_TIMEZONE } from "./theBusText.js";

const DETAIL_PATH = /HTMLFILE\/TheBus\/Files\/(\d{18})\/\1\.html?/i;
const FIELD_LABEL = /^(AFFECTED ROUTE\(S\)|AFFECTED AREA\(S\)|DATE\(S\)|TIME) ?:/i;
const REQUIRED_LABEL = /(AFFECTED (ROUTE|AREA)|DATE)\(S\) ?:/i;
const LINE_FIELD = /AFFECTED ROUTE\(S\) ?:([^]*?)(?:AFFECTED AREA\(S\)|DATE\(S\)|TIME ?:|$)/i;

const TICKS_PER_MS = 10_000;
/** .NET ticks count from 0001-01-01, this many days before the Unix epoch. */
const TICK_EPOCH_DAY_COUNT = 719_162;

/** Only the date is used, because the ticks do not state their time zone. */
function getUploadDayStart(ticks) {
  const day = Math.floor(Number(ticks) / TICKS_PER_MS / MS_PER_DAY) - TICK_EPOCH_DAY_COUNT;
  return getInstant(THEBUS_TIMEZONE, { day, hour: 0 });
}

/**
 * Returns `{ ticks, title, url }` for each distinct alert, and none only if the page says so. Every `url` is on the
 * origin of `listingUrl`. Throws UNRECOGNIZED_RESPONSE for any other page.
 */
export function parseAlertLinks(html, listingUrl) {
  const { rows, links } = parseHtmlPage(html);
  const linksByTicks = new Map();
  for (const { href, text } of links) {
    const [path, ticks] = DETAIL_PATH.exec(href.replaceAll("\\", "/")) ?? [];
    // Of repeated links, the first with text is the title. Another may be an image or "Read more".
    if (path && !linksByTicks.get(ticks)?.title) {
      linksByTicks.set(ticks, { ticks, title: text, url: new URL(path, listingUrl).href });
    }
  }
  if (linksByTicks.size === 0 && !hasEmptyStatement(rows, "rider alert")) {
    throw createUnrecognizedError(`${listingUrl} has no alert link among ${links.length} links`);
  }
  return [...linksByTicks.values()];
}

/** Returns the advisory of an alert link. Without `detailFields` it has no body. */
export function createRiderAlert({ ticks, title, url }, detailFields) {
  return createAdvisory({
    key: ticks,
    title: createTranslations(title),
    url,
    publishedAt: getUploadDayStart(ticks),
    ...detailFields,
  });
}

/** Returns `{ body, selectors }` of the detail page of `link`. Throws UNRECOGNIZED_RESPONSE for any other page. */
export function parseAlertDetail(html, link) {
  const body = parseHtmlPage(html)
    .rows.filter(({ text }) => text !== link.title)
    .map(({ text, isBlockStart }) => (isBlockStart || FIELD_LABEL.test(text) ? `\n${text}` : text))
    .join("\n")
    .trim();
  if (!REQUIRED_LABEL.test(body)) throw createUnrecognizedError(`${link.url} has no alert field label`);
  const lineList = LINE_FIELD.exec(body)?.[1].replaceAll("\n", ",") ?? "";
  return { body: createTranslations(body), selectors: parseSelectors(lineList, body) };
}
