/** One page of a system map. Only the overview and the visible tiles of one finer level are in memory. */
import { Image, StyleSheet, useWindowDimensions, View } from "react-native";
import { MAX_MAP_ZOOM } from "../../config/mapLimits.js";
import { useMapCamera } from "../../hooks/maps/useMapCamera.js";
import { useAdapters } from "../../hooks/useAppContext.js";
import { useLocale } from "../../hooks/useLocale.js";
import { formatCatalogName } from "../../i18n/catalogFormats.js";
import { fitCamera } from "../../maps/camera.js";
import { createBounds } from "../../maps/geometry.js";
import { listVisibleLayers } from "../../maps/tiles.js";
import { getTilePath } from "../../services/systemMaps.service.js";
import { SPACING } from "../../theme/layout.js";
import { Pill } from "../Pill.js";
import { CameraLayer } from "./CameraLayer.js";
import { MapSurface } from "./MapSurface.js";

/** A tile's layout size equals its pixel size, because a phone downsamples an image that is laid out smaller. */
function Tile({ path, tile: { x, y, width, height }, pixelRatio }) {
  const { fileSystem } = useAdapters();
  const frame = {
    left: x / pixelRatio,
    top: y / pixelRatio,
    width: width / pixelRatio,
    height: height / pixelRatio,
  };
  return (
    <Image
      source={{ uri: fileSystem.getUri(path) }}
      resizeMode="stretch"
      resizeMethod="scale"
      fadeDuration={0}
      style={[styles.tile, frame]}
      testID="map-tile"
    />
  );
}

export function TiledPage({ map, pageIndex, viewport }) {
  const { t } = useLocale();
  const pixelRatio = useWindowDimensions().scale;
  const page = map.pages[pageIndex];
  const bounds = createBounds(page);
  const initialCamera = fitCamera(bounds, viewport);
  const minScale = initialCamera.scale;
  const limits = { bounds, viewport, minScale, maxScale: minScale * MAX_MAP_ZOOM };
  const mapCamera = useMapCamera({ initialCamera, limits, testId: "viewer" });
  const { camera, liveCamera } = mapCamera;
  const zoomText = t("maps.zoomFactor", { value: Number((camera.scale / minScale).toFixed(1)) });
  return (
    <MapSurface mapCamera={mapCamera} label={formatCatalogName(t, map.title)} valueText={zoomText}>
      {listVisibleLayers(page, { camera, viewport, pixelRatio }).map(({ level, tiles }) => (
        <CameraLayer
          key={level.index}
          liveCamera={liveCamera}
          drawnCamera={{ scale: level.scale / pixelRatio, x: 0, y: 0 }}
          size={{ width: level.width / pixelRatio, height: level.height / pixelRatio }}
          testID={`map-level-${level.index}`}
        >
          {tiles.map((tile) => (
            <Tile
              key={tile.key}
              path={getTilePath(map.id, pageIndex, tile)}
              tile={tile}
              pixelRatio={pixelRatio}
            />
          ))}
        </CameraLayer>
      ))}
      <View style={styles.zoom}>
        <Pill label={zoomText} />
      </View>
    </MapSurface>
  );
}

const styles = StyleSheet.create({
  tile: { position: "absolute" },
  zoom: { position: "absolute", left: SPACING.md, bottom: SPACING.md },
});
