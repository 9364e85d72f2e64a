/** Tests switching, adding and removing systems. */
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { buildFeedZip } from "../support/feedBuilder.js";
import { createPickedFile } from "../support/pickedFile.js";
import { renderApp } from "../support/renderApp.js";
import { pressButton, pressControl, setOnline } from "../support/screenActions.js";
import { describeFeed } from "../support/syncFixtures.js";
import { listFilePaths } from "../support/testAdapters.js";

const feed = describeFeed(["08:00"], { stops: [{ id: "A", name: "Ala Moana Center" }] });
const CALTRAIN_ZIP = buildFeedZip(
  describeFeed(["09:00"], { agency: { name: "Caltrain" }, stops: [{ id: "A", name: "Palo Alto" }] }),
);

async function openPicker() {
  await pressControl("tab", "More");
  await pressButton("Switch System");
}

async function renderPicker() {
  const app = await renderApp({ feed });
  await openPicker();
  return app;
}

async function addCaltrainFile() {
  const app = await renderPicker();
  app.adapters.documentPicker.setPickedFile(createPickedFile(CALTRAIN_ZIP));
  await pressButton("Add from a file");
  await screen.findByText("Palo Alto");
  return app;
}

async function submitFeedUrl(text) {
  await pressButton("Add from a link");
  fireEvent.changeText(await screen.findByLabelText("Schedule link"), text);
  await pressButton("Add");
}

test("switches to an installed system offline", async () => {
  const { adapters } = await addCaltrainFile();
  await setOnline(adapters, false);
  await openPicker();

  await pressButton(/^TheBus and Skyline.*Downloaded$/);

  expect(await screen.findByText("Ala Moana Center")).toBeOnTheScreen();
});

test("adds an agency from an HTTPS link", async () => {
  const { adapters } = await renderPicker();
  // The loopback server has no TLS, so both network adapters are mocks here.
  jest.spyOn(adapters.http, "request").mockResolvedValue({ status: 200, headers: {}, data: [] });
  const mockDownload = jest
    .spyOn(adapters.downloader, "downloadFile")
    .mockImplementation(({ path }) => adapters.fileSystem.writeFile(path, CALTRAIN_ZIP));

  await submitFeedUrl("https://transit.example/gtfs.zip");

  expect(await screen.findByText("Palo Alto")).toBeOnTheScreen();
  expect(mockDownload.mock.calls[0][0].url).toBe("https://transit.example/gtfs.zip");
});

test("refuses a link that is not HTTPS", async () => {
  const { system } = await renderPicker();

  await submitFeedUrl(system.feedUrl);

  expect(screen.getByText("Enter a full link that starts with https://")).toBeOnTheScreen();
});

test("a system from a file is restored by choosing the file again", async () => {
  const { adapters, restartApp } = await addCaltrainFile();
  await adapters.fileSystem.deletePath("schedules");
  await restartApp();

  await pressButton("Choose the file again");

  expect(await screen.findByText("Palo Alto")).toBeOnTheScreen();
});

test("removing the active system activates another", async () => {
  await addCaltrainFile();
  await openPicker();

  await pressButton("Remove Caltrain");
  await pressButton("Remove");

  expect(await screen.findByLabelText(/^TheBus and Skyline.*In use$/)).toBeOnTheScreen();
  expect(screen.queryByText("Caltrain")).not.toBeOnTheScreen();
});

test("removing the last system frees its files and returns to the first run", async () => {
  const { adapters } = await renderPicker();

  await pressButton("Remove TheBus and Skyline");
  await pressButton("Remove");

  await screen.findByText("Welcome to Alanui");
  await waitFor(async () => expect(await listFilePaths(adapters.fileSystem)).toEqual([]));
  await pressButton(/^TheBus and Skyline/);
  expect(await screen.findByText("Ala Moana Center")).toBeOnTheScreen();
});

test("going back after removing the last system shows the picker again", async () => {
  await renderPicker();
  await pressButton("Remove TheBus and Skyline");
  await pressButton("Remove");
  await screen.findByText("Welcome to Alanui");

  act(() => router.back());

  expect(await screen.findByText("Welcome to Alanui")).toBeOnTheScreen();
});
