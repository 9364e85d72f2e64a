/** Axis-aligned rectangles, as `{ left, top, right, bottom }`, and the points in them. */

export function getBounds(points) {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    if (x < bounds.left) bounds.left = x;
    if (x > bounds.right) bounds.right = x;
    if (y < bounds.top) bounds.top = y;
    if (y > bounds.bottom) bounds.bottom = y;
  }
  return bounds;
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
