/** Progress reports, cancellation and yielding of readFeed. */
import { readFeed } from "../../src/gtfs/readFeed.js";
import { buildFeedZip, createMemoryFile } from "../support/feedBuilder.js";

const file = createMemoryFile(
  buildFeedZip({
    trips: [
      {
        stopTimes: [
          ["A", "08:00"],
          ["B", "08:10"],
        ],
      },
    ],
  }),
);

afterEach(() => jest.restoreAllMocks());

test("reports strictly increasing progress that ends at 1", async () => {
  const fractions = [];

  await readFeed(file, { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions.length).toBeGreaterThan(5);
  expect(fractions).toEqual([...new Set(fractions)].sort((left, right) => left - right));
  expect(fractions.at(-1)).toBe(1);
});

test("reads nothing when the signal is already aborted", async () => {
  const readBytes = jest.fn();

  const result = readFeed({ ...file, readBytes }, { signal: AbortSignal.abort() });

  await expect(result).rejects.toMatchObject({ name: "AppError", code: "CANCELLED" });
  expect(readBytes).not.toHaveBeenCalled();
});

test("stops at the next chunk after an abort", async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  const result = readFeed(file, { signal: controller.signal, onProgress });

  await expect(result).rejects.toMatchObject({ code: "CANCELLED" });
  expect(onProgress).toHaveBeenCalledTimes(1);
});

test.each([
  ["advances", 25],
  ["is set back", -25],
])("lets a timer run during the import when the clock %s", async (_, stepMs) => {
  let nowAt = 0;
  jest.spyOn(Date, "now").mockImplementation(() => (nowAt += stepMs));
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);

  await expect(readFeed(file, { signal: controller.signal })).rejects.toMatchObject({ code: "CANCELLED" });
});
