/** Renders the whole app, with its real router, routes and services, over the test adapters. */
import { render, screen } from "@testing-library/react-native";
import { createURL, getLinkingURL } from "expo-linking";
import { createApp } from "../../src/createApp.js";
import { FAKE_VIEWS } from "./fakeViews.js";
import { createInstalledContext, serveTestSystem } from "./testSystem.js";

function launchApp(adapters, url) {
  getLinkingURL.mockReturnValue(createURL(url));
  const App = createApp(adapters);
  render(<App />);
}

/**
 * Launches the app at `url` and resolves to `{ adapters, server, system, restartApp }`. It takes the options of
 * `serveTestSystem`. A `feed` is installed before the launch unless `isInstalled` is false.
 * Start-up is asynchronous, so a test's first query must be a `findBy`.
 */
export async function renderApp({ url = "/", isInstalled = true, ...options } = {}) {
  const prepareSystem = options.feed && isInstalled ? createInstalledContext : serveTestSystem;
  const { adapters, server, system } = await prepareSystem({
    ...options,
    adapters: { ...options.adapters, views: { ...FAKE_VIEWS, ...options.adapters?.views } },
  });

  /** Unmounts the app and launches a new one over the same storage and files. */
  async function restartApp({ url: restartUrl = "/" } = {}) {
    await screen.unmountAsync();
    launchApp(adapters, restartUrl);
  }

  launchApp(adapters, url);
  return { adapters, server, system, restartApp };
}
