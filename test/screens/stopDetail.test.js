/** Tests the departures, service spans and line filter of Stop detail. The clock starts on Monday at 07:00. */
import { screen, within } from "@testing-library/react-native";
import { COLORS } from "../../src/theme/colors.js";
import { parseLocalTime } from "../support/feedBuilder.js";
import { buildTrip } from "../support/plannerFixtures.js";
import { advanceClock, getLabels, pressControl, setForeground } from "../support/screenActions.js";
import { buildTrips, getDepartureLabels, renderStop } from "../support/stopScreen.js";

// Line 2 leaves every 10 minutes from 05:00 to 22:50, and line 13 every 30 minutes from 06:15 to 20:45.
const frequentFeed = {
  trips: [...buildTrips(["05:00"]), ...buildTrips(["06:15"], { lineId: "13", headsign: "Liliha" })],
  frequencies: [
    { tripId: "T1", startTime: "05:00", endTime: "23:00", headwaySec: 600, exactTimes: 1 },
    { tripId: "T2", startTime: "06:15", endTime: "21:00", headwaySec: 1800, exactTimes: 1 },
  ],
};

function getUpcomingLabels() {
  return getDepartureLabels().filter((label) => !label.includes("min ago"));
}

describe("departures", () => {
  test("show the line, headsign, time and countdown", async () => {
    await renderStop({ feed: { trips: buildTrips(["05:00", "07:07", "22:00"]) } });

    const row = screen.getByLabelText("Line 2 to Waikiki, 7:07 AM, in 7 min");

    expect(row).toHaveTextContent(/^2Waikiki7:07\s?AMin 7 min/);
  });

  test("are the next 20 over all lines", async () => {
    await renderStop({ feed: frequentFeed });

    const labels = getUpcomingLabels();

    expect(labels).toHaveLength(20);
    expect(labels[0]).toBe("Line 2 to Waikiki, 7:00 AM, now");
    expect(labels[2]).toBe("Line 13 to Liliha, 7:15 AM, in 15 min");
    expect(labels[19]).toBe("Line 2 to Waikiki, 9:20 AM");
  });

  test("refresh as time passes", async () => {
    const { adapters } = await renderStop({ feed: { trips: buildTrips(["07:07"]) } });

    await advanceClock(adapters, 180_000);

    expect(screen.getByText("in 4 min")).toBeOnTheScreen();
  });

  test("refresh on return to the foreground", async () => {
    const { adapters } = await renderStop({ feed: { trips: buildTrips(["07:07", "12:05", "22:00"]) } });

    await setForeground(adapters, false);
    adapters.clock.setNow(parseLocalTime("12:00"));
    await setForeground(adapters, true);

    expect(getDepartureLabels()[0]).toBe("Line 2 to Waikiki, 12:05 PM, in 5 min");
  });

  test("on a later date say so", async () => {
    await renderStop({ feed: { trips: buildTrips(["05:00", "22:00"]) } });

    expect(getDepartureLabels()).toEqual([
      "Line 2 to Waikiki, 10:00 PM, last of the day",
      "Line 2 to Waikiki, 5:00 AM, Tomorrow, first of the day",
    ]);
  });

  test("of the last 10 minutes stay above the next ones", async () => {
    await renderStop({ feed: { trips: buildTrips(["06:49", "06:50", "06:58", "07:05", "22:00"]) } });

    expect(getDepartureLabels().slice(0, 3)).toEqual([
      "Line 2 to Waikiki, 6:50 AM, 10 min ago",
      "Line 2 to Waikiki, 6:58 AM, 2 min ago",
      "Line 2 to Waikiki, 7:05 AM, in 5 min",
    ]);
  });

  test("of the last 10 minutes shrink to their line and time when there are more than two", async () => {
    await renderStop({ feed: { trips: buildTrips(["05:00", "06:52", "06:55", "06:58", "07:05"]) } });

    expect(screen.getByLabelText("Line 2 to Waikiki, 6:55 AM, 5 min ago")).toHaveTextContent("26:55");
  });

  test("omit the word Line before a line name that is a word", async () => {
    await renderStop({ feed: { trips: buildTrips(["05:00", "09:00", "22:00"], { lineId: "W LINE" }) } });

    expect(screen.getByLabelText("W Line to Waikiki, 9:00 AM")).toBeOnTheScreen();
  });

  test("are dimmed once their time has passed", async () => {
    const { adapters } = await renderStop({ feed: { trips: buildTrips(["07:01"]) } });
    const getHeadsign = (label) => within(screen.getByLabelText(label)).getByText("Waikiki");
    expect(getHeadsign(/in 1 min/)).toHaveStyle({ color: COLORS.text });

    await advanceClock(adapters, 120_000);

    expect(getHeadsign(/1 min ago/)).toHaveStyle({ color: COLORS.textSubtle });
  });
});

describe("the day's first and last departures", () => {
  test("show although they are not among the 20", async () => {
    await renderStop({ feed: frequentFeed });

    expect(screen.getByLabelText("Today, All lines, first 5:00 AM, last 10:50 PM")).toBeOnTheScreen();
  });

  test("are marked when they are estimates", async () => {
    const trips = [buildTrip("2", "A 05:00, B 05:10"), buildTrip("13", "B 22:00, A, B 22:20")];
    await renderStop({ feed: { trips } });

    expect(screen.getByLabelText("Today, All lines, first 5:00 AM, last about 10:10 PM")).toHaveTextContent(
      /Last~10:10/,
    );
    expect(screen.getByText("Last ~10:10 PM")).toBeOnTheScreen();
  });

  test("are the only rows with a First or Last badge", async () => {
    await renderStop({ feed: { trips: buildTrips(["09:00", "12:00", "22:00"]) } });

    expect(screen.getByLabelText(/Waikiki, 9:00 AM/)).toHaveTextContent(/First/);
    expect(screen.getByLabelText(/Waikiki, 12:00 PM/)).not.toHaveTextContent(/First|Last/);
    expect(screen.getByLabelText(/Waikiki, 10:00 PM/)).toHaveTextContent(/Last/);
  });

  test("are Friday night's on Saturday while its last departure is ahead", async () => {
    await renderStop({
      feed: { trips: buildTrips(["05:00", "25:10"]) },
      nowAt: parseLocalTime("00:30", "2027-01-16"),
    });

    expect(screen.getByLabelText("Friday night, Line 2, first 5:00 AM, last 1:10 AM")).toBeOnTheScreen();
  });
});

describe("a serving line", () => {
  test("shows its own first and last time", async () => {
    await renderStop({ feed: frequentFeed });

    expect(getLabels(/^Line \d+, first/)).toEqual([
      "Line 2, first 5:00 AM, last 10:50 PM",
      "Line 13, first 6:15 AM, last 8:45 PM",
    ]);
  });

  test("shows its own next 20 when tapped", async () => {
    await renderStop({ feed: frequentFeed });

    await pressControl("radio", /^Line 13,/);

    const labels = getUpcomingLabels();
    expect(labels).toHaveLength(20);
    expect(labels[0]).toBe("Line 13 to Liliha, 7:15 AM, in 15 min");
    expect(labels[19]).toBe("Line 13 to Liliha, 4:45 PM");
  });

  test("has its own last departure marked when tapped", async () => {
    await renderStop({ feed: frequentFeed, nowAt: parseLocalTime("19:00") });

    await pressControl("radio", /^Line 13,/);

    expect(screen.getByLabelText("Line 13 to Liliha, 8:45 PM, last of the day")).toBeOnTheScreen();
  });

  test("that is the stop's only one shows its first and last time once", async () => {
    await renderStop({ feed: { trips: buildTrips(["05:00", "22:00"]) } });

    expect(getLabels(/first 5:00 AM|All lines/)).toEqual(["Today, Line 2, first 5:00 AM, last 10:00 PM"]);
  });

  test("is deselected by All lines", async () => {
    await renderStop({ feed: frequentFeed });
    await pressControl("radio", /^Line 13,/);

    await pressControl("radio", "All lines");

    expect(getUpcomingLabels()[0]).toBe("Line 2 to Waikiki, 7:00 AM, now");
  });
});

describe("the link to the agency's page", () => {
  const LINK_NAME = /This stop on the agency's site/;
  const buildFeedWithUrl = (url) => ({ stops: [{ id: "A", url }], trips: buildTrips(["08:00"]) });

  test("opens stop_url in the system browser", async () => {
    const { adapters } = await renderStop({ feed: buildFeedWithUrl("https://transit.example/stop?s=983") });

    await pressControl("link", LINK_NAME);

    expect(adapters.linking.openedUrls).toEqual(["https://transit.example/stop?s=983"]);
  });

  test.each(["", "tel:5550100"])("is absent when stop_url is %j", async (url) => {
    await renderStop({ feed: buildFeedWithUrl(url) });

    expect(screen.queryByRole("link", { name: LINK_NAME })).not.toBeOnTheScreen();
  });
});
