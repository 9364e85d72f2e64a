/** Tests the colors of line badges and their contrast. */
import fc from "fast-check";
import { getContrastRatio, getLineColors } from "../../src/theme/lineColors.js";

const FEED_COLORS = fc.option(
  fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, "0")}`),
  { nil: "" },
);

test("black on white has a contrast ratio of 21", () => {
  expect(getContrastRatio("#000000", "#FFFFFF")).toBeCloseTo(21);
});

test("every line's text has a contrast ratio of 4.5 or better", () => {
  const lines = fc.record({
    shortName: fc.string(),
    longName: fc.string(),
    color: FEED_COLORS,
    textColor: FEED_COLORS,
  });
  fc.assert(
    fc.property(lines, (line) => {
      const { color, textColor } = getLineColors(line);

      expect(getContrastRatio(color, textColor)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("keeps the feed's colors when they are readable", () => {
  expect(getLineColors({ color: "#142E57", textColor: "#FFFF00" })).toEqual({
    color: "#142E57",
    textColor: "#FFFF00",
  });
});

test("a line keeps its palette color when its id changes", () => {
  expect(getLineColors({ id: "1", shortName: "40", color: "" })).toEqual(
    getLineColors({ id: "2", shortName: "40", color: "" }),
  );
});

test("lines 1 to 14 all have different colors", () => {
  const colors = Array.from(
    { length: 14 },
    (_value, index) => getLineColors({ shortName: `${index + 1}`, color: "" }).color,
  );

  expect(new Set(colors).size).toBe(14);
});
