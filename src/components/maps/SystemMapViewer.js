/** The viewer of a downloaded system map, one page at a time. */
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useViewport } from "../../hooks/maps/useViewport.js";
import { useStoredState } from "../../hooks/useAppContext.js";
import { useLocale } from "../../hooks/useLocale.js";
import { formatCatalogName } from "../../i18n/catalogFormats.js";
import { findMap } from "../../store/maps.store.js";
import { COLORS } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { AppText } from "../AppText.js";
import { IconButton } from "../IconButton.js";
import { NotFoundScreen } from "../NotFoundScreen.js";
import { Screen } from "../Screen.js";
import { TiledPage } from "./TiledPage.js";

function PageSelector({ pageIndex, pageCount, onChange }) {
  const { t } = useLocale();
  return (
    <View style={styles.pageSelector}>
      <IconButton
        icon="chevron-back"
        label={t("maps.previousPage")}
        disabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <AppText variant="label" accessibilityLiveRegion="polite">
        {t("maps.page", { number: pageIndex + 1, total: pageCount })}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label={t("maps.nextPage")}
        disabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

export function SystemMapViewer({ mapId }) {
  const { t } = useLocale();
  const map = useStoredState("maps", (state) => findMap(state, mapId));
  const [pageIndex, setPageIndex] = useState(0);
  const [viewport, handleLayout] = useViewport();
  if (!map?.pages) {
    return (
      <NotFoundScreen
        title={t("maps.notFoundTitle")}
        message={t("maps.notFound")}
        actionLabel={t("maps.openMapTab")}
        actionPath="/map"
      />
    );
  }
  return (
    <Screen title={formatCatalogName(t, map.title)}>
      <View style={styles.frame} onLayout={handleLayout} testID="map-viewer">
        {viewport && (
          <TiledPage
            key={`${pageIndex} ${viewport.width} ${viewport.height}`}
            map={map}
            pageIndex={pageIndex}
            viewport={viewport}
          />
        )}
      </View>
      {map.pages.length > 1 && (
        <PageSelector pageIndex={pageIndex} pageCount={map.pages.length} onChange={setPageIndex} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: COLORS.border },
  pageSelector: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.xs,
  },
});
