/** TheBus's service disruption page. */
import { parseDisruptions } from "../../src/advisories/disruptions.js";
import { decodeHtml } from "../../src/advisories/htmlPage.js";
import {
  buildDisruptionPage,
  buildNotice,
  REQUEST,
  SIGN_IN_PAGE,
  UNRECOGNIZED_ERROR,
} from "../support/advisoryFixtures.js";
import { formatLocalTime } from "../support/localTimes.js";

function parseNotices(...notices) {
  return parseDisruptions(buildDisruptionPage(...notices), REQUEST);
}

test.each([
  ["January 5, 2027 02:40pm - Road Work", "01-05 14:40", true],
  ["January 5, 2027 12:05am - Road Work", "01-05 00:05", true],
  ["January 5, 2027&nbsp;12:05 PM &ndash; Road Work", "01-05 12:05", true],
  ["January 5, 2027 - Road Work", "01-05 00:00", false],
])("reads the Honolulu time of the heading %s", (heading, expectedTime, expectedHasTime) => {
  const [{ publishedAt, hasPublishedTime }] = parseNotices(`<p><b>${heading}</b><br>Delays.</p>`);

  expect([formatLocalTime(publishedAt), hasPublishedTime]).toEqual([expectedTime, expectedHasTime]);
});

test("keeps the dashes of a title", () => {
  expect(parseNotices(buildNotice("Downtown - H-1 Closure"))[0].title[0].text).toBe("Downtown - H-1 Closure");
});

test("selects each named line and stop", () => {
  const notice = buildNotice("Closure", "Route(s) 1L, W LINE.", "Closed (stop #437). Use stops #131 and #5.");

  expect(parseNotices(notice)[0].selectors).toEqual([
    { lineName: "1L" },
    { lineName: "W LINE" },
    { stopCode: "437" },
    { stopCode: "131" },
    { stopCode: "5" },
  ]);
});

test("keeps the full text as plain text, including a following paragraph", () => {
  const notice = buildNotice("Detour", "<b>Eastbound:</b>", "King &amp; <i>Bishop</i> &lt;b&gt;");

  const [{ body }] = parseNotices(notice, "<script>run()</script><p>Until Friday.</p>");

  expect(body[0].text).toBe("Eastbound:\nKing & Bishop <b>\nUntil Friday.");
});

test("gives notices with one heading different ids", () => {
  const [first, second] = parseNotices(
    buildNotice("Detour", "Route(s) 1."),
    buildNotice("Detour", "Route(s) 2."),
  );

  expect(first.id).not.toBe(second.id);
});

test("keeps an undated notice beside dated ones", () => {
  const [advisory] = parseNotices("<p><b>Tsunami Warning</b><br>No service.</p>", buildNotice("Detour"));

  expect(advisory).toMatchObject({ title: [{ text: "Tsunami Warning" }], publishedAt: null });
});

test("returns no advisories when the page says that there are none", () => {
  expect(parseNotices("<p>There are no service disruptions at this time.</p>")).toEqual([]);
});

test.each([
  ["an empty body", ""],
  ["a sign-in page", SIGN_IN_PAGE],
  ["a redesigned page with the title words", "<h1>Service Disruption</h1><div id='app'></div>"],
  ["an empty card", buildDisruptionPage()],
  ["notices in new markup", buildDisruptionPage("<h3>January 6, 2027 - Detour</h3>")],
  ["a new heading format", buildDisruptionPage("<p><b>1/6/27: Detour</b><br>Route(s) 2.</p>")],
  ["a notice outside the card", buildDisruptionPage(buildNotice("Inside")) + buildNotice("Outside")],
  ["a hidden empty statement", buildDisruptionPage("<p hidden>No service disruptions.</p>")],
  ["a statement about one line", buildDisruptionPage("<p>No service disruptions on Route 2.</p>")],
  [
    "an empty statement beside a notice",
    buildDisruptionPage("<p>No service disruptions.</p><p><b>Flood</b><br>Delays.</p>"),
  ],
  ["too many rows", buildDisruptionPage(buildNotice("Detour"), "<p>Text".repeat(3000))],
  ["too many links", buildDisruptionPage(buildNotice("Detour"), "<a href=x></a>".repeat(3000))],
  ["excessive nesting", buildDisruptionPage(buildNotice("Detour"), "<b>".repeat(300_000))],
])("refuses %s", (_description, html) => {
  expect(() => parseDisruptions(html, REQUEST)).toThrow(UNRECOGNIZED_ERROR);
});

describe("decodeHtml", () => {
  function decodeBytes(contentType, binaryText) {
    return decodeHtml({ headers: { "content-type": contentType }, bytes: Buffer.from(binaryText, "latin1") });
  }

  test.each([
    ["text/html; charset=Windows-1252", "day\x92s", "day’s"],
    ['text/html; charset="utf-8"', "O\xca\xbbahu", "Oʻahu"],
    ["text/html", "<meta charset=utf-8>O\xca\xbbahu", "<meta charset=utf-8>Oʻahu"],
    ["text/html", "day\x92s", "day’s"],
  ])("decodes %s, %j by its declared charset", (contentType, binaryText, expectedText) => {
    expect(decodeBytes(contentType, binaryText)).toBe(expectedText);
  });

  test("refuses an unknown charset", () => {
    expect(() => decodeBytes("text/html; charset=unknown", "text")).toThrow(UNRECOGNIZED_ERROR);
  });
});
