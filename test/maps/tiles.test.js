/** The tile pyramid of a system map's page. */
import fc from "fast-check";
import { getPageSize, listLevels, listRenderBlocks, listVisibleLayers } from "../../src/maps/tiles.js";

function sumPixelCounts(sizes) {
  return sizes.reduce((sum, { width, height }) => sum + width * height, 0);
}

test.each([
  { source: { width: 1224, height: 792, isVector: true }, expected: { width: 8192, height: 5301 } },
  { source: { width: 1224, height: 792, isVector: false }, expected: { width: 1224, height: 792 } },
  { source: { width: 6000, height: 12000, isVector: false }, expected: { width: 4096, height: 8192 } },
])("the page $source renders at $expected", ({ source, expected }) => {
  expect(getPageSize(source)).toEqual(expected);
});

test("the rendered tiles cover each level exactly and are 2048 px or less", () => {
  const length = fc.integer({ min: 1, max: 8192 });
  fc.assert(
    fc.property(fc.record({ width: length, height: length }), (page) => {
      const tiles = listRenderBlocks(page).flatMap((job) => job.tiles);

      expect(new Set(tiles.map((tile) => tile.key)).size).toBe(tiles.length);
      expect(sumPixelCounts(tiles)).toBe(sumPixelCounts(listLevels(page)));
      expect(tiles.filter(({ width, height }) => width > 2048 || height > 2048)).toEqual([]);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test("a 3× phone never shows more than 17 million tile pixels of the largest page", () => {
  const offset = fc.integer({ min: -2000, max: 0 });
  const scale = fc.integer({ min: 390, max: 6 * 390 }).map((pageWidth) => pageWidth / 8192);
  fc.assert(
    fc.property(fc.record({ scale, x: offset, y: offset }), (camera) => {
      const view = { camera, viewport: { width: 390, height: 660 }, pixelRatio: 3 };

      const layers = listVisibleLayers({ width: 8192, height: 8192 }, view);

      expect(sumPixelCounts(layers.flatMap((layer) => layer.tiles))).toBeLessThan(17_000_000);
    }),
    { seed: 1, numRuns: 300 },
  );
});
