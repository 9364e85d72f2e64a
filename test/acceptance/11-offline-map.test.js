/** Acceptance check 11: a downloaded map zooms and pans offline. */
import { screen, waitFor } from "@testing-library/react-native";
import { fireGesture } from "../support/gestures.js";
import { downloadSystemMap, getLayerFrame, openSystemMap, renderMapTab } from "../support/mapScreen.js";
import { setOnline } from "../support/screenActions.js";

test("a downloaded map opens, zooms and pans offline after a restart", async () => {
  const { adapters, mapServer, restartApp } = await renderMapTab();
  await downloadSystemMap();
  await setOnline(adapters, false);
  await mapServer.close();
  await restartApp({ url: "/map" });

  await openSystemMap();
  expect(getLayerFrame("map-level-0")).toEqual({ x: 0, y: 100, width: 400 });

  await fireGesture("viewer-pinch", { scale: 3, focalX: 100, focalY: 200 });
  expect(await screen.findByText("3×")).toBeOnTheScreen();
  await waitFor(() => expect(getLayerFrame("map-level-0")).toEqual({ x: -200, y: -100, width: 1200 }));

  await fireGesture("viewer-pan", { translationX: -150, translationY: 40 });
  await waitFor(() => expect(getLayerFrame("map-level-0")).toEqual({ x: -350, y: -60, width: 1200 }));
});
