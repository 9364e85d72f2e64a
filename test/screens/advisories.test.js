/** The advisory list, an advisory's full text, and the note on schedule screens. */
import { screen } from "@testing-library/react-native";
import {
  buildAlertListing,
  buildDisruptionPage,
  buildNotice,
  encodeAlerts,
  getDetailPath,
  serveAdvisorySources,
  SIGN_IN_PAGE,
} from "../support/advisoryFixtures.js";
import { findWebView } from "../support/fakeViews.js";
import { parseLocalTime } from "../support/feedBuilder.js";
import { renderApp } from "../support/renderApp.js";
import { advanceClock, pressButton, setOnline } from "../support/screenActions.js";
import { buildTrips } from "../support/stopScreen.js";

const FEED = { stops: [{ id: "A", code: "131", name: "King St" }], trips: buildTrips(["08:00"]) };
const CLOSURE = buildNotice("Stop Closure", "Route(s) 40.", "Closed (stop #437). Use King St (stop #131).");
const CLOSURE_SOURCE = { "thebus-disruptions": buildDisruptionPage(CLOSURE) };

async function renderAdvisories(bodiesByFormat, url = "/advisories") {
  const { server, advisorySources } = await serveAdvisorySources(bodiesByFormat);
  return { ...(await renderApp({ feed: FEED, system: { advisorySources }, url })), server };
}

function renderAlerts(alerts, url) {
  return renderAdvisories({ "gtfs-realtime": encodeAlerts(alerts) }, url);
}

test("offline after a restart, the list and the full text are labelled with the fetch time", async () => {
  const { adapters, restartApp } = await renderAdvisories(CLOSURE_SOURCE);
  await screen.findByText("Updated Jan 11, 2027, 7:00 AM");
  await setOnline(adapters, false);
  await advanceClock(adapters, 3_600_000);
  await restartApp({ url: "/advisories" });

  expect(await screen.findByText("As of Jan 11, 2027, 7:00 AM")).toBeOnTheScreen();
  expect(await screen.findByText("Jan 6, 2027, 9:15 AM")).toBeOnTheScreen();
  expect(screen.getByText("Closed (stop #437). Use King St (stop #131).")).toBeOnTheScreen();
  await pressButton(/Stop Closure/);

  await screen.findByText("Stops mentioned");
  expect(screen.getByText("Route(s) 40. Closed (stop #437). Use King St (stop #131).")).toBeOnTheScreen();
  expect(screen.getByText("As of Jan 11, 2027, 7:00 AM")).toBeOnTheScreen();
});

test("an unrecognized page keeps the cache and its time, and opens in the web view", async () => {
  const { adapters, server } = await renderAdvisories({
    ...CLOSURE_SOURCE,
    "gtfs-realtime": encodeAlerts([]),
  });
  await screen.findByText(/^Updated/);
  await advanceClock(adapters, 60_000);
  server.setRoute("/thebus-disruptions", { body: "<h1>Service Disruption</h1>" });

  await pressButton("Refresh");

  expect(await screen.findByText("As of Jan 11, 2027, 7:00 AM")).toBeOnTheScreen();
  expect(screen.getByText("Stop Closure")).toBeOnTheScreen();
  await pressButton("Open page");
  expect((await findWebView()).props.source.uri).toBe(server.getUrl("/thebus-disruptions"));
});

test("says No advisories only once every source has said so", async () => {
  const { server } = await renderAdvisories({
    "thebus-disruptions": SIGN_IN_PAGE,
    "gtfs-realtime": encodeAlerts([]),
  });
  await screen.findByText(/^Couldn't read the agency's service disruptions/);
  expect(screen.queryByText("No advisories")).toBeNull();
  server.setRoute("/thebus-disruptions", { body: buildDisruptionPage("No service disruptions.") });

  await pressButton("Retry");

  expect(await screen.findByText("No advisories")).toBeOnTheScreen();
});

test("offline without a cache, the list asks for a connection and loads on reconnection", async () => {
  const { adapters } = await renderAdvisories(CLOSURE_SOURCE, "/more");
  await setOnline(adapters, false);
  await pressButton("Service Advisories");
  await screen.findByText("You're offline");

  await setOnline(adapters, true);

  expect(await screen.findByText("Stop Closure")).toBeOnTheScreen();
});

test("an alert whose detail page failed is listed and opens in the web view", async () => {
  const { server } = await renderAdvisories({ "thebus-rider-alerts": buildAlertListing(["Parade"]) });

  await pressButton(/The full text hasn't loaded/);
  await pressButton("Open the agency's page");

  expect((await findWebView()).props.source.uri).toBe(server.getUrl(getDetailPath(0)));
});

test("an alert appears in the device's language", async () => {
  const { adapters, restartApp } = await renderAlerts([{ titles: { en: "Detour", es: "Desvío" } }]);
  await screen.findByText("Detour");

  adapters.localization.setLocales([{ languageCode: "es" }]);
  await restartApp({ url: "/advisories" });

  expect(await screen.findByText("Desvío")).toBeOnTheScreen();
});

test("a system without a source offers its website", async () => {
  await renderAdvisories({});

  expect(await screen.findByRole("button", { name: "Official Website" })).toBeOnTheScreen();
  expect(screen.queryByText("No advisories")).toBeNull();
});

test("an unknown advisory id leads to the list", async () => {
  await renderAdvisories(CLOSURE_SOURCE, "/advisory/unknown");

  await pressButton("Show all advisories");

  expect(await screen.findByText("Stop Closure")).toBeOnTheScreen();
});

describe("the note on schedule screens", () => {
  const selectors = [{ lineId: "2" }];

  test("mentions a stop without calling it closed, and opens the full text", async () => {
    await renderAdvisories(CLOSURE_SOURCE, "/stop/A");
    await screen.findByText("1 advisory mentions Stop 131");
    expect(screen.queryByText(/clos(ed|ure)/i)).toBeNull();

    await pressButton("1 advisory mentions Stop 131");

    expect(await screen.findByRole("heading", { name: "Stop Closure" })).toBeOnTheScreen();
  });

  test("opens the list restricted to the line's advisories", async () => {
    await renderAlerts(
      [{ title: "Detour", selectors }, { title: "Delay", selectors }, { title: "Other" }],
      "/line/2",
    );

    await pressButton("2 advisories mention Line 2");

    await screen.findByText("Delay");
    expect(screen.queryByText("Other")).toBeNull();
    await pressButton("Show all advisories");
    expect(await screen.findByText("Other")).toBeOnTheScreen();
  });

  test("offline, follows a cached alert from future to expired", async () => {
    const periods = [[parseLocalTime("07:05"), parseLocalTime("07:10")]];
    const { adapters } = await renderAlerts([{ selectors, periods }], "/stop/A");
    await screen.findByText("1 advisory mentions Line 2 · Starts Jan 11, 2027, 7:05 AM");
    await setOnline(adapters, false);

    await advanceClock(adapters, 300_000);
    expect(screen.getByText("1 advisory mentions Line 2")).toBeOnTheScreen();
    await advanceClock(adapters, 300_000);
    expect(screen.queryByText(/advisory/)).toBeNull();
  });

  test("refreshes after 30 minutes, and not sooner after a restart", async () => {
    const { adapters, server, restartApp } = await renderAlerts([{ selectors }], "/stop/A");
    await screen.findByText(/^1 advisory/);
    const requestSpy = jest.spyOn(adapters.http, "request");
    const countRequests = () => requestSpy.mock.calls.filter(([{ url }]) => url.endsWith("realtime")).length;
    server.setRoute("/gtfs-realtime", { body: encodeAlerts([{ selectors }, { selectors }]) });
    await restartApp({ url: "/stop/A" });
    await screen.findByText(/^1 advisory/);

    await advanceClock(adapters, 29 * 60_000);
    expect(countRequests()).toBe(0);
    await advanceClock(adapters, 60_000);

    await screen.findByText(/^2 advisories/);
    expect(countRequests()).toBe(1);
  });
});
