/** Tests the Stops tab: the list, the search, recent stops and the mode switch. */
import { screen, waitFor } from "@testing-library/react-native";
import { renderApp } from "../support/renderApp.js";
import { getListLabels, pressButton, pressControl, typeSearchText } from "../support/screenActions.js";

const busTrip = {
  lineId: "2",
  stopTimes: [
    ["A", "08:00"],
    ["B", "08:10"],
    ["C", "08:20"],
  ],
};
const railTrip = {
  lineId: "SKY",
  stopTimes: [
    ["D", "08:00"],
    ["E", "08:05"],
  ],
};
const feed = {
  stops: [
    { id: "A", code: "983", name: "S KING ST + PUNCHBOWL ST" },
    { id: "B", code: "428", name: "Ala Moana Center" },
    { id: "C", code: "151", name: "Waikiki Beach" },
    { id: "D", code: "10001", name: "Hōʻaeʻae Station" },
    { id: "E", code: "10002", name: "Pouhala Station" },
  ],
  lines: [{ id: "SKY", routeType: 1 }],
  trips: [busTrip, railTrip],
};
const BUS_STOP_NAMES = ["Ala Moana Center", "S King St + Punchbowl St", "Waikiki Beach"];
const RAIL_STOP_NAMES = ["Hōʻaeʻae Station", "Pouhala Station"];

function getStopNames() {
  return getListLabels(/, Stop \d+/).map((label) => label.split(",")[0]);
}

async function expectStopNames(expectedNames) {
  await waitFor(() => expect(getStopNames()).toEqual(expectedNames));
}

async function visitStop(name) {
  await pressButton(name);
  await screen.findByText("Scheduled");
  await pressButton("Back");
}

describe("the list", () => {
  test("has the bus stops in alphabetical order and title case", async () => {
    await renderApp({ feed });

    await expectStopNames(BUS_STOP_NAMES);
  });

  test("shows a stop's code, direction of travel and lines", async () => {
    await renderApp({ feed });

    expect(await screen.findByLabelText("Ala Moana Center, Stop 428, Northbound, line 2")).toBeOnTheScreen();
  });

  test("opens a stop whose id has characters that are special in a path", async () => {
    const stopId = "a/b %20?#ʻ";
    await renderApp({
      feed: {
        stops: [{ id: stopId, name: "Kailua" }],
        trips: [
          {
            stopTimes: [
              [stopId, "08:00"],
              ["B", "08:10"],
            ],
          },
        ],
      },
    });

    await pressButton(/^Kailua/);

    expect(await screen.findByRole("heading", { name: "Kailua" })).toBeOnTheScreen();
  });
});

describe("the search", () => {
  test.each([
    ["wai", ["Waikiki Beach"]],
    ["punchbowl and king str", ["S King St + Punchbowl St"]],
    ["428", ["Ala Moana Center"]],
  ])("for %j lists %j without a submit", async (searchText, expectedNames) => {
    await renderApp({ feed });

    await typeSearchText(searchText);

    await expectStopNames(expectedNames);
  });

  test("finds no stop of the other mode, and says so", async () => {
    await renderApp({ feed });

    await typeSearchText("pouhala");

    expect(await screen.findByText(/^No bus stop matches “pouhala”/)).toBeOnTheScreen();
  });

  test("lists all stops again once it is cleared", async () => {
    await renderApp({ feed });
    await typeSearchText("wai");
    await expectStopNames(["Waikiki Beach"]);

    await pressButton("Clear search");

    await expectStopNames(BUS_STOP_NAMES);
  });
});

describe("recent stops", () => {
  test("come first, newest on top", async () => {
    await renderApp({ feed });

    await visitStop(/^S King St/);
    await visitStop(/^Waikiki Beach/);

    await expectStopNames(["Waikiki Beach", "S King St + Punchbowl St", ...BUS_STOP_NAMES]);
    expect(screen.getByRole("heading", { name: "Recent" })).toBeOnTheScreen();
  });

  test("persist across a restart", async () => {
    const { restartApp } = await renderApp({ feed });
    await visitStop(/^Waikiki Beach/);

    await restartApp();

    await expectStopNames(["Waikiki Beach", ...BUS_STOP_NAMES]);
  });

  test("are absent from search results", async () => {
    await renderApp({ feed });
    await visitStop(/^Waikiki Beach/);

    await typeSearchText("ala");

    await expectStopNames(["Ala Moana Center"]);
  });

  test("are absent from the other mode", async () => {
    await renderApp({ feed });
    await visitStop(/^Waikiki Beach/);

    await pressControl("radio", "Rail");

    await expectStopNames(RAIL_STOP_NAMES);
  });
});

describe("the mode switch", () => {
  test("lists only rail stations for Rail", async () => {
    await renderApp({ feed });

    await pressControl("radio", "Rail");

    await expectStopNames(RAIL_STOP_NAMES);
  });

  test("persists across a restart", async () => {
    const { restartApp } = await renderApp({ feed });
    await pressControl("radio", "Rail");
    await expectStopNames(RAIL_STOP_NAMES);

    await restartApp();

    expect(await screen.findByRole("radio", { name: "Rail" })).toBeChecked();
  });

  test("is absent when the system has one mode", async () => {
    await renderApp({ feed: { ...feed, trips: [busTrip] } });
    await expectStopNames(BUS_STOP_NAMES);

    expect(screen.queryByRole("radio", { name: "Bus" })).not.toBeOnTheScreen();
  });
});

test("a mode whose service has ended says so in place of a failed search", async () => {
  const services = [{ id: "ENDED", endDate: "2027-01-05" }];
  await renderApp({ feed: { ...feed, services, trips: [busTrip, { ...railTrip, serviceId: "ENDED" }] } });

  await pressControl("radio", "Rail");

  expect(await screen.findByText(/^None of these stops is served again/)).toBeOnTheScreen();
});
