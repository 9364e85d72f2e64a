/** A white icon on a solid rounded square. */
import { StyleSheet, View } from "react-native";
import { ACCENTS, COLORS } from "../theme/colors.js";
import { Icon } from "./Icon.js";

export function IconSquare({ icon, color = ACCENTS.blue, size = 40 }) {
  return (
    <View
      style={[
        styles.square,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor: color },
      ]}
    >
      <Icon name={icon} size={size / 2} color={COLORS.onPrimary} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: "center", justifyContent: "center" },
});
