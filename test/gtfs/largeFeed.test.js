/** A feed large enough to cross storage pages, merge sorted runs and need 32-bit columns. */
import { formatServiceTime } from "../support/localTimes.js";
import { importFiles, listStopTimes } from "./importHelpers.js";

const TRIP_COUNT = 33_000;

test("keeps every time and link of 33,000 trips whose rows are not grouped by trip", async () => {
  // Trip N starts at 100 N seconds. The multiplier is coprime with TRIP_COUNT, so this is a permutation.
  const tripNumbers = Array.from({ length: TRIP_COUNT }, (_, index) => (index * 7919) % TRIP_COUNT);
  const formatRows = (formatRow) => tripNumbers.map((number) => `${formatRow(number)}\n`).join("");
  const formatTime = (number, offsetSec) => formatServiceTime(number * 100 + offsetSec);

  const schedule = await importFiles({
    "trips.txt": `route_id,service_id,block_id,trip_id\n${formatRows((number) => `L1,ALL,b,${number}`)}`,
    "stop_times.txt": [
      "trip_id,arrival_time,departure_time,stop_id,stop_sequence\n",
      formatRows(
        (number) => `${number},${formatTime(number, 10)},${formatTime(number, 10 + (number % 2))},B,2`,
      ),
      formatRows((number) => `${number},${formatTime(number, 30)},,A,3`),
      formatRows((number) => `${number},${formatTime(number, 0)},,A,1`),
    ].join(""),
  });

  const { ids, startSecs, nextTripIndexes } = schedule.trips;
  expect(ids.filter((id, index) => Number(id) === index && startSecs[index] === index * 100)).toHaveLength(
    33_000,
  );
  expect([...schedule.profiles.departureOffsets]).toEqual([0, 10, 30, 0, 11, 30]);
  expect(listStopTimes(schedule, 32_999)).toEqual(["A 916:38:20", "B 916:38:30-916:38:31", "A 916:38:50"]);
  expect([...nextTripIndexes.slice(-2)]).toEqual([32_999, -1]);
});
