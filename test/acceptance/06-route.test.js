/** Acceptance check 6: a route between two stops of one line, and its path on the map. */
import { screen, waitFor } from "@testing-library/react-native";
import { buildTrip } from "../support/plannerFixtures.js";
import { chooseEndpoint, findItineraryLabels, openFirstItinerary } from "../support/plannerScreen.js";
import { renderApp } from "../support/renderApp.js";
import { pressControl, setOnline } from "../support/screenActions.js";

/** Returns the direction of each segment of the drawn ride as `[sign of x, sign of y]`. North is negative y. */
function getRideDirections() {
  const points = screen
    .getByTestId("map-ride")
    .props.d.split(/[ML]/)
    .slice(1)
    .map((text) => text.trim().split(/[ ,]/).map(Number));
  return points
    .slice(1)
    .map((point, index) => point.map((value, axis) => Math.sign(value - points[index][axis])));
}

test("a route on one line has no transfer, departs before it arrives, and the map draws the part ridden", async () => {
  // The shape runs north through A, turns east to B, and ends to the south of B.
  const feed = {
    stops: [
      { id: "START", lat: 21.28, lon: -157.85 },
      { id: "A", lat: 21.3, lon: -157.85 },
      { id: "B", lat: 21.32, lon: -157.83 },
      { id: "END", lat: 21.3, lon: -157.83 },
    ],
    shapes: [
      {
        id: "S",
        points: [
          [21.28, -157.85],
          [21.32, -157.85],
          [21.32, -157.83],
          [21.3, -157.83],
        ],
      },
    ],
    trips: [buildTrip("2", "START 07:00, A 07:10, B 07:25, END 07:35", { shapeId: "S" })],
  };
  const { adapters } = await renderApp({ feed });
  await setOnline(adapters, false);
  await pressControl("tab", "Route");

  await chooseEndpoint("From", /^A,/);
  await chooseEndpoint("To", /^B,/);

  expect(await findItineraryLabels()).toEqual([
    "Leave 7:10 AM, arrive 7:25 AM, 15 min, Line 2, No transfers, Leave in 10 min",
  ]);
  await openFirstItinerary();
  await waitFor(() =>
    expect(getRideDirections()).toEqual([
      [0, -1],
      [1, 0],
    ]),
  );
  expect(screen.getAllByTestId("map-pin")).toHaveLength(2);
});
