/** Tests the list of recent stops. */
import { addRecentStop } from "../../src/store/recentStops.store.js";

function createEntry(stopId, mode = "bus") {
  return { systemId: "honolulu", mode, stopId };
}

function listStopIds(entries) {
  return entries.reduce(addRecentStop, { entries: [] }).entries.map(({ stopId }) => stopId);
}

test("a stop that is opened again moves to the front", () => {
  expect(listStopIds([createEntry("A"), createEntry("B"), createEntry("A")])).toEqual(["A", "B"]);
});

test("the limit of five applies to each mode", () => {
  const busEntries = [..."ABCDEF"].map((stopId) => createEntry(stopId));

  expect(listStopIds([createEntry("R", "rail"), ...busEntries])).toEqual(["F", "E", "D", "C", "B", "R"]);
});
