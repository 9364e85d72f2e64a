/** Tests the download, viewer and manager of system maps. The first page is twice as wide as it is high. */
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { createFakeMapRendererView } from "../support/fakeViews.js";
import { fireGesture } from "../support/gestures.js";
import { downloadSystemMap, getLayerFrame, openSystemMap, renderMapTab } from "../support/mapScreen.js";
import { pressButton, setOnline } from "../support/screenActions.js";
import { MAP_PATH } from "../support/systemMaps.js";
import { listFilePaths } from "../support/testAdapters.js";
import { createStalledRoute } from "../support/testServer.js";

async function renderViewer() {
  await renderMapTab();
  await downloadSystemMap();
  await openSystemMap();
}

function waitForPageFrame(expectedFrame) {
  return waitFor(() => expect(getLayerFrame("map-level-0")).toEqual(expectedFrame));
}

function getTilePaths() {
  return screen.getAllByTestId("map-tile").map((tile) => fileURLToPath(tile.props.source.uri));
}

describe("a download", () => {
  test("needs a connection", async () => {
    const { adapters } = await renderMapTab();

    await setOnline(adapters, false);

    expect(screen.getByText("Connect to download this map")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Download System Map" })).toBeDisabled();
  });

  test("shows its progress, and leaves no file when it is cancelled", async () => {
    const { route } = createStalledRoute(Buffer.alloc(1000));
    const { adapters } = await renderMapTab({ routes: { [MAP_PATH]: route } });
    await pressButton("Download System Map");
    await screen.findByText("20%");

    await pressButton("Cancel");

    expect(await screen.findByRole("button", { name: "Download System Map" })).toBeOnTheScreen();
    await waitFor(async () => expect(await adapters.fileSystem.listNames("maps")).toEqual([]));
  });

  test("whose render failed can be retried offline", async () => {
    const appendChunk = jest.fn().mockRejectedValueOnce(new Error("out of memory"));
    const views = { MapRenderer: createFakeMapRendererView({ appendChunk }) };
    const { adapters, mapServer } = await renderMapTab({ adapters: { views } });
    await pressButton("Download System Map");
    await screen.findByRole("button", { name: "Retry" });
    await setOnline(adapters, false);

    await pressButton("Retry");

    expect(await screen.findByRole("button", { name: "Open System Map" })).toBeOnTheScreen();
    expect(mapServer.requests).toHaveLength(1);
  });
});

describe("the viewer", () => {
  beforeEach(renderViewer);

  test("pinches from 1× to 6× and no further", async () => {
    await fireGesture("viewer-pinch", { scale: 20, focalX: 200, focalY: 200 });
    await waitForPageFrame({ x: -1000, y: -400, width: 2400 });

    await fireGesture("viewer-pinch", { scale: 0.01, focalX: 0, focalY: 0 });
    await waitForPageFrame({ x: 0, y: 100, width: 400 });
  });

  test("pans no further than the edge of the page", async () => {
    await fireGesture("viewer-pinch", { scale: 4, focalX: 200, focalY: 200 });

    await fireGesture("viewer-pan", { translationX: 5000, translationY: -5000 });

    await waitForPageFrame({ x: 0, y: -400, width: 1600 });
  });

  test("zooms in on a double tap, and back to 1× from 6×", async () => {
    await fireGesture("viewer-double-tap", { x: 400, y: 200 });
    await waitForPageFrame({ x: -600, y: -50, width: 1000 });
    await fireGesture("viewer-double-tap", { x: 400, y: 200 });
    await waitForPageFrame({ x: -2000, y: -400, width: 2400 });

    await fireGesture("viewer-double-tap", { x: 400, y: 200 });

    await waitForPageFrame({ x: 0, y: 100, width: 400 });
  });

  test("zooms and pans without a gesture", async () => {
    expect(screen.getByRole("button", { name: "Zoom out" })).toBeDisabled();

    await pressButton("Zoom in");
    fireEvent(screen.getByLabelText("System Map"), "accessibilityAction", {
      nativeEvent: { actionName: "right" },
    });

    await waitForPageFrame({ x: -400, y: 0, width: 800 });
  });

  test("shows one overview at 1×, and adds only the visible tiles at 6×", async () => {
    expect(getTilePaths()).toHaveLength(1);

    await fireGesture("viewer-pinch", { scale: 6, focalX: 200, focalY: 200 });
    await screen.findByText("6×");

    expect(getTilePaths().map(existsSync)).toEqual([true, true, true, true, true]);
  });

  test("opens the next page at 1×", async () => {
    await pressButton("Zoom in");

    await pressButton("Next page");

    expect(screen.getByText("Page 2 of 2")).toBeOnTheScreen();
    await waitForPageFrame({ x: 100, y: 0, width: 200 });
  });
});

test("the manager deletes a map and its files after a confirmation", async () => {
  const { adapters, restartApp } = await renderMapTab();
  await downloadSystemMap();
  await restartApp({ url: "/maps" });

  await pressButton("Delete System Map");
  await pressButton("Delete");

  expect(await screen.findByText("No downloaded maps")).toBeOnTheScreen();
  await waitFor(async () => expect(await listFilePaths(adapters.fileSystem, "maps")).toEqual([]));
});

test("a link to a map that is not downloaded says so", async () => {
  const { restartApp } = await renderMapTab();

  await restartApp({ url: "/maps/unknown" });

  expect(await screen.findByText("This map isn't saved on this phone.")).toBeOnTheScreen();
});
