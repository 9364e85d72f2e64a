/** The bar at the bottom of Stop detail, within reach of a thumb. */
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useDirections } from "../../hooks/useDirections.js";
import { useLocale } from "../../hooks/useLocale.js";
import { COLORS } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { MAX_BAR_FONT_SCALE } from "../../theme/typography.js";
import { getPlannerPath } from "../../utils/plannerPaths.js";
import { AppText } from "../AppText.js";
import { Icon } from "../Icon.js";
import { Touchable } from "../Touchable.js";

function StopAction({ icon, label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={22} color={COLORS.primary} />
      <AppText
        variant="small"
        color={COLORS.primaryText}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function StopActions({ stop }) {
  const { t } = useLocale();
  const openDirections = useDirections();
  const endpoint = { type: "stop", stopId: stop.id };
  return (
    <View style={styles.bar}>
      <StopAction
        icon="walk"
        label={t("common.walkHere")}
        onPress={() => openDirections({ destination: stop, travelMode: "walking" })}
      />
      <StopAction
        icon="car"
        label={t("common.driveHere")}
        onPress={() => openDirections({ destination: stop, travelMode: "driving" })}
      />
      <StopAction
        icon="navigate"
        label={t("planner.planFrom")}
        onPress={() => router.dismissTo(getPlannerPath({ from: endpoint }))}
      />
      <StopAction
        icon="flag"
        label={t("planner.planTo")}
        onPress={() => router.dismissTo(getPlannerPath({ to: endpoint }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1, borderColor: COLORS.border },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
  },
  label: { textAlign: "center" },
});
