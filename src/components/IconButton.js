/** A button that shows only an icon. `label` is its name for screen readers. */
import { StyleSheet } from "react-native";
import { COLORS } from "../theme/colors.js";
import { Icon } from "./Icon.js";
import { Touchable } from "./Touchable.js";

export function IconButton({ icon, label, color = COLORS.text, size = 24, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});
