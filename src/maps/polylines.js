/** Polylines with several levels of detail, and their visible parts. */
import simplify from "simplify-js";
import { getVisibleBounds, transformPoint } from "./camera.js";
import { getBounds, hasOverlap, listSegmentBlocks, padBounds } from "./geometry.js";

const LEVEL_TOLERANCES_M = [1.5, 5, 15, 45, 135];
/** The largest simplification error that a level may show, in viewport points. */
const MAX_ERROR = 1;
/** Half of the widest stroke, in viewport points. */
const CULL_MARGIN = 5;
// Simplification is faster in short chunks. It keeps their end points, which only the fine levels can afford.
const SEGMENTS_PER_CHUNK = 32;
const MAX_CHUNKED_TOLERANCE_M = 5;

function simplifyPoints(points, toleranceM) {
  if (toleranceM > MAX_CHUNKED_TOLERANCE_M) return simplify(points, toleranceM, true);
  const simplifiedPoints = [points[0]];
  for (let firstIndex = 0; firstIndex < points.length - 1; firstIndex += SEGMENTS_PER_CHUNK) {
    const chunk = points.slice(firstIndex, firstIndex + SEGMENTS_PER_CHUNK + 1);
    simplifiedPoints.push(...simplify(chunk, toleranceM, true).slice(1));
  }
  return simplifiedPoints;
}

/** Returns `{ bounds, levels }`. A level is `{ points, blocks }` and simplifies the one before it. */
export function createPolyline(points) {
  let levelPoints = points;
  const levels = LEVEL_TOLERANCES_M.map((toleranceM) => {
    levelPoints = simplifyPoints(levelPoints, toleranceM);
    return { points: levelPoints, blocks: listSegmentBlocks(levelPoints) };
  });
  return { bounds: getBounds(levels[0].points), levels };
}

/** Appends to `parts` each run of the level's segments that may cross `visibleBounds`. */
function appendVisibleParts(parts, { points, blocks }, camera, visibleBounds) {
  const { left, top, right, bottom } = visibleBounds;
  let part = null;
  let partEndIndex = -1;
  for (const { firstIndex, lastIndex, bounds } of blocks) {
    if (!hasOverlap(bounds, visibleBounds)) continue;
    for (let index = firstIndex; index < lastIndex; index++) {
      const from = points[index];
      const to = points[index + 1];
      const isOutside =
        (from.x < left && to.x < left) ||
        (from.x > right && to.x > right) ||
        (from.y < top && to.y < top) ||
        (from.y > bottom && to.y > bottom);
      if (isOutside) continue;
      if (index !== partEndIndex) {
        part = [transformPoint(camera, from)];
        parts.push(part);
      }
      part.push(transformPoint(camera, to));
      partEndIndex = index + 1;
    }
  }
}

/** Returns the visible parts of `polylines`, each as an array of viewport points. */
export function cullPolylines(polylines, camera, viewport) {
  const levelIndex = Math.max(
    0,
    LEVEL_TOLERANCES_M.findLastIndex((toleranceM) => toleranceM * camera.scale <= MAX_ERROR),
  );
  const visibleBounds = padBounds(getVisibleBounds(camera, viewport), CULL_MARGIN / camera.scale);
  const parts = [];
  for (const { bounds, levels } of polylines) {
    const extent = (bounds.right - bounds.left + bounds.bottom - bounds.top) * camera.scale;
    if (extent < MAX_ERROR || !hasOverlap(bounds, visibleBounds)) continue;
    appendVisibleParts(parts, levels[levelIndex], camera, visibleBounds);
  }
  return parts;
}
