/** A row of small items that wraps when they do not fit. */
import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/layout.js";

export function WrapRow({ gap = SPACING.xs, style, ...viewProps }) {
  return <View style={[styles.row, { gap }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", maxWidth: "100%" },
});
