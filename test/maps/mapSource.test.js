/** The type check of a map file and the lookup of its current link. */
import { detectMediaType, findMapLink } from "../../src/maps/mapSource.js";

test.each([
  ["%PDF-1.7", "application/pdf"],
  ["\xef\xbb\xbf\r\n%PDF-1.4", "application/pdf"],
  ["\x89PNG\r\n\x1a\n", "image/png"],
  ["\xff\xd8\xff\xe0", "image/jpeg"],
  ["<!doctype html><title>Not found</title>", null],
  ["<p>Expected %PDF-1.7</p>", null],
  ["", null],
])("a file that starts with %j has the type %s", (text, expectedType) => {
  expect(detectMediaType(Buffer.from(text, "latin1"))).toBe(expectedType);
});

test.each([
  {
    rule: "resolves a relative link",
    hrefs: ["../SystemMap/SystemMap20270101.pdf"],
    expectedPath: "/SystemMap/SystemMap20270101.pdf",
  },
  {
    rule: "takes the newest edition",
    hrefs: ["/SystemMap20260101.pdf", "/SystemMap20270101.pdf"],
    expectedPath: "/SystemMap20270101.pdf",
  },
  {
    rule: "ignores case and separators",
    hrefs: ["/system_map 2027.PNG"],
    expectedPath: "/system_map%202027.PNG",
  },
  {
    rule: "prefers the same name",
    hrefs: ["/SystemMapLegend2028.pdf", "/SystemMap2027.pdf"],
    expectedPath: "/SystemMap2027.pdf",
  },
  { rule: "skips other documents", hrefs: ["/SystemMap/Route2.pdf", "/SystemMap.asp"], expectedPath: null },
  {
    rule: "skips other schemes and invalid URLs",
    hrefs: ["file:///SystemMap.pdf", "http://["],
    expectedPath: null,
  },
])("the link lookup $rule", ({ hrefs, expectedPath }) => {
  const html = hrefs.map((href) => `<A HREF="${href}">Map</A>`).join("");
  const origin = "https://transit.example";

  const url = findMapLink(html, {
    pageUrl: `${origin}/Route/Routes.asp`,
    mapUrl: `${origin}/SystemMap/SystemMap20260701.pdf`,
  });

  expect(url).toBe(expectedPath && origin + expectedPath);
});
