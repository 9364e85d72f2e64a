/** The base of every control: a button role, a full-size touch target, and pressed and disabled looks. */
import { Pressable, StyleSheet } from "react-native";
import { DISABLED_OPACITY, PRESSED_OPACITY, TOUCH_TARGET } from "../theme/layout.js";

export function Touchable({ style, disabled = false, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
