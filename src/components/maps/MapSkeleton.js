/** Gray paths and stops that fill the network map's frame while it loads. */
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { COLORS } from "../../theme/colors.js";
import { MapCanvas, MapMarkers, MapPath } from "./MapCanvas.js";

/** Each coordinate is a fraction of the viewport. */
const PATHS = [
  [
    { x: 0.12, y: 0.3 },
    { x: 0.4, y: 0.45 },
    { x: 0.65, y: 0.45 },
    { x: 0.88, y: 0.65 },
  ],
  [
    { x: 0.6, y: 0.18 },
    { x: 0.4, y: 0.45 },
    { x: 0.4, y: 0.65 },
    { x: 0.2, y: 0.8 },
  ],
];

function SkeletonDrawing({ viewport }) {
  const parts = PATHS.map((points) =>
    points.map(({ x, y }) => ({ x: x * viewport.width, y: y * viewport.height })),
  );
  return (
    <MapCanvas viewport={viewport}>
      <MapPath parts={parts} color={COLORS.border} width={12} />
      <MapMarkers points={parts.flat()} radius={14} color={COLORS.border} />
    </MapCanvas>
  );
}

/** `viewport` is null until the frame has been measured. */
export function MapSkeleton({ viewport }) {
  const { t } = useLocale();
  return (
    <View accessible aria-busy aria-label={t("common.loading")} style={StyleSheet.absoluteFill}>
      {viewport && <SkeletonDrawing viewport={viewport} />}
    </View>
  );
}
