/** The map of the current mode's network, with its loading, empty and error states. */
import { StyleSheet, View } from "react-native";
import { useNetworkQuery } from "../../hooks/maps/useMapGeometry.js";
import { useViewport } from "../../hooks/maps/useViewport.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useMode } from "../../hooks/useMode.js";
import { useTranslatedNetwork } from "../../hooks/useTranslatedNetwork.js";
import { MAP_COLORS } from "../../theme/mapColors.js";
import { EmptyState, ErrorState } from "../EmptyState.js";
import { ScreenScroll } from "../Screen.js";
import { InteractiveNetwork } from "./InteractiveNetwork.js";
import { MapSkeleton } from "./MapSkeleton.js";

function NetworkContent({ viewport }) {
  const { t } = useLocale();
  const mode = useMode();
  const { data, error, refetch } = useNetworkQuery(mode);
  const network = useTranslatedNetwork(data);
  if (error) {
    return (
      <ScreenScroll>
        <ErrorState title={t("maps.networkFailed")} error={error} onRetry={refetch} />
      </ScreenScroll>
    );
  }
  if (!network || !viewport) return <MapSkeleton viewport={viewport} />;
  if (network.lines.length === 0) {
    return (
      <ScreenScroll>
        <EmptyState icon="map" title={t("maps.noLinesTitle")} message={t("maps.noLines")} />
      </ScreenScroll>
    );
  }
  return <InteractiveNetwork key={network.key} network={network} mode={mode} viewport={viewport} />;
}

export function NetworkMap() {
  const [viewport, handleLayout] = useViewport();
  return (
    <View style={styles.frame} onLayout={handleLayout} testID="network-map">
      <NetworkContent viewport={viewport} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: MAP_COLORS.background },
});
