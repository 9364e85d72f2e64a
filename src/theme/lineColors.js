/** The colors of a line's badge and path. */
import CRC32 from "crc-32";
import { memoizeByObject } from "../utils/collections.js";
import { COLORS, LINE_PALETTE } from "./colors.js";

export const MIN_TEXT_CONTRAST_RATIO = 4.5;

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio of two `#RRGGBB` colors. */
export function getContrastRatio(firstColor, secondColor) {
  const luminances = [getRelativeLuminance(firstColor), getRelativeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Lines with neighboring numbers tend to share streets, so a number indexes the palette directly. */
function selectPaletteColor(lineName) {
  const lineNumber = /^\d{1,9}/.exec(lineName)?.[0];
  return LINE_PALETTE[Number(lineNumber ?? CRC32.str(lineName) >>> 0) % LINE_PALETTE.length];
}

/**
 * Returns `{ color, textColor }` for a line. A line without a color takes one from the palette by its name, which
 * outlives its id across feeds. White or black reaches the minimum contrast on every color.
 */
export const getLineColors = memoizeByObject((line) => {
  const color = line.color || selectPaletteColor(line.shortName || line.longName);
  const textColor = [line.textColor, COLORS.onPrimary, COLORS.black].find(
    (candidate) => candidate && getContrastRatio(color, candidate) >= MIN_TEXT_CONTRAST_RATIO,
  );
  return { color, textColor };
});
