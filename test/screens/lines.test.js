/** Tests the Lines tab. */
import { screen } from "@testing-library/react-native";
import { parseLocalTime } from "../support/feedBuilder.js";
import { buildLineTrip } from "../support/lineTrips.js";
import { renderApp } from "../support/renderApp.js";
import { getListLabels, typeSearchText } from "../support/screenActions.js";

const feed = {
  lines: [{ id: "10", longName: "Airport-Mākaha" }],
  services: [{ id: "ENDED", endDate: "2027-01-05" }],
  trips: [
    ...["10", "1L", "1"].map((lineId) => buildLineTrip("AB", "08:00", { lineId })),
    buildLineTrip("AB", "08:00", { lineId: "2", headsign: "AIRPORT" }),
    buildLineTrip("AB", "08:00", { lineId: "3", serviceId: "ENDED" }),
  ],
};

async function searchLines(searchText) {
  await renderApp({ feed, url: "/lines", nowAt: parseLocalTime("07:00") });
  await typeSearchText(searchText);
  return getListLabels(/^Line \d/);
}

test("lists the lines that still have service, in natural order", async () => {
  expect(await searchLines("")).toEqual(["Line 1", "Line 1L", "Line 2", "Line 10, Airport-Mākaha"]);
});

test("finds a name that is typed without its diacritics", async () => {
  expect(await searchLines("makaha")).toEqual(["Line 10, Airport-Mākaha"]);
});

test("ranks a match by headsign after a match by name, and shows the headsign", async () => {
  expect(await searchLines("airp")).toEqual(["Line 10, Airport-Mākaha", "Line 2, To Airport"]);
});

test("says so when nothing matches", async () => {
  await searchLines("99");

  expect(screen.getByText(/^No bus line matches “99”/)).toBeOnTheScreen();
});
