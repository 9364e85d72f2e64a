/** A row that a swipe to the left deletes. */
import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { COLORS } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { Icon } from "../Icon.js";

/** The drag distance, in points, from which a release deletes. */
const DELETE_THRESHOLD = 110;

function renderDeleteAction() {
  return (
    <View style={styles.action}>
      <Icon name="trash" size={24} color={COLORS.onPrimary} />
    </View>
  );
}

/** `onDelete` resolves to whether the row was deleted. The row slides back if it was not. */
export function SwipeableRow({ onDelete, children }) {
  const swipeableRef = useRef(null);

  async function deleteRow() {
    if (!(await onDelete())) swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableWillOpen={deleteRow}
      childrenContainerStyle={styles.content}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: "flex-end",
    justifyContent: "center",
    padding: SPACING.xl,
    backgroundColor: COLORS.danger,
  },
  content: { backgroundColor: COLORS.surface },
});
