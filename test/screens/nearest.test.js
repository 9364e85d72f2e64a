/** Tests Nearest in the Stops tab. */
import { act, screen } from "@testing-library/react-native";
import { createFakeLocalization } from "../../dev/fakes/localization.js";
import { MS_PER_MINUTE } from "../../src/utils/calendarDays.js";
import { buildLineTrip } from "../support/lineTrips.js";
import { renderApp } from "../support/renderApp.js";
import {
  advanceClock,
  getLabels,
  pressButton,
  pressControl,
  typeSearchText,
} from "../support/screenActions.js";

const feed = {
  lines: [{ id: "R", routeType: 1 }],
  trips: [
    buildLineTrip("AB", "07:10", { headsign: "Waikiki" }),
    buildLineTrip("CD", "07:30", { lineId: "R" }),
  ],
};
const POSITION = { lat: 21.29912, lon: -157.85 };

async function renderNearest(prepareLocation = () => {}, adapters = {}) {
  const app = await renderApp({ feed, adapters });
  app.adapters.location.setPosition(POSITION);
  prepareLocation(app.adapters.location);
  await pressButton("Nearest");
  return app;
}

/** Returns the list that receives the `resolve` function of each `getPosition` call. */
async function renderPendingNearest() {
  const resolvers = [];
  await renderNearest((location) => {
    location.getPosition = () => new Promise((resolve) => resolvers.push(resolve));
  });
  await screen.findByText("Finding your location…");
  return resolvers;
}

test("keeps departures current and offers to update an old fix", async () => {
  const { adapters } = await renderNearest();
  await screen.findByLabelText(/^Line L1 to Waikiki, 7:10 AM, in 10 min/);

  await advanceClock(adapters, 3 * MS_PER_MINUTE);

  expect(screen.getByText("in 7 min")).toBeOnTheScreen();
  expect(screen.getByText("Arrivals only")).toBeOnTheScreen();
  expect(screen.getByLabelText("Update")).toBeOnTheScreen();
});

test("uses meters in a metric locale", async () => {
  const localization = createFakeLocalization();
  localization.setLocales([{ languageCode: "en", measurementSystem: "metric" }]);

  await renderNearest(undefined, { localization });

  expect(await screen.findByText("100 m north")).toBeOnTheScreen();
});

test("directions and storage never receive the rider's position", async () => {
  const { adapters } = await renderNearest();

  await pressButton("Walk here, A");
  await pressButton("Drive here, A");

  expect(adapters.linking.openedUrls).toEqual([
    "https://maps.apple.com/?daddr=21.3,-157.85&dirflg=w",
    "https://maps.apple.com/?daddr=21.3,-157.85&dirflg=d",
  ]);
  expect([...adapters.storage.items.values()].join()).not.toContain("21.29912");
});

test("a mode switch ranks the other mode's stops without a new fix", async () => {
  const { adapters } = await renderNearest();
  await screen.findByLabelText("Walk here, A");
  adapters.location.setPosition(null);

  await pressControl("radio", "Rail");

  await screen.findByLabelText("Walk here, C");
  expect(getLabels(/^Walk here/)).toEqual(["Walk here, C", "Walk here, D"]);
});

test.each([
  [/^Location is turned off/, (location) => location.setServicesEnabled(false)],
  [
    /only has your approximate location/,
    (location) => location.setPermission({ isGranted: true, isApproximate: true }),
  ],
  [/^Couldn't find your location/, (location) => location.setPosition(null)],
])("shows %s within 10 s, and Retry recovers", async (expectedMessage, prepareLocation) => {
  const { adapters } = await renderNearest(prepareLocation);
  await advanceClock(adapters, 0);
  await advanceClock(adapters, 10_000);
  await screen.findByText(expectedMessage);

  adapters.location.setServicesEnabled(true);
  adapters.location.setPermission({ isGranted: true });
  adapters.location.setPosition(POSITION);
  await pressButton("Retry");

  expect(await screen.findByText("320 ft north")).toBeOnTheScreen();
});

test("tells a distant rider so and omits walk times", async () => {
  await renderNearest((location) => location.setPosition({ lat: 20.3, lon: -157.85 }));

  expect(
    await screen.findByText("You're far from any bus stop of TheBus and Skyline. The nearest is 69 mi away."),
  ).toBeOnTheScreen();
  expect(getLabels(/ walk$/)).toEqual([]);
});

test("warns about a fix with a large error radius", async () => {
  await renderNearest((location) => location.setPosition({ ...POSITION, accuracyM: 800 }));

  expect(await screen.findByText(/^Your location may be off by 0.5 mi/)).toBeOnTheScreen();
});

test("a late result of an earlier request does not replace a newer one", async () => {
  const resolvers = await renderPendingNearest();
  await pressButton("Nearest");
  await screen.findByText("Finding your location…");

  await act(async () => resolvers[1](POSITION));
  await act(async () => resolvers[0]({ lat: 20.3, lon: -157.85 }));

  expect(screen.getByText("320 ft north")).toBeOnTheScreen();
});

test("typing leaves Nearest, and a late fix does not reopen it", async () => {
  const resolvers = await renderPendingNearest();

  await typeSearchText("zzz");
  await act(async () => resolvers[0](POSITION));

  expect(await screen.findByText("No stops found")).toBeOnTheScreen();
});
