/** Axis-aligned rectangles, as `{ left, top, right, bottom }`, and the points in them. */

const SEGMENTS_PER_BLOCK = 24;

/** Returns the bounds of `points` from `firstIndex` through `lastIndex`. */
export function getBounds(points, firstIndex = 0, lastIndex = points.length - 1) {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (let index = firstIndex; index <= lastIndex; index++) {
    const { x, y } = points[index];
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return { left, top, right, bottom };
}

/** Splits a polyline into `{ firstIndex, lastIndex, bounds }`, so that a search can skip its distant segments. */
export function listSegmentBlocks(points) {
  const blocks = [];
  for (let firstIndex = 0; firstIndex < points.length - 1; firstIndex += SEGMENTS_PER_BLOCK) {
    const lastIndex = Math.min(firstIndex + SEGMENTS_PER_BLOCK, points.length - 1);
    blocks.push({ firstIndex, lastIndex, bounds: getBounds(points, firstIndex, lastIndex) });
  }
  return blocks;
}

export function createBounds({ x = 0, y = 0, width = 0, height = 0 }) {
  return { left: x, top: y, right: x + width, bottom: y + height };
}

export function padBounds({ left, top, right, bottom }, padding) {
  return { left: left - padding, top: top - padding, right: right + padding, bottom: bottom + padding };
}

export function getBoundsCenter({ left, top, right, bottom }) {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function hasOverlap(first, second) {
  return (
    first.left < second.right &&
    first.right > second.left &&
    first.top < second.bottom &&
    first.bottom > second.top
  );
}

export function containsPoint({ left, top, right, bottom }, { x, y }) {
  return x >= left && x <= right && y >= top && y <= bottom;
}

export function containsBounds(outer, inner) {
  return (
    inner.left >= outer.left &&
    inner.right <= outer.right &&
    inner.top >= outer.top &&
    inner.bottom <= outer.bottom
  );
}

export function getPointDistance(from, to) {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function interpolatePoint(from, to, fraction) {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}
