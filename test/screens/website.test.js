/** The official website and Fares. The web view is a fake, so no URL here is requested. */
import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { findWebView } from "../support/fakeViews.js";
import { buildFeedFiles, zipFeedFiles } from "../support/feedBuilder.js";
import { renderApp } from "../support/renderApp.js";
import { pressButton, setOnline } from "../support/screenActions.js";
import { buildTrips } from "../support/stopScreen.js";
import { FEED_PATH } from "../support/testSystem.js";

const HOME_URL = "https://transit.example/";
const TRIPS = buildTrips(["08:00"]);

function renderWebsite({ url = "/website", websiteUrl = HOME_URL, agency } = {}) {
  return renderApp({ url, feed: { agency, trips: TRIPS }, system: { websiteUrl } });
}

async function findSourceUrl() {
  return (await findWebView()).props.source.uri;
}

async function fireWebViewEvent(eventName, nativeEvent) {
  fireEvent(await findWebView(), eventName, { nativeEvent });
}

/** Resolves to whether the web view may load `url`. */
async function requestNavigation(url) {
  const { props } = await findWebView();
  return act(async () => props.onShouldStartLoadWithRequest({ url }));
}

test("a deep link cannot choose the URL", async () => {
  await renderWebsite({
    url: "/website?url=https://a.example&page=https://b.example&source=https://c.example",
  });

  expect(await findSourceUrl()).toBe(HOME_URL);
});

test("shows progress until the page has loaded", async () => {
  await renderWebsite();

  await fireWebViewEvent("loadProgress", { progress: 0.4 });
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 40 });
  await fireWebViewEvent("load", { url: HOME_URL });
  expect(screen.queryByRole("progressbar")).toBeNull();
});

test("the toolbar goes back and reloads", async () => {
  await renderWebsite();
  const webView = await findWebView();
  expect(screen.getByRole("button", { name: "Previous page" })).toBeDisabled();
  fireEvent(webView, "navigationStateChange", { canGoBack: true });

  await pressButton("Previous page");
  await pressButton("Reload");

  expect(webView.props.mockMethods.goBack).toHaveBeenCalledTimes(1);
  expect(webView.props.mockMethods.reload).toHaveBeenCalledTimes(1);
});

test("Android's back button goes to the previous page", async () => {
  await renderWebsite();
  const webView = await findWebView();
  const listenerSpy = jest.spyOn(BackHandler, "addEventListener");
  fireEvent(webView, "navigationStateChange", { canGoBack: true });
  const [, handleBackPress] = listenerSpy.mock.lastCall;

  expect(handleBackPress()).toBe(true);
  expect(webView.props.mockMethods.goBack).toHaveBeenCalledTimes(1);
});

test("the callback decides every navigation", async () => {
  const { adapters } = await renderWebsite();
  await fireWebViewEvent("load", { url: HOME_URL });

  expect((await findWebView()).props.originWhitelist).toEqual(["*"]);
  expect(await requestNavigation("https://transit.example/routes")).toBe(true);
  expect(await requestNavigation("https://other.example/")).toBe(false);
  expect(await requestNavigation("tel:8085550100")).toBe(false);
  expect(await requestNavigation("intent://scan")).toBe(false);
  expect(adapters.linking.openedUrls).toEqual(["https://other.example/", "tel:8085550100"]);
});

test("a new window on the site loads in the same web view, over HTTPS", async () => {
  await renderWebsite();
  await fireWebViewEvent("load", { url: HOME_URL });

  await fireWebViewEvent("openWindow", { targetUrl: 'http://transit.example/?q=")' });

  expect((await findWebView()).props.mockMethods.injectJavaScript.mock.calls).toEqual([
    ['location.assign("https://transit.example/?q=\\")"); true;'],
  ]);
});

test("an HTTP website loads over HTTPS, and opens in the browser if that fails", async () => {
  const { adapters } = await renderWebsite({ websiteUrl: "http://transit.example/" });
  expect(await findSourceUrl()).toBe("https://transit.example/");

  await fireWebViewEvent("error", {});
  await pressButton("Open in browser");

  expect(adapters.linking.openedUrls).toEqual(["http://transit.example/"]);
});

test("Retry loads the last page again", async () => {
  await renderWebsite();
  await fireWebViewEvent("load", { url: "https://transit.example/routes" });
  await fireWebViewEvent("error", {});

  await pressButton("Retry");

  expect(await findSourceUrl()).toBe("https://transit.example/routes");
});

test("says so when the first page redirects to another site", async () => {
  await renderWebsite();

  await requestNavigation("https://county.example/transit");

  expect(screen.getByText("This page is on another site")).toBeOnTheScreen();
});

test("offline, shows a message and loads on reconnection", async () => {
  const { adapters } = await renderWebsite();
  await setOnline(adapters, false);
  await screen.findByText("You're offline");

  await setOnline(adapters, true);

  expect(await findSourceUrl()).toBe(HOME_URL);
});

test("a loaded page stays when the connection drops", async () => {
  const { adapters } = await renderWebsite();
  await fireWebViewEvent("load", { url: HOME_URL });
  const { mockMethods } = (await findWebView()).props;

  await setOnline(adapters, false);

  expect(screen.getByText(/^The website needs a connection/)).toBeOnTheScreen();
  expect((await findWebView()).props.mockMethods).toBe(mockMethods);
});

test("says so when a system has no website", async () => {
  await renderWebsite({ websiteUrl: "" });

  expect(await screen.findByText("No website listed")).toBeOnTheScreen();
});

describe("Fares", () => {
  const url = "/website?page=fares";

  test("opens the feed's fare URL, also on another host", async () => {
    await renderWebsite({ url, agency: { fareUrl: "https://county.example/fares" } });

    expect(await findSourceUrl()).toBe("https://county.example/fares");
    expect(await requestNavigation("https://county.example/passes")).toBe(true);
  });

  test("offers the website when the feed has no fare URL", async () => {
    await renderWebsite({ url });

    await pressButton("Official Website");

    expect(await findSourceUrl()).toBe(HOME_URL);
  });

  test("offers a choice between agencies with different fare URLs", async () => {
    const { server, restartApp } = await renderApp();
    const agencyTable = [
      "agency_id,agency_name,agency_timezone,agency_fare_url",
      "1,TheBus,Pacific/Honolulu,https://bus.example/fares",
      "2,Skyline,Pacific/Honolulu,https://rail.example/fares",
    ].join("\n");
    const body = zipFeedFiles({ ...buildFeedFiles({ trips: TRIPS }), "agency.txt": agencyTable });
    server.setRoute(FEED_PATH, { body });
    await pressButton(/TheBus and Skyline/);
    await screen.findByRole("searchbox");
    await restartApp({ url });

    await pressButton(/Skyline/);

    expect(await findSourceUrl()).toBe("https://rail.example/fares");
  });
});
