/** The CSV dialects that the importer accepts and rejects. */
import Papa from "papaparse";
import { buildFeedFiles } from "../support/feedBuilder.js";
import { FULL_FEED, importContent, importFiles, listWarnings, mapFiles } from "./importHelpers.js";

const files = buildFeedFiles(FULL_FEED);
const STOPS_HEADER = "stop_id,stop_name,stop_lat,stop_lon\n";
const STOP_B_ROW = "B,Beach,21.31,-157.85\n";

/** Returns a function that writes a file again, each row as `formatRow(encodedCells, rowIndex)`. */
function rewriteRows(formatRow, { quotes = false } = {}) {
  const encodeCell = (cell) => Papa.unparse([[cell]], { quotes });
  return (text) =>
    Papa.parse(text.trimEnd(), { delimiter: "," })
      .data.map((cells, rowIndex) => formatRow(cells.map(encodeCell), rowIndex))
      .join("");
}

test.each([
  ["a byte order mark before a quote", (text) => `\uFEFF${text.replace(/\w+/, '"$&"')}`],
  ["CRLF", rewriteRows((cells) => `${cells}\r\n`)],
  ["CRLF inside quoted cells too", (text) => text.replaceAll("\n", "\r\n")],
  ["mixed LF and CRLF", rewriteRows((cells, index) => `${cells}${index % 2 ? "\n" : "\r\n"}`)],
  ["quoted cells and CRLF", rewriteRows((cells) => `${cells}\r\n`, { quotes: true })],
  ["no final line ending", (text) => text.trimEnd()],
  ["empty rows", rewriteRows((cells) => `\n \r\n${cells.map(() => "")}\n${cells}\n`)],
  ["spaces around cells", rewriteRows((cells) => ` ${cells.join(" , ")} \n`)],
  ["spaces around quoted cells", rewriteRows((cells) => ` ${cells.join(" , ")} \n`, { quotes: true })],
  ["semicolons", rewriteRows((cells) => `${cells.join(";")}\n`)],
  ["tabs", rewriteRows((cells) => `${cells.join("\t")}\n`)],
  ["tabs around commas", rewriteRows((cells) => `${cells.join("\t,\t")}\n`)],
  ["semicolons and a comma in a column name", rewriteRows((cells) => `note, old;${cells.join(";")}\n`)],
  ["tabs and a comma in a column name", rewriteRows((cells) => `${cells.join("\t")}\tnote, old\n`)],
  ["commas and a semicolon in a column name", rewriteRows((cells) => `"note; old",${cells}\n`)],
  ["reversed columns", rewriteRows((cells) => `${cells.reverse()}\r\n`)],
  ["upper-case headers", (text) => text.replace(/.*/, (header) => header.toUpperCase())],
  ["short rows", (text) => text.replace(/,+$/gm, "")],
  ["an extra column", rewriteRows((cells) => `note,${cells}\n`)],
  ["empty cells past the header", rewriteRows((cells, index) => `${cells}${index ? ", ," : ""}\n`)],
  ["times as H:MM", (text) => text.replace(/\b0(\d:\d\d):00/g, "$1")],
  ["dates with dashes", (text) => text.replace(/\b2027(\d\d)(\d\d)\b/g, "2027-$1-$2")],
  ["decimal commas in coordinates", (text) => text.replace(/(21|-157)\.(\d+)/g, '"$1,$2"')],
])("reads files with %s like clean files", async (_, transformText) => {
  const variantFiles = mapFiles(files, transformText);

  expect(variantFiles).not.toEqual(files);
  expect(await importContent(variantFiles)).toEqual(await importContent(files));
});

test("treats an empty optional file as absent", async () => {
  const schedule = await importFiles({
    "frequencies.txt": "",
    "calendar_dates.txt": "\r\n",
    "shapes.txt": "\uFEFF",
  });

  expect(schedule.trips.ids).toEqual(["T1"]);
  expect(schedule.feed.warnings).toEqual([]);
});

test("keeps a quote inside an unquoted cell", async () => {
  const schedule = await importFiles({
    "stops.txt": `${STOPS_HEADER}A,Gate "6" curb,21.3,-157.85\n${STOP_B_ROW}`,
  });

  expect(schedule.stops[0].name).toBe('Gate "6" curb');
});

test("skips and reports a row with a non-empty cell past the header", async () => {
  const schedule = await importFiles({
    "stops.txt": `${STOPS_HEADER}A,King, 1,21.3,-157.85\nA,King,21.3,-157.85\n${STOP_B_ROW}`,
  });

  expect(schedule.stops[0].lat).toBe(21.3);
  expect(listWarnings(schedule)).toEqual([["EXTRA_CELLS", "stops.txt", 1]]);
});

test("reports a name that is not UTF-8", async () => {
  const schedule = await importFiles({
    "stops.txt": Buffer.from(`${STOPS_HEADER}A,Café,21.3,-157.85\n${STOP_B_ROW}`, "latin1"),
  });

  expect(schedule.feed.warnings).toEqual([
    {
      code: "INVALID_ENCODING",
      fileName: "stops.txt",
      count: 1,
      message: 'stops.txt: values that are not valid UTF-8: 1, such as "Caf\uFFFD"',
    },
  ]);
});

test.each([
  ["a quoted cell that is never closed", `${STOPS_HEADER}${STOP_B_ROW}A,"King,21.3,-157.85\n`, 3],
  ["text after a closing quote", `${STOPS_HEADER}A,"King" St,21.3,-157.85\n${STOP_B_ROW}`, 2],
  ["CR line endings", `${STOPS_HEADER}${STOP_B_ROW}`.replaceAll("\n", "\r"), 1],
])("rejects %s as INVALID_CSV and names the row", async (_, text, row) => {
  await expect(importFiles({ "stops.txt": text })).rejects.toMatchObject({
    code: "INVALID_CSV",
    details: { fileName: "stops.txt", row },
  });
});

test.each([
  ["agency.txt", "agency_timezone"],
  ["stops.txt", "stop_lat"],
  ["routes.txt", "route_type"],
  ["trips.txt", "service_id"],
  ["stop_times.txt", "departure_time"],
  ["calendar.txt", "sunday"],
  ["calendar_dates.txt", "exception_type"],
  ["frequencies.txt", "headway_secs"],
])("rejects %s without the column %s", async (fileName, column) => {
  const result = importContent({ ...files, [fileName]: files[fileName].replace(column, "other") });

  await expect(result).rejects.toMatchObject({ code: "MISSING_COLUMN", details: { fileName, column } });
});

test("rejects an empty required file as MISSING_COLUMN", async () => {
  await expect(importFiles({ "stops.txt": "" })).rejects.toMatchObject({ code: "MISSING_COLUMN" });
});

test("reports the first of two faults in one chunk", async () => {
  await expect(importFiles({ "stops.txt": 'stop_id\n"A' })).rejects.toMatchObject({ code: "MISSING_COLUMN" });
});
