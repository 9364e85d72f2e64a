/** Tests the colors of lines on maps and route strips. */
import { getPathColor } from "../../src/theme/mapColors.js";

test("keeps a color that is distinct on the map", () => {
  expect(getPathColor({ color: "#142E57" })).toBe("#142E57");
});

test.each([
  ["#00FF00", "#009d00"],
  ["#00FFFF", "#009d9d"],
  ["#FFFFFF", "#8d8d8d"],
])("darkens %s to %s, which has the same hue", (color, expectedColor) => {
  expect(getPathColor({ color })).toBe(expectedColor);
});
