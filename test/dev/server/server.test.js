/** The stand-in server, over loopback HTTP. */
import { utimesSync, writeFileSync } from "node:fs";
import path from "node:path";
import { windows1252toString } from "@exodus/bytes/single-byte.js";
import axios from "axios";
import { DomUtils, parseDocument } from "htmlparser2";
import { PbfReader } from "pbf";
import { createDevCatalog } from "../../../dev/catalog.js";
import { startStandInServer } from "../../../dev/server/index.js";
import { PATHS } from "../../../dev/server/paths.js";
import { registerCleanup } from "../../support/cleanups.js";
import { createTemporaryDirectory } from "../../support/temporaryDirectory.js";

async function startServer(options) {
  const { url, close } = await startStandInServer({
    getNow: () => Date.parse("2027-01-08T02:00Z"),
    ...options,
  });
  registerCleanup(close);
  return { url, http: axios.create({ baseURL: url, proxy: false, validateStatus: null }) };
}

function createFile(fileName, content) {
  const filePath = path.join(createTemporaryDirectory(), fileName);
  writeFileSync(filePath, content);
  return filePath;
}

function listElements(html, tagName) {
  return DomUtils.getElementsByTagName(tagName, parseDocument(html));
}

/** Returns the strings of a protocol buffer at the path `fieldNumbers`. */
function readStrings(bytes, fieldNumbers) {
  if (fieldNumbers.length === 0) return [Buffer.from(bytes).toString()];
  return new PbfReader(bytes).readFields((fieldNumber, strings, reader) => {
    if (fieldNumber === fieldNumbers[0])
      strings.push(...readStrings(reader.readBytes(), fieldNumbers.slice(1)));
  }, []);
}

describe("feed", () => {
  test("dates the sample feed by the day in Honolulu", async () => {
    const { http } = await startServer({ getNow: () => Date.parse("2027-03-01T09:59Z") });

    expect((await http.get(PATHS.feed)).headers["last-modified"]).toBe("Sun, 28 Feb 2027 10:00:00 GMT");
  });

  test("answers HEAD with the size and modification time of feedPath", async () => {
    const feedPath = createFile("feed.zip", "12345");
    utimesSync(feedPath, 0, new Date("2026-11-13T08:00Z"));
    const { http } = await startServer({ feedPath });

    expect((await http.head(PATHS.feed)).headers.toJSON()).toMatchObject({
      "content-length": "5",
      "last-modified": "Fri, 13 Nov 2026 08:00:00 GMT",
    });
  });

  test.each([
    ["If-None-Match", "etag"],
    ["If-Modified-Since", "last-modified"],
  ])("answers a matching %s with 304", async (requestHeader, responseHeader) => {
    const { http } = await startServer();
    const { headers } = await http.head(PATHS.feed);

    const response = await http.get(PATHS.feed, { headers: { [requestHeader]: headers[responseHeader] } });

    expect(response.status).toBe(304);
  });

  test("serves the new content after feedPath is replaced", async () => {
    const feedPath = createFile("feed.zip", "version 1");
    const { http } = await startServer({ feedPath });
    const { headers } = await http.head(PATHS.feed);

    writeFileSync(feedPath, "version 2");

    expect((await http.get(PATHS.feed, { headers: { "If-None-Match": headers.etag } })).data).toBe(
      "version 2",
    );
  });

  test("rejects a feedPath that is not a file", async () => {
    await expect(startServer({ feedPath: "absent.zip" })).rejects.toThrow(
      'feedPath must be the path of a file, got "absent.zip"',
    );
  });
});

describe("system map", () => {
  test("is a two-page PDF by default", async () => {
    const { http } = await startServer();

    const { data } = await http.get(PATHS.map);

    expect(data.slice(0, 5)).toBe("%PDF-");
    expect(data.match(/\/Type \/Page\b/g)).toHaveLength(2);
  });

  test("is the content of mapPath", async () => {
    const { http } = await startServer({ mapPath: createFile("map.pdf", "%PDF-real") });

    expect((await http.get(PATHS.map)).data).toBe("%PDF-real");
  });

  test("is linked from the routes page", async () => {
    const { http } = await startServer();

    expect((await http.get("/Route/Routes.asp")).data).toContain('href="../SystemMap/SystemMap20260701.pdf"');
  });
});

describe("advisories", () => {
  test("encodes each disruption as a Windows-1252 paragraph", async () => {
    const { http } = await startServer();

    const { data } = await http.get("/Updates/ServiceDisruption.asp", { responseType: "arraybuffer" });

    expect(windows1252toString(new Uint8Array(data))).toContain(
      "<p><b>January 5, 2027 02:40pm - Waikiki Road Work</b><br>Route(s) 2, 8, 13.<br>" +
        "One lane of Kuhio Avenue is closed near Seaside (stop #151). Buses may run 10–15 minutes late",
    );
  });

  test("links each rider alert to its detail page", async () => {
    const { http } = await startServer();
    const hrefs = listElements((await http.get("/RiderAlerts_Listing.asp")).data, "a")
      .map(({ attribs }) => attribs.href)
      .filter((href) => /HTMLFILE\/TheBus\/Files\/(\d{18})\/\1\.htm$/.test(href));

    const responses = await Promise.all(hrefs.map((href) => http.get(href)));

    expect(responses.map(({ data }) => DomUtils.textContent(listElements(data, "p")[1]))).toEqual([
      "AFFECTED ROUTE(S): 2, 8, & 13",
      "AFFECTED ROUTE(S): 2, 8, & 13",
      "AFFECTED ROUTE(S): 1, 2, 40, & A LINE",
    ]);
  });

  test("encodes the disruptions as GTFS-realtime alerts", async () => {
    const { http } = await startServer();
    const headerTextPath = [2, 5, 10, 1, 1];
    const routeIdPath = [2, 5, 5, 2];

    const { data } = await http.get("/gtfs-rt/alerts", { responseType: "arraybuffer" });

    expect(readStrings(data, headerTextPath)[1]).toBe("Waikiki Road Work");
    expect(readStrings(data, routeIdPath)).toEqual(["40", "52", "2", "8", "13", "A"]);
  });
});

test("keeps a stop code as text on the stop page", async () => {
  const { http } = await startServer();

  const { data } = await http.get("/stops/%3Cb%3E983");

  expect(DomUtils.textContent(listElements(data, "h1"))).toBe("Stop <b>983");
});

describe("dev catalog", () => {
  test("has only URLs that the server answers", async () => {
    const { url, http } = await startServer();
    const catalog = createDevCatalog({ serverUrl: url, isSampleFeed: true });
    const catalogUrls = [...new Set(JSON.stringify(catalog).match(/https?:[^"]+/g))];

    expect(catalogUrls.filter((catalogUrl) => !catalogUrl.startsWith(url))).toEqual([]);
    const responses = await Promise.all(catalogUrls.map((catalogUrl) => http.head(catalogUrl)));
    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
  });

  test.each([
    [true, "TheBus and Skyline (sample data)"],
    [false, "TheBus and Skyline"],
  ])("with isSampleFeed %s names the first system %s", (isSampleFeed, expectedName) => {
    expect(createDevCatalog({ serverUrl: "http://127.0.0.1:8790", isSampleFeed })[0].name).toBe(expectedName);
  });
});
