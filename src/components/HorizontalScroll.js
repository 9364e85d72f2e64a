/** A row of options that scrolls sideways through the page's gutter. It takes the props of `ScrollView`. */
import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "../theme/layout.js";

export function HorizontalScroll(scrollProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
