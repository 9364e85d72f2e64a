/** Walking speeds, in meters per second. */

export const DEFAULT_WALKING_SPEED_MPS = 1.3;

/** The choices in Settings, slowest first. */
export const WALKING_SPEEDS_MPS = { verySlow: 0.6, slow: 0.9, average: DEFAULT_WALKING_SPEED_MPS, fast: 1.6 };
