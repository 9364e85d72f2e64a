/** Causes render errors through the adapters. */
import { screen } from "@testing-library/react-native";
import * as SplashScreen from "expo-splash-screen";
import { createFakeConnectivity } from "../../dev/fakes/connectivity.js";
import { TWO_MODE_FEED as feed } from "../support/favoritesApp.js";
import { renderApp } from "../support/renderApp.js";
import { pressButton, pressControl } from "../support/screenActions.js";

jest.mock("expo-splash-screen", () => ({ hide: jest.fn(), preventAutoHideAsync() {} }));

function throwError() {
  throw new Error("injected render error");
}

beforeEach(() => {
  jest.spyOn(console, "error").mockImplementation();
});

async function renderFailingWebsite() {
  const WebView = jest.fn(throwError);
  await renderApp({ feed, url: "/website", adapters: { views: { WebView } } });
  await screen.findByText("Something went wrong");
  return WebView;
}

test.each(["Go to Stops", "Back"])("%s leaves a screen that fails every time", async (buttonName) => {
  await renderFailingWebsite();
  expect(screen.queryByText(/injected/)).toBeNull();

  await pressButton(buttonName);

  expect(await screen.findByText("All stops")).toBeOnTheScreen();
});

test("Retry shows a screen that no longer fails", async () => {
  (await renderFailingWebsite()).mockReturnValue(null);

  await pressButton("Retry");

  expect(await screen.findByRole("heading", { name: /Website/i })).toBeOnTheScreen();
});

test("the other tabs work while one fails", async () => {
  await renderApp({ feed, url: "/map", system: { mapAssets: null } });
  await screen.findByText("Something went wrong");

  await pressControl("tab", "Stops");

  expect(await screen.findByText("All stops")).toBeOnTheScreen();
});

test("an error outside the screens hides the splash screen, and Retry starts the app", async () => {
  const connectivity = createFakeConnectivity();
  await renderApp({ feed, adapters: { connectivity } });
  const mockIsOnline = jest.spyOn(connectivity, "isOnline").mockImplementation(throwError);
  SplashScreen.hide.mockClear();
  await screen.findByText("Something went wrong");
  expect(SplashScreen.hide).toHaveBeenCalled();
  mockIsOnline.mockRestore();

  await pressButton("Retry");

  expect(await screen.findByText("All stops")).toBeOnTheScreen();
});
