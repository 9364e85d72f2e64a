/** TheBus's rider alert listing and detail pages. */
import { createRiderAlert, parseAlertDetail, parseAlertLinks } from "../../src/advisories/riderAlerts.js";
import {
  buildAlertListing,
  getDetailPath,
  REQUEST,
  SIGN_IN_PAGE,
  UNRECOGNIZED_ERROR,
} from "../support/advisoryFixtures.js";
import { formatLocalTime } from "../support/localTimes.js";

const LINK = { title: "Parade", url: REQUEST.url };

test("lists a repeated alert once, under its first text, on the listing's origin", () => {
  const path = getDetailPath(0);
  const html = `<a href="${path}"><img></a>
    <a href="http://other.example${path}"><b>Waikiki</b> Parade</a> <a href="${path.slice(1)}">Read more</a>`;

  expect(parseAlertLinks(html, REQUEST.url)).toMatchObject([
    { title: "Waikiki Parade", url: `https://transit.example${path}` },
  ]);
});

test("dates an alert by the .NET ticks of its id", () => {
  const [link] = parseAlertLinks(buildAlertListing(["Parade"]), REQUEST.url);

  expect(formatLocalTime(createRiderAlert(link).publishedAt)).toBe("01-03 00:00");
});

test("returns no links when the listing says that there are no alerts", () => {
  expect(parseAlertLinks("<h1>Rider Alerts</h1><p>No current rider alerts.</p>", REQUEST.url)).toEqual([]);
});

test.each([
  ["an empty body", ""],
  ["a sign-in page", SIGN_IN_PAGE],
  ["a redesigned page with the title words", '<h1>Rider Alerts</h1><a href="/alerts/7">Parade</a>'],
])("refuses %s as a listing and as a detail page", (_description, html) => {
  expect(() => parseAlertLinks(html, REQUEST.url)).toThrow(UNRECOGNIZED_ERROR);
  expect(() => parseAlertDetail(html, LINK)).toThrow(UNRECOGNIZED_ERROR);
});

test("keeps a detail page's text without its navigation and title", () => {
  const html =
    "<nav>Home</nav><h1>Parade</h1><p>Buses detour.</p><b>DATE(S):</b> Monday<br><b>TIME:</b><br>8 AM";

  expect(parseAlertDetail(html, LINK).body[0].text).toBe("Buses detour.\n\nDATE(S): Monday\n\nTIME:\n8 AM");
});

test.each([
  ["a paragraph", "<p><b>AFFECTED ROUTE(S):</b> 3, C, &amp; A LINE</p><p>DATE(S): May 4, 5</p>"],
  ["a table", "<table><tr><td>AFFECTED ROUTE(S):<td>3, C and A LINE<tr><td>DATE(S):<td>May 4, 5</table>"],
])("selects only the affected routes in %s", (_description, html) => {
  expect(parseAlertDetail(html, LINK).selectors.map(({ lineName }) => lineName)).toEqual([
    "3",
    "C",
    "A LINE",
  ]);
});
