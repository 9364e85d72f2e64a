/** Positions map labels inside the viewport so that no two overlap. An earlier label has priority. */
import { containsBounds, createBounds, hasOverlap, padBounds } from "./geometry.js";

// Metrics of the label text at text scale 1, in points. A label truncates text that exceeds the estimate.
const LINE_HEIGHT = 15;
const LOWERCASE_WIDTH = 6.2;
const UPPERCASE_WIDTH = 8.4;
const FULL_WIDTH = 11.5;
const FIRST_FULL_WIDTH_CHARACTER = "\u2e80";
const MAX_TEXT_WIDTH = 210;
const MIN_WRAPPED_CHARACTER_COUNT = 18;

export const LABEL_PADDING = { x: 4, y: 1 };

function estimateCharacterWidth(character) {
  if (character >= FIRST_FULL_WIDTH_CHARACTER) return FULL_WIDTH;
  const isWide = (character >= "0" && character <= "Z") || character === "m" || character === "w";
  return isWide ? UPPERCASE_WIDTH : LOWERCASE_WIDTH;
}

function estimateTextWidth(text) {
  let textWidth = LABEL_PADDING.x;
  for (const character of text) textWidth += estimateCharacterWidth(character);
  return textWidth;
}

/** Returns the rows of `text` in order of preference: as one row, and split at the space nearest its middle. */
function listRowVariants(text) {
  const getOffset = (index) => Math.abs(index - text.length / 2);
  const spaceIndexes = Array.from(text.matchAll(/ /g), (match) => match.index);
  if (text.length < MIN_WRAPPED_CHARACTER_COUNT || spaceIndexes.length === 0) return [[text]];
  const [splitIndex] = spaceIndexes.sort((left, right) => getOffset(left) - getOffset(right));
  const wrappedRows = [text.slice(0, splitIndex), text.slice(splitIndex + 1)];
  return estimateTextWidth(text) > MAX_TEXT_WIDTH ? [wrappedRows] : [[text], wrappedRows];
}

/** Each `add` method returns the label's `{ text, bounds, alignment, rows }`, or null if no position is free. */
export function createLabelLayout(viewport, textScale = 1) {
  const viewportBounds = padBounds(createBounds(viewport), -2);
  const occupiedBounds = [];

  function measureLabel(rows) {
    return {
      width:
        Math.min(Math.max(...rows.map(estimateTextWidth)), MAX_TEXT_WIDTH) * textScale + 2 * LABEL_PADDING.x,
      height: rows.length * LINE_HEIGHT * textScale + 2 * LABEL_PADDING.y,
      rows,
    };
  }

  /** Returns the positions right of, left of, above and below `{ x, y }`. */
  function listSideCandidates({ x, y }, offset, { width, height }) {
    const centeredX = Math.max(
      viewportBounds.left,
      Math.min(x - width / 2, viewportBounds.right - width - 1),
    );
    return [
      { x: x + offset, y: y - height / 2, alignment: "left" },
      { x: x - offset - width, y: y - height / 2, alignment: "right" },
      { x: centeredX, y: y - offset - height, alignment: "center" },
      { x: centeredX, y: y + offset, alignment: "center" },
    ];
  }

  function addFirstFreeLabel(text, { width, height, rows }, candidates, margin) {
    for (const { x, y, alignment } of candidates) {
      const bounds = createBounds({ x, y, width, height });
      if (!containsBounds(viewportBounds, bounds)) continue;
      const paddedBounds = padBounds(bounds, margin);
      if (occupiedBounds.some((other) => hasOverlap(other, paddedBounds))) continue;
      occupiedBounds.push(bounds);
      return { text, bounds, alignment, rows };
    }
    return null;
  }

  return {
    reserveBounds: (bounds) => occupiedBounds.push(bounds),

    reserveMarker: (point, radius) => occupiedBounds.push(padBounds(createBounds(point), radius)),

    /** Adds a label beside the marker that has `radius` and is at `point`. */
    addMarkerLabel(text, point, radius) {
      for (const rows of listRowVariants(text)) {
        const size = measureLabel(rows);
        const label = addFirstFreeLabel(text, size, listSideCandidates(point, radius + 3, size), 1);
        if (label) return label;
      }
      return null;
    },

    /** Adds a label that is centered on one of `points` and is at least `margin` from every other. */
    addCenteredLabel(text, points, margin) {
      const size = measureLabel([text]);
      const candidates = points.map(({ x, y }) => ({
        x: x - size.width / 2,
        y: y - size.height / 2,
        alignment: "center",
      }));
      return addFirstFreeLabel(text, size, candidates, margin);
    },
  };
}
