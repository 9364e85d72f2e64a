/** Acceptance check 8: a favorite survives a restart, and a swipe deletes it. */
import { screen } from "@testing-library/react-native";
import { renderFavorites, swipeFavorite } from "../support/favoritesScreen.js";
import { getLabels, pressControl } from "../support/screenActions.js";
import { buildTrips } from "../support/stopScreen.js";

test("a starred stop is in Favorites after a restart, and a swipe leaves the empty state", async () => {
  const feed = { stops: [{ id: "A", name: "Ala Moana Center" }], trips: buildTrips(["07:20"]) };
  const { restartApp } = await renderFavorites({ feed, paths: ["/stop/A"] });

  await restartApp();
  await pressControl("tab", "Favorites");
  expect(await screen.findByLabelText(/^Ala Moana Center.*7:20 AM, in 20 min/)).toBeOnTheScreen();

  await swipeFavorite(/^Ala Moana Center/);
  expect(await screen.findByText("Tap the star on a stop or route")).toBeOnTheScreen();
  expect(getLabels(/^Ala Moana Center/)).toEqual([]);
});
