/** Tests stop search and the alphabetical stop list. */
import { listStops, searchStops } from "../../src/schedule/stopSearch.js";
import { parseDay } from "../../src/utils/calendarDays.js";
import { buildSchedule } from "../support/feedBuilder.js";
import { createTrip } from "../support/tripFixtures.js";

const LISTING = { mode: "bus", day: parseDay("2027-01-11") };

/** Each of `stops` is a name or `{ name, code }`. */
async function searchNames(stops, searchText) {
  const stopRows = stops.map((stop, index) => ({
    id: `S${index}`,
    ...(typeof stop === "string" ? { name: stop } : stop),
  }));
  const stopTimes = [...stopRows.map(({ id }) => [id, "08:00"]), ["Z", "09:00"]];
  const schedule = await buildSchedule({ stops: stopRows, trips: [{ stopTimes }] });
  return searchStops(schedule, { ...LISTING, searchText }).map(({ name }) => name);
}

describe("searchStops", () => {
  test.each([
    ["macrons", "kuhio", "Kūhiō Ave"],
    ["a typed ʻokina", "hoʻaeʻae", "HO'AE'AE STATION"],
    ["a typed curly apostrophe", "kapi’olani", "KAPIOLANI BL"],
    ["periods", "uh", "U.H. WEST OAHU"],
    ["full-width letters", "ｋｉｎｇ", "KING ST"],
    ["a letter with a stroke", "lodz", "Łódź"],
    ["a typed connecting word", "king and bishop", "KING ST + BISHOP ST"],
    ["a partly typed synonym", "king str", "KING ST"],
    ["word order", "bishop king", "KING ST + BISHOP ST"],
    ["a script without spaces", "バスセンター", "佐賀駅バスセンター"],
  ])("matches despite %s", async (_difference, searchText, name) => {
    expect(await searchNames([name], searchText)).toEqual([name]);
  });

  test("does not match inside a word", async () => {
    expect(await searchNames(["PARKING LOT"], "king")).toEqual([]);
  });

  test("matches a connecting word that is the only word", async () => {
    expect(await searchNames(["ATKINSON DR", "KING ST"], "at")).toEqual(["ATKINSON DR"]);
  });

  test("finds nothing for punctuation alone", async () => {
    expect(await searchNames(["KING ST"], "%|")).toEqual([]);
  });

  test("ranks an exact code first", async () => {
    const stops = ["983 KING", { name: "HOTEL ST + BISHOP ST", code: "983" }];

    expect(await searchNames(stops, "983")).toEqual(["HOTEL ST + BISHOP ST", "983 KING"]);
  });

  test("finds a stop whose code is a connecting word", async () => {
    expect(await searchNames(["ATKINSON DR", { name: "KING ST", code: "AT" }], "at")).toEqual([
      "KING ST",
      "ATKINSON DR",
    ]);
  });

  test("does not apply street synonyms to a code", async () => {
    expect(await searchNames([{ name: "KING ST", code: "S-12" }], "south")).toEqual([]);
  });

  test("ranks the typed word order before other orders", async () => {
    expect(await searchNames(["BISHOP + KING", "KING ST + BISHOP ST"], "king bishop")).toEqual([
      "KING ST + BISHOP ST",
      "BISHOP + KING",
    ]);
  });

  test("orders one rank by word count and then by name", async () => {
    expect(await searchNames(["KING A B", "KING D", "KING C"], "king")).toEqual([
      "KING C",
      "KING D",
      "KING A B",
    ]);
  });

  test("finds a station by the code of its platform", async () => {
    const stops = [{ id: "STATION" }, { id: "A", code: "77", parentId: "STATION" }];
    const schedule = await buildSchedule({ stops, trips: [createTrip("08:00")] });

    expect(searchStops(schedule, { ...LISTING, searchText: "77" })).toMatchObject([{ id: "STATION" }]);
  });
});

describe("listStops", () => {
  const FEED = {
    lines: [{ id: "RAIL", routeType: 2 }],
    services: [{ id: "OLD", endDate: "2027-01-11" }],
    trips: [
      createTrip("08:00", { serviceId: "OLD" }),
      {
        stopTimes: [
          ["D", "08:00"],
          ["C", "08:10"],
        ],
      },
      {
        lineId: "RAIL",
        stopTimes: [
          ["C", "08:00"],
          ["R", "08:10"],
        ],
      },
    ],
  };

  test.each([
    ["includes a stop on its last service date", "bus", "2027-01-11", ["A", "B", "C", "D"]],
    ["omits a stop after its last service date", "bus", "2027-01-12", ["C", "D"]],
    ["includes every served stop after the feed has ended", "bus", "2028-01-01", ["A", "B", "C", "D"]],
    ["omits the stops of the other mode", "rail", "2027-01-11", ["C", "R"]],
  ])("%s", async (_rule, mode, date, expectedIds) => {
    const schedule = await buildSchedule(FEED);

    expect(listStops(schedule, { mode, day: parseDay(date) }).map(({ id }) => id)).toEqual(expectedIds);
  });
});
