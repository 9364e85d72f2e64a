/** Seeded property tests: layout never changes a schedule, and damage gives a valid schedule or a typed error. */
import fc from "fast-check";
import Papa from "papaparse";
import { WARNING_CODES } from "../../src/gtfs/warnings.js";
import { buildFeedFiles, zipFeedFiles } from "../support/feedBuilder.js";
import { FULL_FEED, importContent, importZip, mapFiles } from "./importHelpers.js";

const SEED = 20270108;
const REJECTION_CODE_PATTERN =
  /^(INVALID_(ARCHIVE|CSV|VALUE)|NESTED_ARCHIVE|MISSING_(FILE|COLUMN)|EMPTY_FEED|TOO_MANY_INVALID_TRIPS|LIMIT_EXCEEDED)$/;
const files = buildFeedFiles(FULL_FEED);

function generatePermutation(values) {
  return fc.shuffledSubarray(values, { minLength: values.length });
}

function generateShuffledFile(text) {
  const [header, ...rows] = Papa.parse(text.trimEnd(), { delimiter: "," }).data;
  const config = fc.record({
    quotes: fc.boolean(),
    newline: fc.constantFrom("\n", "\r\n"),
    delimiter: fc.constantFrom(",", ";", "\t"),
  });
  return fc
    .tuple(generatePermutation(rows), generatePermutation([...header.keys()]), config)
    .map(([shuffledRows, columnOrder, unparseConfig]) => {
      const table = [header, ...shuffledRows].map((cells) => columnOrder.map((index) => cells[index]));
      return Papa.unparse(table, unparseConfig);
    });
}

const mutatedFiles = fc
  .array(
    fc.record({
      fileName: fc.constantFrom(...Object.keys(files)),
      offset: fc.noBias(fc.nat()),
      deleteCount: fc.nat(4),
      insertion: fc.constantFrom(
        "",
        '"',
        ",",
        ";",
        "\n",
        "\r",
        " ",
        "\0",
        "-",
        ":",
        "9",
        "e9",
        "ā",
        "__proto__",
      ),
    }),
    { minLength: 1, maxLength: 3 },
  )
  .map((mutations) =>
    mutations.reduce((result, { fileName, offset, deleteCount, insertion }) => {
      const characters = [...result[fileName]];
      characters.splice(offset % characters.length, deleteCount, insertion);
      return { ...result, [fileName]: characters.join("") };
    }, files),
  );

/** Returns the code of a typed rejection, and fails the test for any other exception. */
function getRejectionCode(error) {
  expect(error).toMatchObject({ name: "AppError", code: expect.stringMatching(REJECTION_CODE_PATTERN) });
  return error.code;
}

function expectValidSchedule({ feed, stops, lines, services, patterns, trips, profiles }) {
  expect(WARNING_CODES).toEqual(expect.arrayContaining(feed.warnings.map((warning) => warning.code)));
  for (const { lat, lon, rootIndex } of stops) {
    expect(lat + lon).not.toBeNaN();
    expect(stops[rootIndex].rootIndex).toBe(rootIndex);
  }
  trips.profileStarts.forEach((start, tripIndex) => {
    const { lineIndex, stopIndexes } = patterns[trips.patternIndexes[tripIndex]];
    const tripStops = Array.from(stopIndexes, (stopIndex) => stops[stopIndex]);
    const offsets = tripStops.flatMap((_, index) => [
      profiles.arrivalOffsets[start + index],
      profiles.departureOffsets[start + index],
    ]);
    expect([lines[lineIndex], services[trips.serviceIndexes[tripIndex]], ...tripStops]).not.toContain(
      undefined,
    );
    expect(offsets).toEqual([0, 0, ...offsets.slice(2)].sort((left, right) => left - right));
  });
}

test("gives one result for any row order, column order, dialect and chunk size", async () => {
  const expectedContent = await importContent(files);
  const shuffledFiles = fc.record(mapFiles(files, generateShuffledFile));

  await fc.assert(
    fc.asyncProperty(shuffledFiles, fc.integer({ min: 1, max: 200 }), async (variantFiles, chunkBytes) => {
      expect(await importContent(variantFiles, { chunkBytes })).toEqual(expectedContent);
    }),
    { seed: SEED, numRuns: 60, examples: [[files, 1]] },
  );
});

test("gives mutated CSV a valid schedule or a typed error, the same for any chunk size", async () => {
  await fc.assert(
    fc.asyncProperty(mutatedFiles, fc.integer({ min: 8, max: 100 }), async (variantFiles, chunkBytes) => {
      const outcome = await importContent(variantFiles).catch(getRejectionCode);

      if (typeof outcome !== "string") expectValidSchedule(outcome);
      expect(await importContent(variantFiles, { chunkBytes }).catch(getRejectionCode)).toEqual(outcome);
    }),
    { seed: SEED, numRuns: 150 },
  );
});

test("gives a mutated zip a valid schedule or a typed error", async () => {
  const cleanZip = zipFeedFiles(files);
  const mutation = fc.tuple(fc.noBias(fc.nat(cleanZip.length - 1)), fc.nat(255));

  await fc.assert(
    fc.asyncProperty(fc.array(mutation, { minLength: 1, maxLength: 3 }), async (mutations) => {
      const bytes = cleanZip.slice();
      for (const [offset, value] of mutations) bytes[offset] = value;

      await importZip(bytes).then(({ schedule }) => expectValidSchedule(schedule), getRejectionCode);
    }),
    { seed: SEED, numRuns: 300 },
  );
});
