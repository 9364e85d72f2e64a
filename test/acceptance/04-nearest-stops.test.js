/** Acceptance check 4: Nearest with location allowed. */
import { screen } from "@testing-library/react-native";
import { buildLineTrip } from "../support/lineTrips.js";
import { renderApp } from "../support/renderApp.js";
import { getLabels, pressButton } from "../support/screenActions.js";

test("Nearest lists exactly 5 stops by ascending distance", async () => {
  const { adapters } = await renderApp({ feed: { trips: [buildLineTrip("ABCDEFG")] } });
  adapters.location.setPosition({ lat: 21.328, lon: -157.85 });

  await pressButton("Nearest");
  await screen.findByText("Scheduled");

  expect(getLabels(/^[A-G], /).map((label) => label[0])).toEqual(["D", "E", "C", "F", "B"]);
  expect(getLabels(/ walk$/)).toEqual([
    "370 ft south, 2 min walk",
    "0.6 mi north, 12 min walk",
    "0.7 mi south, 15 min walk",
    "1.2 mi north, 25 min walk",
    "1.3 mi south, 28 min walk",
  ]);
});
