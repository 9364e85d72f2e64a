/** The heading above a card, with an optional control at its right. */
import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/layout.js";
import { AppText } from "./AppText.js";

export function SectionHeading({ title, action, style }) {
  return (
    <View style={[styles.row, style]}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
