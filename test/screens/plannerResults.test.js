/** Tests the results of the Route tab. The time is Monday at 07:00 unless a test sets it. */
import { screen, waitFor } from "@testing-library/react-native";
import { parseLocalTime } from "../support/feedBuilder.js";
import { buildPosition, buildStops, buildTrip } from "../support/plannerFixtures.js";
import {
  chooseEndpoint,
  findItineraryLabels,
  openFirstItinerary,
  renderSearch,
} from "../support/plannerScreen.js";
import { advanceClock, pressButton, pressControl } from "../support/screenActions.js";

const stops = buildStops({ A: 0, Z: 5000 });
const feed = {
  stops,
  trips: [
    buildTrip("1", "A 06:40, Z 07:00"),
    buildTrip("1", "A 07:00, Z 07:20"),
    buildTrip("1", "A 07:30, Z 07:50"),
  ],
};

test("a rider who picks the stop on the wrong side of the street is shown the trip from the right side", async () => {
  const streetFeed = {
    stops: [
      { id: "WRONG", code: "101", name: "KING ST", ...buildPosition(0) },
      { id: "RIGHT", code: "102", name: "KING ST", ...buildPosition(25) },
      { id: "Z", ...buildPosition(5000) },
      { id: "SOUTH", ...buildPosition(-5000) },
    ],
    trips: [
      buildTrip("1", "Z 06:45, WRONG 07:05, SOUTH 07:25"),
      buildTrip("1", "SOUTH 06:50, RIGHT 07:10, Z 07:30"),
    ],
  };
  await renderSearch({ feed: streetFeed, from: null });

  await chooseEndpoint("From", /^King St, Stop 101, Southbound/);

  expect(await findItineraryLabels()).toEqual([
    "Leave 7:09 AM, arrive 7:30 AM, 21 min, Line 1, No transfers, 80 ft walk, Leave in 9 min",
  ]);
  expect(screen.getByText("More ways to go")).toBeOnTheScreen();
  await openFirstItinerary();
  expect(screen.getByText("Walk to King St")).toBeOnTheScreen();
  expect(screen.getByText("Stop 102")).toBeOnTheScreen();
});

test("lists a quicker walk first", async () => {
  await renderSearch({
    feed: { stops: buildStops({ A: 0, Z: 600 }), trips: [buildTrip("1", "A 07:30, Z 07:32")] },
  });

  expect((await findItineraryLabels())[0]).toBe(
    "Leave 7:00 AM, arrive about 7:08 AM, 8 min, Quicker on foot, 0.4 mi in a straight line, Leave now",
  );
});

test("drops a trip that has left without a loading state in between", async () => {
  const { adapters } = await renderSearch({ feed });
  await findItineraryLabels();

  await advanceClock(adapters, 60_000);

  expect(screen.queryByLabelText(/Loading|Already left/)).not.toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByLabelText(/^Leave 7:00 AM/)).not.toBeOnTheScreen());
  expect(await findItineraryLabels()).toEqual([
    "Leave 7:30 AM, arrive 7:50 AM, 20 min, Line 1, No transfers, Leave in 29 min",
  ]);
});

test("searches again only when the tab is visible", async () => {
  const { adapters } = await renderSearch({ feed });
  const queryFirstTrip = () => screen.queryByLabelText(/^Leave 7:00 AM/, { includeHiddenElements: true });
  await findItineraryLabels();
  await pressControl("tab", "Stops");

  await advanceClock(adapters, 600_000);
  await pressButton(/^A,/);
  await pressButton("Back");

  expect(queryFirstTrip()).toBeOnTheScreen();
  await pressControl("tab", "Route");
  await waitFor(() => expect(queryFirstTrip()).not.toBeOnTheScreen());
});

test("Arrive by lists the latest departure first and marks a trip that has left", async () => {
  await renderSearch({ feed });

  await pressControl("radio", "Arrive by");

  expect(screen.getByLabelText("Change time, 8:00 AM")).toBeOnTheScreen();
  expect(await findItineraryLabels()).toEqual([
    "Leave 7:30 AM, arrive 7:50 AM, 20 min, Line 1, No transfers, Leave in 30 min",
    "Leave 7:00 AM, arrive 7:20 AM, 20 min, Line 1, No transfers, Leave now",
    "Leave 6:40 AM, arrive 7:00 AM, 20 min, Line 1, No transfers, Already left",
  ]);
});

test("offers the day's next trip when it is beyond both windows", async () => {
  await renderSearch({ feed: { stops, trips: [buildTrip("1", "A 17:00, Z 17:20")] } });

  expect(await findItineraryLabels()).toEqual([
    "Leave 5:00 PM, arrive 5:20 PM, 20 min, Line 1, No transfers",
  ]);
  expect(screen.getByText("Nothing leaves for several hours. This is the next trip.")).toBeOnTheScreen();
});

test("after the last trip, the button shows the next day's first trips", async () => {
  await renderSearch({ feed, nowAt: parseLocalTime("20:00") });
  await screen.findByText("No trips after this time today; try next day");

  await pressButton("Show the next day's first trips");

  expect(await findItineraryLabels()).toEqual([
    "Leave 6:40 AM, arrive 7:00 AM, Tomorrow, 20 min, Line 1, No transfers",
    "Leave 7:00 AM, arrive 7:20 AM, Tomorrow, 20 min, Line 1, No transfers",
    "Leave 7:30 AM, arrive 7:50 AM, Tomorrow, 20 min, Line 1, No transfers",
  ]);
});

test("names the date of an arrival after midnight", async () => {
  await renderSearch({
    feed: { stops, trips: [buildTrip("1", "A 23:50, Z 24:10")] },
    nowAt: parseLocalTime("22:00"),
  });

  expect(await screen.findByText("Arrives Tue, Jan 12")).toBeOnTheScreen();
});

test("marks an interpolated time as approximate", async () => {
  const trips = [buildTrip("1", "SOUTH 07:00, A, Z 07:20")];
  await renderSearch({ feed: { stops: buildStops({ SOUTH: -5000, A: 0, Z: 5000 }), trips } });

  expect(await screen.findByLabelText(/^Leave about 7:10 AM, arrive 7:20 AM/)).toHaveTextContent(/~7:10/);
  expect(screen.getByText(/^Times marked ~ are estimates/)).toBeOnTheScreen();
});
