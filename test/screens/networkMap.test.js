/** Tests the Map tab's network map. At first, the bus stops are at (200, 376) and (200, 24). */
import { screen, waitFor } from "@testing-library/react-native";
import { fireGesture } from "../support/gestures.js";
import { getLayerFrame, renderMapTab } from "../support/mapScreen.js";
import { pressButton, pressControl } from "../support/screenActions.js";

const feed = {
  stops: [
    { id: "A", name: "KING ST" },
    { id: "B", name: "PALI HWY" },
    { id: "C", name: "Halawa" },
  ],
  lines: [{ id: "SKY", routeType: 1 }],
  trips: [
    {
      lineId: "2",
      stopTimes: [
        ["A", "08:00"],
        ["B", "08:10"],
      ],
    },
    {
      lineId: "SKY",
      stopTimes: [
        ["C", "08:00"],
        ["D", "08:10"],
      ],
    },
  ],
};

test("shows only the current mode's lines and stops", async () => {
  await renderMapTab({ feed });
  expect(screen.getAllByTestId("map-line")).toHaveLength(1);
  expect(screen.getByText("King St")).toBeOnTheScreen();
  expect(screen.queryByText("Halawa")).toBeNull();

  await pressControl("radio", "Rail");

  expect(await screen.findByText("Halawa")).toBeOnTheScreen();
  expect(screen.queryByText("King St")).toBeNull();
});

test("opens the stop under a tap", async () => {
  await renderMapTab({ feed });

  await fireGesture("network-tap", { x: 190, y: 370 });

  expect(await screen.findByRole("heading", { name: "King St" })).toBeOnTheScreen();
});

test("redraws at viewport size when a gesture ends", async () => {
  await renderMapTab({ feed });

  await fireGesture("network-pinch", { scale: 4, focalX: 200, focalY: 376 });

  await waitFor(() => expect(screen.queryAllByText("Pali Hwy").length).toBe(0));
  expect(screen.getByText("King St")).toBeOnTheScreen();
  expect(getLayerFrame("map-layer")).toEqual({ x: 0, y: 0, width: 400 });
});

describe("the rider's position", () => {
  test("appears only on request", async () => {
    await renderMapTab({ feed });
    expect(screen.queryByTestId("map-rider")).toBeNull();

    await pressButton("Show my position");

    expect((await screen.findByTestId("map-rider")).props.d).toBe("M2000 2000h1");
  });

  test("leaves the map unmoved when it is outside the network", async () => {
    const { adapters } = await renderMapTab({ feed });
    adapters.location.setPosition({ lat: 35.68, lon: 139.77 });

    await pressButton("Show my position");

    expect(await screen.findByText("You're outside the area of this map.")).toBeOnTheScreen();
    expect(screen.getByText("King St")).toBeOnTheScreen();
  });

  test("offers Settings when the permission is denied", async () => {
    const { adapters } = await renderMapTab({ feed });
    adapters.location.setPermission({ isGranted: false });

    await pressButton("Show my position");

    expect(await screen.findByRole("link", { name: "Open Settings" })).toBeOnTheScreen();
  });
});
