/** The bottom sheet that sets an arrival alarm. It is open while mounted, as the `sheet` of a `Screen`. */
import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { BackHandler, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAdapters } from "../../hooks/useAppContext.js";
import { COLORS } from "../../theme/colors.js";
import { RADIUS, SPACING } from "../../theme/layout.js";
import { AlarmForm } from "./AlarmForm.js";

// The library's backdrop, background and handle are screen-reader elements with English labels. These are not.
function SheetBackdrop(backdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  return <View style={styles.handle} />;
}

/** `targets` are the stops to choose from, as `{ arrivalAt, stopName, summary }` in display text. */
export function AlarmSheet({ targets, initialIndex, onClose }) {
  const { platform } = useAdapters().application;
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const [hasOpened, setHasOpened] = useState(false);
  // The library ignores forceClose until it has measured the content.
  const closeSheet = useCallback(
    () => (hasOpened ? sheetRef.current?.forceClose() : onClose()),
    [hasOpened, onClose],
  );

  useFocusEffect(
    useCallback(() => {
      if (platform !== "android") return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        closeSheet();
        return true;
      });
      return () => subscription.remove();
    }, [closeSheet, platform]),
  );

  return (
    <View
      aria-modal
      accessibilityViewIsModal
      onAccessibilityEscape={closeSheet}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        ref={sheetRef}
        // By default the content is one accessible element, which hides its controls from screen readers.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        topInset={insets.top}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onChange={() => setHasOpened(true)}
        onClose={onClose}
      >
        <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
          <AlarmForm initialTargets={targets} initialIndex={initialIndex} onClose={closeSheet} />
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    pointerEvents: "none",
    backgroundColor: COLORS.page,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.textSubtle,
  },
});
