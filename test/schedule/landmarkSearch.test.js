/** The search of landmarks and the stops that they resolve to. */
import { listLandmarks } from "../../src/config/landmarks.js";
import { resolveLandmarkStop, searchLandmarks } from "../../src/schedule/landmarkSearch.js";
import { buildSchedule } from "../support/feedBuilder.js";
import { buildTrip } from "../support/plannerFixtures.js";

const [pearlHarbor] = searchLandmarks("honolulu", "Pearl Harbor");

test.each([
  ["Waikiki", "Waikīkī"],
  ["zoo", "Honolulu Zoo"],
  ["downt", "Downtown"],
  ["hnl", "Honolulu Airport"],
  ["arizona", "Pearl Harbor"],
  ["ワイキキ", "Waikīkī"],
  ["ﾜｲｷｷ", "Waikīkī"],
  ["ダイヤモンド・ヘッド", "Diamond Head"],
  ["空港", "Honolulu Airport"],
])("%s finds %s first", (searchText, expectedName) => {
  expect(searchLandmarks("honolulu", searchText)[0].name).toBe(expectedName);
});

test("every name and alias finds its own landmark first", () => {
  const mismatches = listLandmarks("honolulu").flatMap((landmark) =>
    [landmark.name, ...landmark.aliases].filter((text) => searchLandmarks("honolulu", text)[0] !== landmark),
  );

  expect(mismatches).toEqual([]);
});

test("another system has none of Honolulu's landmarks", () => {
  expect(searchLandmarks("maui", "airport")).toEqual([]);
});

test("resolves a landmark by stop code after its stop id has changed", async () => {
  const schedule = await buildSchedule({
    stops: [{ id: "NEW", code: "4322", lat: 21.367, lon: -157.938 }],
    trips: [buildTrip("42", "NEW 08:00, B 08:10")],
  });

  expect(resolveLandmarkStop(schedule, pearlHarbor).id).toBe("NEW");
});

test("ignores a distant stop that reuses a landmark's stop id", async () => {
  const schedule = await buildSchedule({ trips: [buildTrip("42", "4322 08:00, B 08:10")] });

  expect(resolveLandmarkStop(schedule, pearlHarbor)).toBeNull();
});
