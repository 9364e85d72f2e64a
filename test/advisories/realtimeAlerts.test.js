/** GTFS-realtime alerts: decoding, periods and translations. */
import { encodeFields } from "../../dev/server/realtimeAlerts.js";
import { findNextStart, listCurrentAdvisories } from "../../src/advisories/advisoryPeriods.js";
import { parseRealtimeAlerts } from "../../src/advisories/realtimeAlerts.js";
import { selectTranslation } from "../../src/i18n/advisoryFormats.js";
import { encodeAlerts, REQUEST, SIGN_IN_PAGE, UNRECOGNIZED_ERROR } from "../support/advisoryFixtures.js";

const VERSION_FIELD = [1, "2.0"];
const HEADER_FIELD = [1, [VERSION_FIELD]];

function parseAlerts(...alerts) {
  return parseRealtimeAlerts(encodeAlerts(alerts), REQUEST);
}

test("returns no advisories for a feed that has only a header", () => {
  expect(parseAlerts()).toEqual([]);
});

test.each([
  ["an empty body", Buffer.alloc(0)],
  ["a sign-in page", Buffer.from(SIGN_IN_PAGE)],
  ["a sign-in page after a newline, which is the header's tag", Buffer.from(`\n${SIGN_IN_PAGE}`)],
  ["a differential feed", encodeFields([[1, [VERSION_FIELD, [2, 1]]]])],
  ["a feed of trip updates", encodeFields([HEADER_FIELD, [2, [[3, []]]]])],
  ["too many entities", encodeAlerts(Array(2001).fill({}))],
  ["a header followed by zeros", Buffer.concat([encodeAlerts([]), Buffer.alloc(1)])],
])("refuses %s", (_description, bytes) => {
  expect(() => parseRealtimeAlerts(bytes, REQUEST)).toThrow(UNRECOGNIZED_ERROR);
});

test("refuses a feed that is truncated at any byte of an alert", () => {
  const bytes = encodeAlerts([{ body: "Use King Street.", selectors: [{ lineId: "2" }] }]);

  for (let byteCount = encodeAlerts([]).length + 1; byteCount < bytes.length; byteCount++) {
    expect(() => parseRealtimeAlerts(bytes.subarray(0, byteCount), REQUEST)).toThrow(UNRECOGNIZED_ERROR);
  }
});

test("keeps only a web URL", () => {
  const advisories = parseAlerts({ url: "https://transit.example/1" }, { url: "javascript:run()" });

  expect(advisories.map(({ url }) => url)).toEqual(["https://transit.example/1", ""]);
});

test.each([
  [["ja", "en"], "迂回"],
  [["fr", "es"], "Desvío"],
  [["fr"], "Detour"],
])("selects the translation for the languages %j", (languageCodes, expectedTitle) => {
  const [{ title }] = parseAlerts({ titles: { "es-419": "Desvío", "en-US": "Detour", ja: "迂回" } });

  expect(selectTranslation(title, languageCodes)).toBe(expectedTitle);
});

test("lists alerts in effect newest first, then future ones, and no expired one", () => {
  const advisories = parseAlerts(
    { title: "Future", periods: [[9000]] },
    { title: "Expired", periods: [[1000, 5000]] },
    { title: "Older", periods: [[1000, 0]] },
    { title: "Newer", periods: [[2000, 6000]] },
  );

  const titles = listCurrentAdvisories(advisories, 5000).map(({ title }) => title[0].text);

  expect(titles).toEqual(["Newer", "Older", "Future"]);
});

test.each([
  [0, 1000],
  [1000, null],
  [2000, 5000],
])("at %i the next start of a recurring alert is %s", (nowAt, expectedStartAt) => {
  const [advisory] = parseAlerts({ periods: [[5000], [1000, 2000]] });

  expect(findNextStart(advisory, nowAt)).toBe(expectedStartAt);
});
