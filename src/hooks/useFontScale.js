/** The factor by which the phone's text size setting enlarges the app's text. */
import { useWindowDimensions } from "react-native";
import { MAX_FONT_SCALE } from "../theme/typography.js";

/** The window width, in points of unscaled text, below which a row has no room for two columns of text. */
const MIN_TWO_COLUMN_WIDTH = 250;

export function useFontScale() {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

export function useHasLargeText() {
  return useWindowDimensions().width / useFontScale() < MIN_TWO_COLUMN_WIDTH;
}

/** Returns the style of a text column in a wrapping row. Its neighbor wraps below `minWidth` points of unscaled text. */
export function useTextColumnStyle(minWidth) {
  return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * useFontScale() };
}
