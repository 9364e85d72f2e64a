/** The app's colors. Every text color has a contrast of 4.5:1 or better on the surfaces that it is used on. */

export const COLORS = {
  primary: "#2563EB",
  primaryText: "#1D4ED8",
  primaryTint: "#EFF6FF",
  onPrimary: "#FFFFFF",
  text: "#0F172A",
  textSecondary: "#475569",
  textSubtle: "#64748B",
  page: "#F8FAFC",
  surface: "#FFFFFF",
  surfaceMuted: "#F1F5F9",
  border: "#E2E8F0",
  danger: "#B91C1C",
  favorite: "#D97706",
  backdrop: "rgba(15, 23, 42, 0.45)",
  black: "#000000",
};

/** Tints of notes, pills and buttons. */
export const TONES = {
  neutral: { background: "#F1F5F9", border: "#E2E8F0", text: "#475569" },
  info: { background: "#EFF6FF", border: "#BFDBFE", text: "#1E40AF" },
  success: { background: "#F0FDF4", border: "#BBF7D0", text: "#166534" },
  warning: { background: "#FFFBEB", border: "#FDE68A", text: "#92400E" },
  error: { background: "#FEF2F2", border: "#FECACA", text: "#991B1B" },
};

/** Solid fills under white icons and text. */
export const ACCENTS = {
  blue: "#2563EB",
  violet: "#7C3AED",
  teal: "#0F766E",
  amber: "#B45309",
  green: "#15803D",
  sky: "#0369A1",
  pink: "#BE185D",
  indigo: "#4338CA",
  olive: "#4D7C0F",
  fuchsia: "#A21CAF",
  slate: "#475569",
};

/** The colors of lines that have none in the feed. Neighbors differ in hue. */
export const LINE_PALETTE = [...Object.values(ACCENTS), "#C2410C", "#1E3A8A", "#9F1239"];
