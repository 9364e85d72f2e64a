/** Acceptance check 9: a sync with an unchanged feed. */
import { screen } from "@testing-library/react-native";
import { renderApp } from "../support/renderApp.js";
import { pressButton, pressControl } from "../support/screenActions.js";
import { describeFeed } from "../support/syncFixtures.js";

test('Sync with an unchanged feed shows "Up to date" and keeps the version', async () => {
  await renderApp({ feed: describeFeed(["08:00"], { version: "2027-A" }) });
  await pressControl("tab", "More");

  await pressButton("Sync");

  expect(await screen.findByText("Up to date")).toBeOnTheScreen();
  expect(screen.getByLabelText("Version, 2027-A")).toBeOnTheScreen();
});
