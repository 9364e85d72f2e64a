/** A virtualized list with the page's gutter. */
import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";
import { SPACING } from "../theme/layout.js";

// By default FlashList keeps a visible row in view when rows are inserted above it, which hides better matches.
const CONTENT_POSITION = { disabled: true };

/** Takes FlashList's props. The list returns to its top when `scrollResetKey` changes. */
export function ScreenList({ scrollResetKey, ...listProps }) {
  // A new list replaces a scroll: FlashList throws on a late layout event of a row that a search has removed.
  return (
    <FlashList
      key={scrollResetKey}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={CONTENT_POSITION}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
