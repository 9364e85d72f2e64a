/** Acceptance check 1: the first install. */
import { screen } from "@testing-library/react-native";
import { renderApp } from "../support/renderApp.js";
import { pressButton } from "../support/screenActions.js";

test("picking Honolulu in an empty app takes the progress bar to 100% and lists its stops", async () => {
  const feed = {
    stops: [
      { id: "A", name: "Ala Moana Center" },
      { id: "B", name: "Waikiki Beach" },
    ],
    trips: [
      {
        stopTimes: [
          ["A", "08:00"],
          ["B", "08:10"],
        ],
      },
    ],
  };
  await renderApp({ feed, isInstalled: false });

  await pressButton(/^TheBus and Skyline, Honolulu/);

  expect(await screen.findByRole("progressbar", { value: { now: 100 } })).toHaveTextContent(/100%/);
  expect(await screen.findByText("Ala Moana Center")).toBeOnTheScreen();
  expect(screen.getByText("Waikiki Beach")).toBeOnTheScreen();
  expect(screen.getByRole("tab", { name: "Stops" })).toBeSelected();
});
