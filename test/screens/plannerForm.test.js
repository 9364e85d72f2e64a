/** Tests the fields of the Route tab and the ways to fill them in. The time is Monday at 07:00. */
import { screen, waitFor } from "@testing-library/react-native";
import { buildPosition, buildStopEndpoint, buildStops, buildTrip } from "../support/plannerFixtures.js";
import { chooseEndpoint, findItineraryLabels, renderSearch } from "../support/plannerScreen.js";
import { renderApp } from "../support/renderApp.js";
import {
  advanceClock,
  getLabels,
  getListLabels,
  pressButton,
  pressControl,
  typeSearchText,
} from "../support/screenActions.js";

const feed = {
  stops: buildStops({ A: 0, Z: 5000, STATION: 9000 }),
  lines: [{ id: "Sky", routeType: 1 }],
  trips: [
    buildTrip("1", "A 07:10, Z 07:30"),
    buildTrip("2", "Z 07:20, A 07:45"),
    buildTrip("Sky", "Z 07:40, STATION 07:50"),
  ],
};
const zooFeed = {
  stops: [
    ...buildStops({ A: 0 }),
    { id: "156", code: "156", name: "KAPAHULU AVE", lat: 21.2716, lon: -157.8224 },
    { id: "ROAD", name: "ZOO RD" },
  ],
  trips: [buildTrip("1", "A 07:10, ROAD 07:20, 156 07:30")],
};

const getFieldLabels = () => getLabels(/^(From|To),/);

async function planFromStopDetail(stopName, buttonName) {
  await pressControl("tab", "Stops");
  await typeSearchText(stopName);
  await waitFor(() => expect(screen.queryByText("All stops")).not.toBeOnTheScreen());
  await pressButton(new RegExp(`^${stopName},`));
  await pressButton(buttonName);
}

test("Swap reverses the search", async () => {
  await renderSearch({ feed });

  await pressButton("Swap From and To");

  expect(getFieldLabels()).toEqual(["From, Z", "To, A"]);
  expect(await screen.findByLabelText(/^Leave 7:20 AM, arrive 7:45 AM/)).toBeOnTheScreen();
});

test("Plan from here and Plan to here each keep the other field", async () => {
  await renderApp({ feed });

  await planFromStopDetail("A", "Plan from here");
  await planFromStopDetail("Z", "Plan to here");

  expect(await findItineraryLabels()).toHaveLength(1);
  expect(getFieldLabels()).toEqual(["From, A", "To, Z"]);
});

test("Plan from here applies again after the field has changed", async () => {
  await renderApp({ feed });
  await planFromStopDetail("A", "Plan from here");
  await pressButton("Swap From and To");

  await planFromStopDetail("A", "Plan from here");

  expect(await screen.findByText("From and To are the same")).toBeOnTheScreen();
});

test("a stop id with path characters stays text", async () => {
  const stopId = "a/b?to=%20-é";
  await renderSearch({
    feed: { trips: [buildTrip("1", `${stopId} 07:10, Z 07:12`)] },
    from: buildStopEndpoint(stopId),
  });

  expect(await screen.findByLabelText("From, a/b?to=%20-é")).toBeOnTheScreen();
});

test("a recent search survives a restart", async () => {
  const { restartApp } = await renderSearch({ feed });
  await findItineraryLabels();
  await restartApp({ url: "/route" });

  await pressButton("Search again from A to Z");

  expect(getFieldLabels()).toEqual(["From, A", "To, Z"]);
});

test("endpoints of different modes prompt for Both, which is remembered", async () => {
  const { restartApp } = await renderSearch({ feed, to: buildStopEndpoint("STATION") });
  await screen.findByText("Tap Both for this trip");

  await pressControl("radio", "Both");

  expect(await screen.findByLabelText(/Line 1, Line Sky, 1 transfer/)).toBeOnTheScreen();
  await restartApp({ url: "/route" });
  expect(await screen.findByRole("radio", { name: "Both" })).toBeChecked();
});

test("follows the current mode", async () => {
  await renderApp({ feed });

  await pressControl("radio", "Rail");
  await pressControl("tab", "Route");

  await screen.findByRole("radio", { name: "Both", checked: false });
  expect(screen.getByRole("radio", { name: "Rail" })).toBeChecked();
});

test("the modes of a link are not remembered", async () => {
  const { restartApp } = await renderSearch({ feed, modes: ["rail", "bus"] });
  await screen.findByRole("radio", { name: "Both", checked: true });

  await restartApp({ url: "/route" });

  expect(await screen.findByRole("radio", { name: "Bus" })).toBeChecked();
});

test("plans to a landmark", async () => {
  await renderSearch({ feed: zooFeed, to: null });

  await chooseEndpoint("To", /^Honolulu Zoo/);

  expect(await findItineraryLabels()).toEqual([
    "Leave 7:10 AM, arrive 7:30 AM, 20 min, Line 1, No transfers, Leave in 10 min",
  ]);
});

test("the Stops search ranks a landmark above name matches and opens its stop", async () => {
  await renderApp({ feed: zooFeed });

  await typeSearchText("zoo");
  await screen.findByText("Honolulu Zoo");

  expect(getListLabels(/Zoo/)).toEqual(["Honolulu Zoo, At Kapahulu Ave", "Zoo Rd, Southeast-bound, line 1"]);
  await pressButton(/^Honolulu Zoo/);
  expect(await screen.findByRole("heading", { name: "Kapahulu Ave" })).toBeOnTheScreen();
});

describe("My location", () => {
  async function planFromLocation(permission = { isGranted: true }) {
    const { adapters } = await renderSearch({ feed, from: null });
    adapters.location.setPosition(buildPosition(-380));
    adapters.location.setPermission(permission);
    await chooseEndpoint("From", "My location");
    return adapters;
  }

  test("is stored without the position", async () => {
    const adapters = await planFromLocation();
    await screen.findByLabelText(/^Leave 7:05 AM, arrive 7:30 AM/);

    const { state } = JSON.parse(await adapters.storage.getItem("alanui.planner"));

    expect(state.recentSearches.map((search) => search.from)).toEqual([{ type: "currentLocation" }]);
  });

  test("follows the rider each minute", async () => {
    const adapters = await planFromLocation();
    await findItineraryLabels();

    adapters.location.setPosition(buildPosition(-50));
    await advanceClock(adapters, 60_000);

    expect(await screen.findByLabelText(/^Leave 7:09 AM/)).toBeOnTheScreen();
  });

  test("offers Settings and Retry when the permission is denied", async () => {
    const adapters = await planFromLocation({ isGranted: false });
    await screen.findByRole("link", { name: "Open Settings" });

    adapters.location.setPermission({ isGranted: true });
    await pressButton("Retry");

    expect(await findItineraryLabels()).toHaveLength(1);
  });
});
