/** Stored stops, root stops and transfer rules. */
import { buildSchedule } from "../support/feedBuilder.js";
import { STOP_TIMES, listWarnings } from "./importHelpers.js";

const trips = [{ stopTimes: STOP_TIMES }];

async function importRootIds(description) {
  const { stops } = await buildSchedule({ trips, ...description });
  return Object.fromEntries(stops.map((stop) => [stop.id, stops[stop.rootIndex].id]));
}

test("stores served stops and their stations, and drops other stops", async () => {
  const stops = [
    { id: "S" },
    { id: "A", parentId: "S" },
    { id: "entrance", parentId: "S" },
    { id: "unused" },
  ];

  expect(await importRootIds({ stops })).toEqual({ A: "S", B: "B", S: "S" });
});

test.each([
  ["is unknown", [{ id: "A", parentId: "X" }]],
  ["is the stop itself", [{ id: "A", parentId: "A" }]],
  [
    "forms a cycle",
    [
      { id: "A", parentId: "B" },
      { id: "B", parentId: "A" },
    ],
  ],
])("makes a stop its own root when its parent %s", async (_, stops) => {
  expect(await importRootIds({ stops })).toEqual({ A: "A", B: "B" });
});

test("makes the station the root of a boarding area", async () => {
  const stops = [{ id: "S" }, { id: "platform", parentId: "S" }, { id: "A", parentId: "platform" }];

  expect(await importRootIds({ stops })).toEqual({ A: "S", B: "B", S: "S" });
});

test("gives a station without coordinates the mean position of its served children", async () => {
  const stops = [
    { id: "S", lat: "", lon: "" },
    { id: "A", lat: 21, lon: -157, parentId: "S" },
    { id: "B", lat: 22, lon: -158, parentId: "S" },
  ];

  const schedule = await buildSchedule({ stops, trips });

  expect(schedule.stops[2]).toMatchObject({ id: "S", lat: 21.5, lon: -157.5 });
});

test("keeps the first of two rows with one stop_id", async () => {
  const schedule = await buildSchedule({
    stops: [
      { id: "A", name: "First" },
      { id: "A", name: "Second" },
    ],
    trips,
  });

  expect(schedule.stops.map((stop) => stop.name)).toEqual(["First", "B"]);
});

test("keeps only an HTTP or HTTPS stop_url", async () => {
  const stops = [
    { id: "A", url: "http://transit.example/?s=1" },
    { id: "B", url: "tel:5550100" },
  ];

  const schedule = await buildSchedule({ stops, trips });

  expect(schedule.stops.map((stop) => stop.url)).toEqual(["http://transit.example/?s=1", ""]);
});

describe("superseded stops", () => {
  async function importOldRootId({ oldStop, code = "54", oldEndDate = "2027-01-31" }) {
    const rootIds = await importRootIds({
      stops: [{ id: "new", code, lat: 21.3 }, { id: "old", code, lat: 21.3017, ...oldStop }, { id: "S" }],
      services: [
        { id: "old", endDate: oldEndDate },
        { id: "new", startDate: "2027-02-01" },
      ],
      trips: ["old", "new"].map((id) => ({
        serviceId: id,
        stopTimes: [
          [id, "08:00"],
          ["B", "08:10"],
        ],
      })),
    });
    return rootIds.old;
  }

  test("makes a stop the child of a later stop with its code, 189 m away", async () => {
    expect(await importOldRootId({})).toBe("new");
  });

  test.each([
    ["is 211 m away", { oldStop: { lat: 21.3019 } }, "old"],
    ["is still served on the later stop's first day", { oldEndDate: "2027-02-01" }, "old"],
    ["has an empty code", { code: "" }, "old"],
    ["has a parent", { oldStop: { parentId: "S" } }, "S"],
  ])("does not supersede a stop that %s", async (_, options, expectedRootId) => {
    expect(await importOldRootId(options)).toBe(expectedRootId);
  });
});

describe("transfer rules", () => {
  async function importRules(...rows) {
    const transfers = rows.map((row) => ({ fromStopId: "A", toStopId: "B", ...row }));
    const schedule = await buildSchedule({
      stops: [{ id: "S" }, { id: "A", parentId: "S" }],
      trips,
      transfers,
    });
    return schedule.transferRules;
  }

  test("stores types 2 and 3, for stops and for stations", async () => {
    expect(
      await importRules({ fromStopId: "S", transferType: 3 }, { transferType: 2, minTransferSec: 300 }),
    ).toEqual([
      { fromStopIndex: 0, toStopIndex: 1, isForbidden: false, minDurationSec: 300 },
      { fromStopIndex: 2, toStopIndex: 1, isForbidden: true, minDurationSec: 0 },
    ]);
  });

  test.each([{ transferType: "none" }, { transferType: 2, minTransferSec: "5 min" }])(
    "reports the malformed row %j",
    async (row) => {
      const schedule = await buildSchedule({
        trips,
        transfers: [{ fromStopId: "A", toStopId: "B", ...row }],
      });

      expect(listWarnings(schedule)).toEqual([["INVALID_ROW", "transfers.txt", 1]]);
    },
  );

  test("keeps the strictest of the rows for one pair of stops", async () => {
    const rows = [300, 600, 400].map((minTransferSec) => ({ transferType: 2, minTransferSec }));

    expect(await importRules(...rows)).toMatchObject([{ minDurationSec: 600 }]);
  });

  test.each([
    { transferType: "" },
    { transferType: 1 },
    { transferType: 3, fromLineId: "L1" },
    { transferType: 3, toTripId: "T1" },
    { transferType: 3, toStopId: "unknown" },
  ])("ignores the row %j", async (row) => {
    expect(await importRules(row)).toEqual([]);
  });
});
