/** The frame of every screen: safe-area insets, the header, keyboard avoidance and a scrolling body. */
import { router } from "expo-router";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLocale } from "../hooks/useLocale.js";
import { COLORS } from "../theme/colors.js";
import { SPACING } from "../theme/layout.js";
import { MAX_BAR_FONT_SCALE } from "../theme/typography.js";
import { AppText } from "./AppText.js";
import { IconButton } from "./IconButton.js";

/** A screen that a deep link opened may have no screen below it. */
function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/**
 * `kind` is "tab" (a large title; the tab bar takes the bottom inset), "detail" (a Back button) or "root" (a large
 * title and no tab bar). `action` is a control at the right of the header. `sheet` covers the screen, and hides it from
 * screen readers.
 */
export function Screen({ kind = "detail", title, subtitle, action, sheet, children }) {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const isDetail = kind === "detail";
  const insetPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: kind === "tab" ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.page, insetPadding]}>
        <View collapsable={false} aria-hidden={Boolean(sheet)} style={styles.page}>
          <View style={[styles.header, isDetail && styles.detailHeader]}>
            {isDetail && <IconButton icon="chevron-back" label={t("common.back")} onPress={navigateBack} />}
            <View style={styles.titles}>
              <AppText
                variant={isDetail ? "heading" : "title"}
                role="heading"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {title}
              </AppText>
              {subtitle ? (
                <AppText
                  variant="caption"
                  color={COLORS.textSecondary}
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            {action}
          </View>
          {children}
        </View>
        {sheet}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A scrolling body with the page's gutter and the gap between cards. */
export function ScreenScroll(scrollProps) {
  return (
    <ScrollView
      contentContainerStyle={styles.scrollContent}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
    />
  );
}

/** Controls that stay between the header and a scrolling list. */
export function ScreenControls({ children }) {
  return <View style={styles.controls}>{children}</View>;
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.page },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: 64,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  detailHeader: { gap: 0, paddingLeft: SPACING.xs, paddingRight: SPACING.sm },
  titles: { flex: 1, paddingVertical: SPACING.xs },
  scrollContent: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
