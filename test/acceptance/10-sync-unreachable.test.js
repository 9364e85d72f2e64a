/** Acceptance check 10: a sync with the server unreachable. */
import { screen } from "@testing-library/react-native";
import { renderApp } from "../support/renderApp.js";
import { pressButton, pressControl } from "../support/screenActions.js";
import { describeFeed } from "../support/syncFixtures.js";

test("Sync with the server unreachable shows an error, and the old schedule still answers", async () => {
  const { server } = await renderApp({
    feed: describeFeed(["08:00"], { stops: [{ id: "A", name: "Ala Moana Center" }] }),
  });
  await server.close();
  await pressControl("tab", "More");

  await pressButton("Sync");

  expect(await screen.findByText(/^Couldn't reach the agency's server/)).toBeOnTheScreen();
  await pressControl("tab", "Stops");
  await pressButton(/^Ala Moana Center/);
  expect(await screen.findByLabelText(/^Line 2 to Waikiki.*8:00 AM/)).toBeOnTheScreen();
});
