/** Text styles. Each weight is its own font family, because Android does not select a loaded font by weight. */

const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

/** The largest text scale. Bars of fixed height use the smaller one. */
export const MAX_FONT_SCALE = 2;
export const MAX_BAR_FONT_SCALE = 1.25;

export const TABULAR_FIGURES = { fontVariant: ["tabular-nums"] };

export const TYPOGRAPHY = {
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  time: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
    ...TABULAR_FIGURES,
  },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 20 },
  input: { fontFamily: FONT_FAMILIES.regular, fontSize: 16 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11, lineHeight: 15 },
};
