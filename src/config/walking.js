/** Walking speeds, in meters per second. */

export const DEFAULT_WALKING_SPEED_MPS = 1.3;
