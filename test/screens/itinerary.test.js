/** Tests the itinerary screen. The time is Monday at 07:00. */
import "../support/bottomSheetMock.js";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { encodeAlerts, serveAdvisorySources } from "../support/advisoryFixtures.js";
import { buildStops, buildTrip } from "../support/plannerFixtures.js";
import { openFirstItinerary, renderSearch } from "../support/plannerScreen.js";
import { advanceClock, pressButton, pressControl } from "../support/screenActions.js";
import { createFeedRoute } from "../support/syncFixtures.js";
import { FEED_PATH } from "../support/testSystem.js";

/** Line 8 continues as line 23 at JOIN. The rider walks from OFF to ON, and from LAST to Z. */
const feed = {
  stops: buildStops({ A: 0, MIDDLE: 1000, JOIN: 2000, OFF: 3000, ON: 3150, LAST: 6000, Z: 6300 }),
  trips: [
    buildTrip("8", "A 07:10, MIDDLE 07:15, JOIN 07:20", { blockId: "B", headsign: "WAIKIKI" }),
    buildTrip("23", "JOIN 07:21, OFF 07:30", { blockId: "B", headsign: "HAWAII KAI" }),
    buildTrip("1", "ON 07:40, LAST 08:00", { headsign: "KAHALA" }),
    buildTrip("9", "Z 05:00, A 05:30"),
  ],
};

async function renderItinerary() {
  const app = await renderSearch({ feed });
  await openFirstItinerary();
  return app;
}

test("lists headsigns, staying on board, walks and waits in order", async () => {
  await renderItinerary();

  const steps = screen.getAllByText(/^(To Waikiki|To Hawaii Kai|To Kahala|Stay on|Walk to|Wait)/);

  expect(steps.map((element) => element.props.children)).toEqual([
    "To Waikiki",
    "Stay on board",
    "To Hawaii Kai",
    "Walk to On",
    "Wait 8 min",
    "To Kahala",
    "Walk to Z",
  ]);
});

test("keeps a saved route's star after a visit to an advisory of its last line", async () => {
  const alerts = encodeAlerts([{ title: "Kahala detour", selectors: [{ lineId: "1" }] }]);
  const { advisorySources } = await serveAdvisorySources({ "gtfs-realtime": alerts });
  await renderSearch({ feed, system: { advisorySources } });
  await openFirstItinerary();

  await pressButton("Add to Favorites");
  await pressButton("1 advisory mentions Line 1");
  await screen.findByRole("heading", { name: "Kahala detour" });
  await pressButton("Back");

  expect(await screen.findByRole("button", { name: "Remove from Favorites" })).toBeOnTheScreen();
});

test("counts no transfer for staying on board", async () => {
  await renderItinerary();

  expect(screen.getByLabelText(/Line 8, Line 23, Line 1, 1 transfer/)).toBeOnTheScreen();
});

test("shows a ride's intermediate stops on request", async () => {
  await renderItinerary();
  expect(screen.queryByText("Middle")).not.toBeOnTheScreen();

  await pressButton("Ride 2 stops · 10 min");

  expect(screen.getByText("Middle")).toBeOnTheScreen();
  expect(screen.getByText("7:15 AM")).toBeOnTheScreen();
});

test("labels a walk as a straight-line estimate and opens its directions", async () => {
  const { adapters } = await renderItinerary();

  await pressButton("Walking directions to On");

  expect(screen.getByText("2 min · 490 ft, straight-line estimate")).toBeOnTheScreen();
  expect(adapters.linking.openedUrls).toEqual([
    expect.stringMatching(/daddr=21\.3283\d*,-157\.85&dirflg=w&saddr=21\.3269\d*,-157\.85$/),
  ]);
});

test("offers an alarm for the end of each ride, by default the last", async () => {
  await renderItinerary();

  await pressButton("Set arrival alarm");

  expect(await screen.findByRole("radio", { name: /Last.*8:00 AM/ })).toBeChecked();
  expect(screen.getByRole("radio", { name: /Off.*7:30 AM/ })).not.toBeChecked();
  expect(screen.queryByRole("radio", { name: /Join/ })).not.toBeOnTheScreen();
});

test("stays unchanged during the ride", async () => {
  const { adapters } = await renderItinerary();

  await advanceClock(adapters, 25 * 60_000);

  expect(screen.getByLabelText(/^Leave 7:10 AM, arrive 8:03 AM/)).toBeOnTheScreen();
  expect(screen.queryByText("Already left")).not.toBeOnTheScreen();
});

test("marks an itinerary that had left when it was opened", async () => {
  await renderSearch({ feed: { stops: feed.stops, trips: [buildTrip("1", "A 06:50, Z 07:30")] } });
  await pressControl("radio", "Arrive by");

  await openFirstItinerary();

  expect(screen.getByText("Already left")).toBeOnTheScreen();
});

test("can be opened again from the Route tab during the ride", async () => {
  const { adapters } = await renderItinerary();
  await advanceClock(adapters, 25 * 60_000);
  await pressButton("Back");

  await pressButton(/^Back to the trip you opened/);

  expect(await screen.findByText("Stay on board")).toBeOnTheScreen();
});

test("keeps its own stops and times after a sync, while the results follow the new schedule", async () => {
  const { adapters, server } = await renderItinerary();
  await advanceClock(adapters, 25 * 60_000);
  await pressButton("Back");
  server.setRoute(
    FEED_PATH,
    createFeedRoute({ stops: feed.stops, trips: [buildTrip("5", "A 07:45, Z 08:15")] }),
  );
  await pressControl("tab", "More");
  await pressButton("Sync");
  await screen.findByText("Schedule updated");
  await pressControl("tab", "Route");
  await screen.findByLabelText(/^Leave 7:45 AM, arrive 8:15 AM/);

  await pressButton(/^Back to the trip you opened/);
  await pressButton("Ride 2 stops · 10 min");

  expect(screen.getByText("Middle")).toBeOnTheScreen();
  expect(screen.getByText("7:15 AM")).toBeOnTheScreen();
  expect(screen.getByText(/^The schedule was updated after you opened this trip/)).toBeOnTheScreen();
});

test("a link to it leads to the system picker after its system was removed", async () => {
  await renderItinerary();
  await pressButton("Back");
  await pressControl("tab", "More");
  await pressButton("Switch System");
  await pressButton("Remove TheBus and Skyline");
  await pressButton("Remove");
  await screen.findByText("Welcome to Alanui");

  await act(async () => router.push("/itinerary"));

  expect(await screen.findByText("Welcome to Alanui")).toBeOnTheScreen();
});
