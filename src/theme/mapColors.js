/** The colors of drawn maps. */
import { ACCENTS, COLORS } from "./colors.js";
import { getContrastRatio, getLineColors } from "./lineColors.js";

const MIN_PATH_CONTRAST_RATIO = 1.15;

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

/** Returns the line's color, or slate if that color, such as white, is invisible on the map. */
export function getPathColor(line) {
  const { color } = getLineColors(line);
  return getContrastRatio(color, MAP_COLORS.background) >= MIN_PATH_CONTRAST_RATIO ? color : ACCENTS.slate;
}
