/** Opens and reads the Map tab and the system map viewer in screen tests. */
import { screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import { fireLayoutEvents } from "./gestures.js";
import { buildLineTrip } from "./lineTrips.js";
import { renderApp } from "./renderApp.js";
import { pressButton } from "./screenActions.js";
import { serveSystemMap } from "./systemMaps.js";

const VIEWPORT = { width: 400, height: 400 };
const DEFAULT_FEED = { trips: [buildLineTrip("AB")] };

/** Takes the options of `renderApp` and the `routes` of `serveSystemMap`. Maps are 400 by 400 points. */
export async function renderMapTab({ routes, ...options } = {}) {
  const { mapServer, asset } = await serveSystemMap(routes);
  const app = await renderApp({
    url: "/map",
    feed: DEFAULT_FEED,
    system: { mapAssets: [asset] },
    ...options,
  });
  await screen.findByTestId("network-map");
  await fireLayoutEvents(VIEWPORT);
  await screen.findByLabelText("Map of all lines");
  return { ...app, mapServer };
}

export async function downloadSystemMap() {
  await pressButton("Download System Map");
  await screen.findByRole("button", { name: "Open System Map" });
}

export async function openSystemMap() {
  await pressButton("Open System Map");
  await screen.findByTestId("map-viewer");
  await fireLayoutEvents(VIEWPORT);
}

/** Returns the rounded rectangle that the layer with `testId` covers under its animated transform. */
export function getLayerFrame(testId) {
  const { width, transform } = getAnimatedStyle(screen.getByTestId(testId));
  const { translateX, translateY, scale } = Object.assign({}, ...transform);
  return { x: Math.round(translateX) + 0, y: Math.round(translateY) + 0, width: Math.round(width * scale) };
}
