/** Polylines with several levels of detail, and their visible parts. */
import simplify from "simplify-js";
import { getVisibleBounds, transformPoint } from "./camera.js";
import { getBounds, hasOverlap, padBounds } from "./geometry.js";

const LEVEL_TOLERANCES_M = [1.5, 5, 15, 45, 135];
/** The largest simplification error that a level may show, in viewport points. */
const MAX_ERROR = 1;
/** Half of the widest stroke, in viewport points. */
const CULL_MARGIN = 5;

/** Returns `{ bounds, levels }`. Each level simplifies the one before it. */
export function createPolyline(points) {
  let levelPoints = points;
  const levels = LEVEL_TOLERANCES_M.map(
    (toleranceM) => (levelPoints = simplify(levelPoints, toleranceM, true)),
  );
  return { bounds: getBounds(levels[0]), levels };
}

/** Returns the visible parts of `polylines`, each as an array of viewport points. */
export function cullPolylines(polylines, camera, viewport) {
  const levelIndex = Math.max(
    0,
    LEVEL_TOLERANCES_M.findLastIndex((toleranceM) => toleranceM * camera.scale <= MAX_ERROR),
  );
  const visibleBounds = padBounds(getVisibleBounds(camera, viewport), CULL_MARGIN / camera.scale);
  const { left, top, right, bottom } = visibleBounds;
  const parts = [];
  for (const { bounds, levels } of polylines) {
    const extent = (bounds.right - bounds.left + bounds.bottom - bounds.top) * camera.scale;
    if (extent < MAX_ERROR || !hasOverlap(bounds, visibleBounds)) continue;
    const points = levels[levelIndex];
    let part = null;
    for (let index = 1; index < points.length; index++) {
      const from = points[index - 1];
      const to = points[index];
      const isOutside =
        (from.x < left && to.x < left) ||
        (from.x > right && to.x > right) ||
        (from.y < top && to.y < top) ||
        (from.y > bottom && to.y > bottom);
      if (isOutside) {
        part = null;
        continue;
      }
      if (!part) {
        part = [transformPoint(camera, from)];
        parts.push(part);
      }
      part.push(transformPoint(camera, to));
    }
  }
  return parts;
}
