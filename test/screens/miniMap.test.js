/** Tests which renderer the map of Stop detail uses. */
import { screen, within } from "@testing-library/react-native";
import { View } from "react-native";
import { setOnline } from "../support/screenActions.js";
import { buildTrips, renderStop } from "../support/stopScreen.js";

const feed = { trips: buildTrips(["08:00"]) };

function FakeStreetMap(props) {
  return <View {...props} testID="street-map" />;
}

test("without a street map, the pin is drawn over the network", async () => {
  await renderStop({ feed, adapters: { views: { StreetMap: null } } });

  expect(screen.getByTestId("map-pin")).toBeOnTheScreen();
  expect(await screen.findByTestId("map-background")).toBeOnTheScreen();
});

test("nearby stops are drawn even if the shapes cannot be read", async () => {
  const stops = [{ id: "A" }, { id: "B", name: "Next Corner", lat: 21.301, lon: -157.851 }];
  const { adapters } = await renderStop({
    feed: { ...feed, stops },
    adapters: { views: { StreetMap: FakeStreetMap } },
  });
  await adapters.fileSystem.deletePath("schedules");

  await setOnline(adapters, false);

  const map = within(screen.getByLabelText("Map of the stop and its surroundings"));
  expect(await map.findByText("Next Corner", { includeHiddenElements: true })).toBeOnTheScreen();
  expect(map.queryByTestId("map-background")).toBeNull();
});

test("the street map shows the pin only while the device is online", async () => {
  const { adapters } = await renderStop({ feed, adapters: { views: { StreetMap: FakeStreetMap } } });
  expect(screen.getByTestId("street-map").props.pins).toMatchObject([
    { position: { lat: 21.3, lon: -157.85 } },
  ]);

  await setOnline(adapters, false);

  expect(screen.queryByTestId("street-map")).toBeNull();
  expect(screen.getByTestId("map-pin")).toBeOnTheScreen();
});
