/** Limits of system maps. */

export const MAX_MAP_BYTES = 50_000_000;
export const MAX_MAP_PAGE_COUNT = 16;
/** A decoded image takes four bytes a pixel in the web view's process. */
export const MAX_MAP_PIXEL_COUNT = 120_000_000;

export const MAX_MAP_INDEX_BYTES = 2_000_000;
export const MAP_INDEX_TIMEOUT_MS = 15_000;

/** The wait for each response of the renderer. */
export const MAP_RENDER_TIMEOUT_MS = 90_000;

export const MAX_MAP_ZOOM = 6;
