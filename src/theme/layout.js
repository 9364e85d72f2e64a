/** Spacing, corner radii and control sizes, in points. */

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADIUS = { badge: 8, control: 12, card: 16, pill: 999 };

export const TOUCH_TARGET = 44;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;
