/** Shows `Toast.show({ type, text1 })` as a tinted note and announces it to screen readers. */
import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { SPACING } from "../../theme/layout.js";
import { Note } from "../Note.js";

function ToastNote({ type, text1, isVisible }) {
  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility(text1);
  }, [isVisible, text1]);
  return isVisible ? <Note tone={type} message={text1} style={styles.note} /> : null;
}

function renderToast(toastProps) {
  return <ToastNote {...toastProps} />;
}

const TOAST_TYPES = { success: renderToast, info: renderToast, error: renderToast };

export function ToastHost() {
  return <Toast config={TOAST_TYPES} topOffset={useSafeAreaInsets().top + SPACING.sm} />;
}

const styles = StyleSheet.create({
  note: { alignSelf: "stretch", marginHorizontal: SPACING.lg },
});
