/** The time at the right of a route strip row, with an optional `status` below it. */
import { StyleSheet, View } from "react-native";
import { useHasLargeText } from "../hooks/useFontScale.js";
import { COLORS } from "../theme/colors.js";
import { AppText } from "./AppText.js";
import { TimeText } from "./TimeText.js";

export function StripTime({ at, isApproximate, status, isDimmed = false }) {
  const isStacked = useHasLargeText();
  return (
    <View style={!isStacked && styles.container}>
      <TimeText
        at={at}
        isApproximate={isApproximate}
        variant="heading"
        color={isDimmed ? COLORS.textSubtle : COLORS.text}
      />
      {status ? (
        <AppText variant="small" color={isDimmed ? COLORS.textSubtle : COLORS.primaryText}>
          {status}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "flex-end" },
});
