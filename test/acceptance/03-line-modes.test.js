/** Acceptance check 3: the Lines tab lists only the current mode's lines. */
import { screen } from "@testing-library/react-native";
import { buildLineTrip } from "../support/lineTrips.js";
import { renderApp } from "../support/renderApp.js";
import { getListLabels, pressControl } from "../support/screenActions.js";

test("Lines lists no rail line for Bus, and only rail lines for Rail", async () => {
  const lines = [{ id: "2" }, { id: "40" }, { id: "SKY", shortName: "", longName: "SKYLINE", routeType: 1 }];
  await renderApp({
    feed: { lines, trips: lines.map(({ id }) => buildLineTrip("AB", "08:00", { lineId: id })) },
  });

  await pressControl("tab", "Lines");
  await screen.findByRole("button", { name: "Line 2" });
  expect(getListLabels(/^(Line \d|Skyline)/)).toEqual(["Line 2", "Line 40"]);

  await pressControl("radio", "Rail");
  await screen.findByRole("button", { name: "Skyline" });
  expect(getListLabels(/^(Line \d|Skyline)/)).toEqual(["Skyline"]);
});
