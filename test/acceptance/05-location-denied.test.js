/** Acceptance check 5: Nearest with location denied. */
import { screen, waitFor } from "@testing-library/react-native";
import { renderApp } from "../support/renderApp.js";
import { getLabels, pressButton, pressControl, typeSearchText } from "../support/screenActions.js";
import { buildTrips } from "../support/stopScreen.js";

test("a denied permission gives the explanation and the Settings link, and search still works", async () => {
  const feed = { stops: [{ id: "A", name: "Ala Moana Center" }], trips: buildTrips(["08:00"]) };
  const { adapters } = await renderApp({ feed });
  adapters.location.setPermission({ isGranted: false });

  await pressButton("Nearest");
  expect(await screen.findByText(/^Alanui needs your location to find the stops/)).toBeOnTheScreen();
  await pressControl("link", "Open Settings");
  expect(adapters.linking.openedSettingsPages).toEqual(["app"]);

  await typeSearchText("moana");
  await waitFor(() => expect(getLabels(/line 2$/)).toEqual(["Ala Moana Center, Northbound, line 2"]));
});
