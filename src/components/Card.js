/** White cards with a hairline border. */
import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../theme/colors.js";
import { RADIUS, SPACING } from "../theme/layout.js";

/** A padded card. */
export function Card({ style, ...viewProps }) {
  return <View style={[styles.segment, styles.first, styles.last, styles.padded, style]} {...viewProps} />;
}

/** One row of a card. A virtualized list renders these directly. */
export function CardSegment({ isFirst, isLast, hasDivider = true, children }) {
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        !isLast && !hasDivider && styles.undivided,
      ]}
    >
      {children}
    </View>
  );
}

/** A card whose children are rows with a divider between them. */
export function RowCard({ children }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <CardSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    backgroundColor: COLORS.surface,
    borderColor: COLORS.border,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: "hidden",
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  undivided: { borderBottomWidth: 0 },
  padded: { padding: SPACING.lg, gap: SPACING.md },
});
