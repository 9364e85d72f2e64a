/** The colors of drawn maps. */
import { memoizeByObject } from "../utils/collections.js";
import { ACCENTS, COLORS } from "./colors.js";
import { getContrastRatio, getLineColors } from "./lineColors.js";

/** WCAG's minimum for graphics. */
const MIN_PATH_CONTRAST_RATIO = 3;
const DARKENING_FACTOR = 0.95;

export const MAP_COLORS = {
  background: COLORS.surfaceMuted,
  backgroundLine: "#CBD5E1",
  labelBackground: "rgba(255, 255, 255, 0.88)",
  positionHalo: "rgba(37, 99, 235, 0.2)",
  walk: COLORS.textSecondary,
};

export const PIN_COLORS = {
  stop: COLORS.primary,
  origin: ACCENTS.green,
  transfer: ACCENTS.amber,
  destination: COLORS.danger,
};

function darkenColor(hexColor) {
  return hexColor.replace(/\w\w/g, (channel) =>
    Math.floor(parseInt(channel, 16) * DARKENING_FACTOR)
      .toString(16)
      .padStart(2, "0"),
  );
}

/** Returns the color of a line's path on a map or a route strip: its own, darkened until it is distinct. */
export const getPathColor = memoizeByObject((line) => {
  let { color } = getLineColors(line);
  while (getContrastRatio(color, MAP_COLORS.background) < MIN_PATH_CONTRAST_RATIO) color = darkenColor(color);
  return color;
});
