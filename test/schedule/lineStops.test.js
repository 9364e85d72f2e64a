/** Tests the merging of a line's patterns into one stop list. */
import fc from "fast-check";
import { groupDayTrips, listPatternStops, mergePatternStops } from "../../src/schedule/lineStops.js";
import { parseDay } from "../../src/utils/calendarDays.js";
import { buildSchedule } from "../support/feedBuilder.js";
import { buildLineTrip } from "../support/lineTrips.js";

function mergeDayStops(schedule) {
  return mergePatternStops(schedule, groupDayTrips(schedule, schedule.patterns, [parseDay("2027-01-11")]));
}

test("every pattern of a direction is a subsequence of its merged stop list", async () => {
  const stopIdsArbitrary = fc.array(fc.constantFrom(..."ABCDEFGH"), { minLength: 2, maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(fc.array(stopIdsArbitrary, { minLength: 1, maxLength: 8 }), async (stopIdLists) => {
      const schedule = await buildSchedule({
        trips: stopIdLists.map((stopIds) => buildLineTrip(stopIds, "08:00", { directionId: 0 })),
      });

      const { rows, rowIndexesByPattern } = mergeDayStops(schedule);

      for (const pattern of schedule.patterns) {
        const patternRows = rows.filter((_row, rowIndex) =>
          rowIndexesByPattern.get(pattern).includes(rowIndex),
        );
        expect(patternRows.map((row) => row.stop)).toEqual(listPatternStops(schedule, pattern));
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});

test("gives the platforms of one station a single row", async () => {
  const schedule = await buildSchedule({
    stops: [{ id: "STATION" }, { id: "P", parentId: "STATION" }, { id: "Q", parentId: "STATION" }],
    trips: [buildLineTrip("AP"), buildLineTrip("AQ")],
  });

  expect(mergeDayStops(schedule).rows).toMatchObject([
    { stop: { id: "A" }, coverage: "all" },
    { stop: { id: "STATION" }, coverage: "all" },
  ]);
});
