/** The tile pyramid of a system map's page. A `page` is its `{ width, height }` in full-resolution pixels. */
import { getVisibleBounds } from "./camera.js";
import { createBounds, hasOverlap } from "./geometry.js";

/** The long side of a PDF page. A page that spans a 390 pt, 3× screen needs 7,020 px at 6× zoom. */
const MAX_PAGE_LENGTH = 8192;
/** The largest canvas that the renderer allocates, and so the largest overview. */
const BLOCK_LENGTH = 2048;
const TILE_LENGTH = 1024;
/** A level is sharp enough while it has this many pixels for each pixel of the screen. */
const MIN_PIXEL_RATIO = 0.75;

/** Returns the full-resolution size for a source page. Only vector content gains from an enlargement. */
export function getPageSize({ width, height, isVector }) {
  const scale = Math.min(MAX_PAGE_LENGTH / Math.max(width, height), isVector ? Infinity : 1);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Returns `{ index, scale, width, height }` from the overview, at index 0, to full resolution. */
export function listLevels(page) {
  const scales = [1];
  while (Math.max(page.width, page.height) * scales[0] > BLOCK_LENGTH) scales.unshift(scales[0] / 2);
  return scales.map((scale, index) => ({
    index,
    scale,
    width: Math.ceil(page.width * scale),
    height: Math.ceil(page.height * scale),
  }));
}

function splitLevel(level, cellLength) {
  const cells = [];
  for (let y = 0; y < level.height; y += cellLength) {
    for (let x = 0; x < level.width; x += cellLength) {
      cells.push({
        key: `${level.index}-${x / cellLength}-${y / cellLength}`,
        x,
        y,
        width: Math.min(cellLength, level.width - x),
        height: Math.min(cellLength, level.height - y),
      });
    }
  }
  return cells;
}

/** Returns `{ key, x, y, width, height }` in the pixels of `level`. The overview is a single tile. */
export function listTiles(level) {
  return splitLevel(level, level.index === 0 ? BLOCK_LENGTH : TILE_LENGTH);
}

function listOverlappingTiles(level, bounds) {
  return listTiles(level).filter((tile) => hasOverlap(createBounds(tile), bounds));
}

/** Returns `{ level, block, tiles }` for each render. A render costs about the same for one tile as for four. */
export function listRenderBlocks(page) {
  return listLevels(page).flatMap((level) =>
    splitLevel(level, BLOCK_LENGTH).map((block) => ({
      level,
      block,
      tiles: listOverlappingTiles(level, createBounds(block)),
    })),
  );
}

/** Returns `{ level, tiles }` for the overview and, if that is too coarse, for the visible part of a finer level. */
export function listVisibleLayers(page, { camera, viewport, pixelRatio }) {
  const levels = listLevels(page);
  const overviewLayer = { level: levels[0], tiles: listTiles(levels[0]) };
  const level =
    levels.find(({ scale }) => scale >= camera.scale * pixelRatio * MIN_PIXEL_RATIO) ?? levels.at(-1);
  if (level.index === 0) return [overviewLayer];
  const visibleBounds = getVisibleBounds({ ...camera, scale: camera.scale / level.scale }, viewport);
  return [overviewLayer, { level, tiles: listOverlappingTiles(level, visibleBounds) }];
}
