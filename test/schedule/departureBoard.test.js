/** Tests the departures, service spans and empty reasons of the stop screen. */
import { buildDepartureBoard } from "../../src/schedule/departureBoard.js";
import { buildSchedule, parseLocalTime } from "../support/feedBuilder.js";
import { formatLocalTime } from "../support/localTimes.js";
import { createTrip } from "../support/tripFixtures.js";

const SATURDAY = "2027-01-16";

async function buildBoard(feed, query = {}) {
  const schedule = await buildSchedule(feed);
  return buildDepartureBoard(schedule, { stopId: "A", mode: "bus", at: parseLocalTime("07:00"), ...query });
}

test("keeps the departures of the last 10 minutes", async () => {
  const board = await buildBoard({ trips: [createTrip("06:49"), createTrip("06:50"), createTrip("07:00")] });

  expect(board.recentDepartures.map(({ tripId }) => tripId)).toEqual(["T2"]);
});

test("shows Friday's span on Saturday while its last departure is ahead", async () => {
  const board = await buildBoard(
    { trips: [createTrip("05:00"), createTrip("24:45")] },
    { at: parseLocalTime("00:30", SATURDAY) },
  );

  expect(formatLocalTime(board.span.lastAt)).toBe("01-16 00:45");
});

test("shows Saturday's span once Friday's last departure has gone", async () => {
  const board = await buildBoard(
    { trips: [createTrip("05:00"), createTrip("24:45")] },
    { at: parseLocalTime("00:46", SATURDAY) },
  );

  expect(formatLocalTime(board.span.firstAt)).toBe("01-16 05:00");
});

test("chooses the service day of each line's span separately", async () => {
  const board = await buildBoard(
    { trips: [createTrip("24:45"), createTrip("22:00", { lineId: "L2" })] },
    { at: parseLocalTime("00:30", SATURDAY) },
  );

  expect(board.lineSpans.map(({ span }) => formatLocalTime(span.lastAt))).toEqual([
    "01-16 00:45",
    "01-16 22:00",
  ]);
});

test("lists a line that runs on other days without a span", async () => {
  const board = await buildBoard({
    services: [{ id: "ALL", weekdays: "0000011" }],
    trips: [createTrip("08:00")],
  });

  expect(board.lineSpans).toMatchObject([{ line: { id: "L1" }, span: null }]);
});

test("omits a line whose service has ended", async () => {
  const board = await buildBoard({
    services: [{ id: "OLD", endDate: "2027-01-05" }],
    trips: [createTrip("08:00"), createTrip("09:00", { lineId: "L2", serviceId: "OLD" })],
  });

  expect(board.lineSpans.map(({ line }) => line.id)).toEqual(["L1"]);
});

describe("the reason for an empty list", () => {
  test("is the next departure when there is one", async () => {
    const board = await buildBoard({
      services: [{ id: "ALL", weekdays: "0000010" }],
      trips: [createTrip("08:00")],
    });

    expect(board.emptyReason).toEqual({
      type: "laterService",
      departureAt: parseLocalTime("08:00", SATURDAY),
    });
  });

  test("is arrivals only at a terminus", async () => {
    const board = await buildBoard({ trips: [createTrip("08:00")] }, { stopId: "B" });

    expect(board.emptyReason).toEqual({ type: "arrivalsOnly" });
  });

  test("is the end of the schedule after its last service date", async () => {
    const board = await buildBoard({
      services: [{ id: "ALL", endDate: "2027-01-10" }],
      trips: [createTrip("08:00")],
    });

    expect(board.emptyReason).toEqual({ type: "scheduleEnded" });
  });

  test("is the end of the stop's service while the schedule goes on", async () => {
    const board = await buildBoard({
      services: [{ id: "OLD", endDate: "2027-01-10" }],
      trips: [
        createTrip("08:00", { serviceId: "OLD" }),
        {
          stopTimes: [
            ["C", "08:00"],
            ["D", "08:10"],
          ],
        },
      ],
    });

    expect(board.emptyReason).toEqual({ type: "noMoreService" });
  });
});
