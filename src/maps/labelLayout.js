/** Positions map labels inside the viewport so that no two overlap. An earlier label has priority. */
import { containsBounds, createBounds, hasOverlap, padBounds } from "./geometry.js";

// Metrics of the label text at text scale 1, in points. A label truncates text that exceeds the estimate.
const LINE_HEIGHT = 15;
const LOWERCASE_WIDTH = 6.2;
const UPPERCASE_WIDTH = 8.4;
const FULL_WIDTH = 11.5;
const FIRST_FULL_WIDTH_CHARACTER = "\u2e80";
const MAX_TEXT_WIDTH = 210;

export const LABEL_PADDING = { x: 4, y: 1 };

function estimateCharacterWidth(character) {
  if (character >= FIRST_FULL_WIDTH_CHARACTER) return FULL_WIDTH;
  const isWide = (character >= "0" && character <= "Z") || character === "m" || character === "w";
  return isWide ? UPPERCASE_WIDTH : LOWERCASE_WIDTH;
}

/** Each `add` method returns the label's `{ text, bounds, alignment }`, or null if no position is free. */
export function createLabelLayout(viewport, textScale = 1) {
  const viewportBounds = padBounds(createBounds(viewport), -2);
  const occupiedBounds = [];

  function measureLabel(text) {
    let textWidth = LABEL_PADDING.x;
    for (const character of text) textWidth += estimateCharacterWidth(character);
    return {
      width: Math.min(textWidth, MAX_TEXT_WIDTH) * textScale + 2 * LABEL_PADDING.x,
      height: LINE_HEIGHT * textScale + 2 * LABEL_PADDING.y,
    };
  }

  function addFirstFreeLabel(text, { width, height }, candidates, margin) {
    for (const { x, y, alignment } of candidates) {
      const bounds = createBounds({ x, y, width, height });
      if (!containsBounds(viewportBounds, bounds)) continue;
      const paddedBounds = padBounds(bounds, margin);
      if (occupiedBounds.some((other) => hasOverlap(other, paddedBounds))) continue;
      occupiedBounds.push(bounds);
      return { text, bounds, alignment };
    }
    return null;
  }

  return {
    reserveBounds: (bounds) => occupiedBounds.push(bounds),

    reserveMarker: (point, radius) => occupiedBounds.push(padBounds(createBounds(point), radius)),

    /** Adds a label beside the marker that has `radius` and is at `{ x, y }`. */
    addMarkerLabel(text, { x, y }, radius) {
      const size = measureLabel(text);
      const offset = radius + 3;
      const centeredX = Math.max(
        viewportBounds.left,
        Math.min(x - size.width / 2, viewportBounds.right - size.width - 1),
      );
      const candidates = [
        { x: x + offset, y: y - size.height / 2, alignment: "flex-start" },
        { x: x - offset - size.width, y: y - size.height / 2, alignment: "flex-end" },
        { x: centeredX, y: y - offset - size.height, alignment: "center" },
        { x: centeredX, y: y + offset, alignment: "center" },
      ];
      return addFirstFreeLabel(text, size, candidates, 1);
    },

    /** Adds a label that is centered on one of `points` and is at least `margin` from every other. */
    addCenteredLabel(text, points, margin) {
      const size = measureLabel(text);
      const candidates = points.map(({ x, y }) => ({
        x: x - size.width / 2,
        y: y - size.height / 2,
        alignment: "center",
      }));
      return addFirstFreeLabel(text, size, candidates, margin);
    },
  };
}
