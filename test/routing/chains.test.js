/** Tests itineraries that stay on board across the trips of a block. */
import { buildSchedule } from "../support/feedBuilder.js";
import { parseTrip } from "../support/tripFixtures.js";
import { findLegs, findTriples, runQuery } from "./support/itineraryFixtures.js";

function buildBlockSchedule(...tripTexts) {
  return buildSchedule({ trips: tripTexts.map((text) => parseTrip(text, { blockId: "K" })) });
}

describe("staying on board", () => {
  test("counts no transfer and needs no slack", async () => {
    const schedule = await buildBlockSchedule("A 08:00, B 08:10", "B 08:10, Z 08:20");

    expect(findTriples(schedule, { maxTransfers: 0 })).toEqual([["08:00", "08:20", 0]]);
  });

  test("gives one leg per trip and marks the continuations", async () => {
    const schedule = await buildBlockSchedule("A 08:00, B 08:10", "B 08:11, C 08:20", "C 08:20, Z 08:30");

    expect(findLegs(schedule)).toEqual([
      "T1: A 08:00, B 08:10",
      "T2: B 08:11, C 08:20",
      "T3: C 08:20, Z 08:30",
    ]);
    expect(runQuery(schedule)[0].legs.map((leg) => leg.isContinuation)).toEqual([false, true, true]);
  });

  test("gives no leg to the trips before the boarding and after the alighting", async () => {
    const schedule = await buildBlockSchedule("X 07:50, A 08:00", "A 08:00, Z 08:10", "Z 08:10, Y 08:20");

    expect(findLegs(schedule)).toEqual(["T2: A 08:00, Z 08:10"]);
    expect(runQuery(schedule)[0].legs[0].isContinuation).toBe(false);
  });

  test("passes through a trip of zero duration", async () => {
    const schedule = await buildBlockSchedule("A 08:00, B 08:10", "C 08:10, Z 08:20", "B 08:10, C 08:10");

    expect(findTriples(schedule)).toEqual([["08:00", "08:20", 0]]);
  });

  test("becomes a transfer after a layover of 120 s", async () => {
    const schedule = await buildBlockSchedule("A 08:00, B 08:10", "B 08:12, Z 08:20");

    expect(findTriples(schedule)).toEqual([["08:00", "08:20", 1]]);
  });

  test("continues after the end of the window, past repeated patterns", async () => {
    const schedule = await buildBlockSchedule(
      "A 09:50, B 12:00",
      "B 12:00, C 12:30, B 13:00",
      "B 13:00, C 13:30, B 14:00",
      "B 14:00, Z 14:30",
    );

    expect(findTriples(schedule)).toEqual([["09:50", "14:30", 0]]);
  });

  test("waits for the trip that continues when an earlier one of its pattern does not", async () => {
    const schedule = await buildSchedule({
      trips: [
        parseTrip("A 07:30, B 07:40"),
        parseTrip("A 08:00, B 08:10", { blockId: "K" }),
        parseTrip("B 08:10, Z 08:20", { blockId: "K" }),
      ],
    });

    expect(findTriples(schedule)).toEqual([["08:00", "08:20", 0]]);
  });

  test("passes a stop at which transfers are forbidden", async () => {
    const schedule = await buildSchedule({
      trips: [
        parseTrip("A 08:00, B 08:10", { blockId: "K" }),
        parseTrip("B 08:10, Z 08:20", { blockId: "K" }),
      ],
      transfers: [{ fromStopId: "B", toStopId: "B", transferType: 3 }],
    });

    expect(findTriples(schedule)).toEqual([["08:00", "08:20", 0]]);
  });
});
