/** Acceptance check 12: Stop detail without a connection. */
import { screen } from "@testing-library/react-native";
import { buildSearchRoute, KOPE_SHOP, servePlaces } from "../support/placesServer.js";
import { renderApp } from "../support/renderApp.js";
import { pressButton, setOnline } from "../support/screenActions.js";
import { buildTrips, getDepartureLabels } from "../support/stopScreen.js";

test.each([
  ["with a key", "test-key", "Kope Shop"],
  ["without a key", "", "Restaurants"],
])(
  "offline and %s, Nearby needs a connection and the rest loads",
  async (_description, apiKey, onlineText) => {
    const { server, places } = await servePlaces(buildSearchRoute([KOPE_SHOP]), apiKey);
    const feed = { stops: [{ id: "A", name: "Ala Moana Center" }], trips: buildTrips(["08:00", "09:00"]) };
    const { adapters } = await renderApp({ feed, adapters: { places } });
    await setOnline(adapters, false);

    await pressButton(/^Ala Moana Center/);

    expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
    expect(screen.queryByText(onlineText)).toBeNull();
    expect(getDepartureLabels()[0]).toBe("Line 2 to Waikiki, 8:00 AM, first of the day");
    expect(screen.getByRole("button", { name: "Walk here" })).toBeEnabled();
    expect(screen.getByRole("button", { name: "Add to Favorites" })).toBeEnabled();
    expect(screen.getByTestId("map-pin")).toBeOnTheScreen();
    expect(server.requests).toEqual([]);

    await setOnline(adapters, true);
    expect(await screen.findByText(onlineText)).toBeOnTheScreen();
  },
);
