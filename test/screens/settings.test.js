/** Tests Settings and About. */
import { screen } from "@testing-library/react-native";
import { renderApp } from "../support/renderApp.js";
import { pressButton, pressControl } from "../support/screenActions.js";
import { describeFeed } from "../support/syncFixtures.js";

const feed = describeFeed(["08:00"]);

test("saves the walking speed", async () => {
  const { adapters } = await renderApp({ url: "/more", feed });
  await pressButton("Settings");

  await pressControl("radio", /^Slow/);

  await screen.findByRole("radio", { name: "Slow, 2.0 mph", checked: true });
  expect(JSON.parse(adapters.storage.items.get("alanui.settings")).state.walkingSpeedMps).toBe(0.9);
});

test("About has the version, the agency's credit and the privacy statement", async () => {
  await renderApp({ url: "/more", feed, system: { credit: "Data provided by permission" } });

  await pressButton("About");

  expect(await screen.findByText("Version 1.0.0")).toBeOnTheScreen();
  expect(screen.getByText("Data provided by permission")).toBeOnTheScreen();
  expect(screen.getByText(/^Alanui has no account, ads or tracking/)).toBeOnTheScreen();
});
