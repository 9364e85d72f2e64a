/** Parses TheBus's service disruption page. */
import { parseDay } from "../utils/calendarDays.js";
import { getInstant } from "../utils/timeZones.js";
import { createAdvisory, createTranslations, createUnrecognizedError } from "./advisoryRecords.js";
import { parseHtmlPage } from "./htmlPage.js";
import { hasEmptyStatement, LINE_ROW, parseSelectors, THEBUS_TIMEZONE } from "./theBusText.js";

const MONTH_PREFIXES = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const HEADING = /^([a-z]{3})[a-z]*\.? (\d\d?), ?(\d{4}),?(?: (\d\d?):(\d\d) ?([ap])\.?m\.?)? ?[-–—] ?(.+)$/i;
const PAGE_TITLE = /service\s+disruption/i;

/** Returns `{ title, publishedAt, hasPublishedTime }`, or null unless `heading` starts with a valid date. */
function parseHeading(heading) {
  const match = HEADING.exec(heading);
  if (!match) return null;
  const [, monthPrefix, dayOfMonth, year, hourText = "0", minuteText = "0", period, title] = match;
  const month = String(MONTH_PREFIXES.indexOf(monthPrefix.toLowerCase()) + 1);
  const day = parseDay(year + month.padStart(2, "0") + dayOfMonth.padStart(2, "0"));
  if (day === null) return null;
  const hour = (Number(hourText) % 12) + (period?.toLowerCase() === "p" ? 12 : 0);
  const publishedAt = getInstant(THEBUS_TIMEZONE, { day, hour, minute: Number(minuteText) });
  return { title, publishedAt, hasPublishedTime: period !== undefined };
}

/** Returns `{ heading, textRows }` for each notice of a card. A notice extends to the next heading. */
function splitNotices(cardRows) {
  const notices = [];
  for (const { text, boldPrefix, isBlockStart } of cardRows) {
    if (HEADING.test(boldPrefix) || (isBlockStart && boldPrefix === text && !LINE_ROW.test(text))) {
      notices.push({ heading: boldPrefix, textRows: [text.slice(boldPrefix.length).trim()] });
    } else {
      notices.at(-1)?.textRows.push(text);
    }
  }
  return notices;
}

function createDisruption({ heading, textRows }, { url, fetchedAt }) {
  const { title, ...dateFields } = parseHeading(heading) ?? { title: heading };
  const body = textRows.filter(Boolean).join("\n");
  const lineList = textRows.map((text) => LINE_ROW.exec(text)?.[1] ?? "").join(",");
  return createAdvisory({
    // Headings repeat for different lines.
    key: `${heading}\n${body}`,
    title: createTranslations(title),
    body: createTranslations(body),
    selectors: parseSelectors(lineList, `${title}\n${body}`),
    url,
    fetchedAt,
    ...dateFields,
  });
}

/** Returns the advisories of the page, and none only if it says so. Throws UNRECOGNIZED_RESPONSE for any other page. */
export function parseDisruptions(html, { url, fetchedAt }) {
  const { rows, cards } = parseHtmlPage(html);
  const notices = cards.flatMap(splitNotices);
  const datedNoticeCount = notices.filter(({ heading }) => HEADING.test(heading)).length;
  // A dated heading outside the known markup is a notice that the result would omit.
  const datedRowCount = rows.filter(({ text }) => HEADING.test(text)).length;

  if (PAGE_TITLE.test(html) && datedNoticeCount === datedRowCount) {
    if (datedNoticeCount > 0) return notices.map((notice) => createDisruption(notice, { url, fetchedAt }));
    const hasNoticeText =
      rows.some(({ text }) => LINE_ROW.test(text)) ||
      notices.some(({ heading, textRows }) => !PAGE_TITLE.test(heading) && textRows.some(Boolean));
    if (!hasNoticeText && hasEmptyStatement(cards.flat(), "service disruption")) return [];
  }
  throw createUnrecognizedError(
    `${url} is not a disruption page: datedNoticeCount is ${datedNoticeCount}, datedRowCount is ${datedRowCount}`,
  );
}
