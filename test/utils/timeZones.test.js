/** Tests conversions between instants and local time. */
import fc from "fast-check";
import { DateTime } from "luxon";
import { formatIsoDate, parseDay } from "../../src/utils/calendarDays.js";
import { getInstant, getLocalTime } from "../../src/utils/timeZones.js";

test.each([
  ["America/Los_Angeles", "2027-03-13", "2027-03-16"],
  ["America/Santiago", "2027-04-02", "2027-04-06"],
  ["Australia/Lord_Howe", "2027-10-01", "2027-10-04"],
])("cached offsets agree with luxon across a clock change in %s", (timezone, fromDate, toDate) => {
  const instants = fc.integer({ min: Date.parse(fromDate), max: Date.parse(toDate) });
  fc.assert(
    fc.property(instants, (at) => {
      const { day, hour, minute } = getLocalTime(timezone, at);

      expect(`${formatIsoDate(day)} ${hour}:${minute}`).toBe(
        DateTime.fromMillis(at, { zone: timezone }).toFormat("yyyy-MM-dd H:m"),
      );
    }),
    { seed: 1 },
  );
});

test("getInstant reads the local time in the given zone", () => {
  expect(getInstant("Pacific/Honolulu", { day: parseDay("2027-01-12"), hour: 6 })).toBe(
    Date.parse("2027-01-12T16:00:00Z"),
  );
});

test("getInstant moves a skipped time forward", () => {
  const at = getInstant("America/Los_Angeles", { day: parseDay("2027-03-14"), hour: 2, minute: 30 });

  expect(at).toBe(Date.parse("2027-03-14T03:30:00-07:00"));
});

test("converts times with an Intl that has no formatToParts and other separators, as on iOS", () => {
  const { DateTimeFormat } = Intl;
  const formatSpy = jest.spyOn(Intl, "DateTimeFormat").mockImplementation((locale, options) => {
    const formatter = new DateTimeFormat(locale, options);
    return {
      format: (at) => formatter.format(at).replace(", ", " at "),
      resolvedOptions: () => formatter.resolvedOptions(),
    };
  });

  try {
    const at = getInstant("Pacific/Marquesas", { day: parseDay("2027-01-08"), hour: 0, minute: 15 });

    expect(new Date(at).toISOString()).toBe("2027-01-08T09:45:00.000Z");
  } finally {
    formatSpy.mockRestore();
  }
});
