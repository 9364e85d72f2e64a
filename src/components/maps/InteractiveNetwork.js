/** The network map's camera and what a rider does on it: zoom, open a stop and show their position. */
import { useMutation } from "@tanstack/react-query";
import { useMemo } from "react";
import { ScrollView, StyleSheet } from "react-native";
import Toast from "react-native-toast-message";
import { useMapCamera } from "../../hooks/maps/useMapCamera.js";
import { useAppContext } from "../../hooks/useAppContext.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { centerCamera, fitCamera, getVisibleBounds } from "../../maps/camera.js";
import { containsPoint, padBounds } from "../../maps/geometry.js";
import { buildNetworkScene, findStopAtPoint } from "../../maps/networkScene.js";
import { getProjection } from "../../maps/projection.js";
import { getCurrentPosition } from "../../services/location.service.js";
import { COLORS } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { Button } from "../Button.js";
import { IconButton } from "../IconButton.js";
import { LocationErrorNote } from "../LocationErrorNote.js";
import { openStop } from "../navigation.js";
import { Note } from "../Note.js";
import { CameraLayer } from "./CameraLayer.js";
import { useLabelTextScale } from "./MapLabel.js";
import { getControlBounds, MapSurface } from "./MapSurface.js";
import { NetworkScene } from "./NetworkScene.js";

// Scales are in points per meter.
const STREET_SCALE = 0.5;
const MAX_SCALE = 3;
/** How far the map pans beyond its first view. */
const PAN_MARGIN_M = 3000;

function getCameraSetup(network, viewport) {
  const initialCamera = fitCamera(network.bounds, viewport, { padding: SPACING.xl, maxScale: STREET_SCALE });
  const bounds = padBounds(getVisibleBounds(initialCamera, viewport), PAN_MARGIN_M);
  return { initialCamera, limits: { bounds, viewport, minScale: initialCamera.scale, maxScale: MAX_SCALE } };
}

function LocationStatus({ location, onRetry }) {
  const { t } = useLocale();
  if (!location.isPending && !location.error) return null;
  return (
    <ScrollView style={styles.status} contentContainerStyle={styles.statusContent}>
      {location.error ? (
        <>
          <LocationErrorNote error={location.error} onRetry={onRetry} />
          <Button variant="outlined" label={t("maps.dismiss")} onPress={location.reset} />
        </>
      ) : (
        <Note icon="locate" message={t("maps.findingPosition")} />
      )}
    </ScrollView>
  );
}

export function InteractiveNetwork({ network, mode, viewport }) {
  const { t } = useLocale();
  const context = useAppContext();
  const { projectPosition } = getProjection(useSchedule());
  const textScale = useLabelTextScale();
  const { initialCamera, limits } = getCameraSetup(network, viewport);
  const mapCamera = useMapCamera({ initialCamera, limits, testId: "network" });
  const location = useMutation({ mutationFn: () => getCurrentPosition(context) });
  const { camera } = mapCamera;
  const riderPosition = location.data;

  const scene = useMemo(
    () =>
      buildNetworkScene(network, {
        camera,
        viewport,
        textScale,
        riderPoint: riderPosition && projectPosition(riderPosition),
        reservedBounds: [getControlBounds(viewport)],
      }),
    [network, camera, viewport, textScale, riderPosition, projectPosition],
  );

  function handleTap(point) {
    const stop = findStopAtPoint(scene, point);
    if (stop) openStop(stop, mode);
  }

  function centerPosition(position) {
    const point = projectPosition(position);
    if (containsPoint(limits.bounds, point)) {
      mapCamera.moveCamera(centerCamera(point, Math.max(camera.scale, STREET_SCALE), viewport));
    } else {
      Toast.show({ type: "info", text1: t("maps.outsideNetwork") });
    }
  }

  function requestPosition() {
    location.mutate(undefined, { onSuccess: centerPosition });
  }

  return (
    <>
      <MapSurface
        mapCamera={mapCamera}
        label={t("maps.networkMap")}
        onTap={handleTap}
        extraControl={
          <IconButton
            icon="locate"
            color={COLORS.primary}
            label={t("maps.showPosition")}
            disabled={location.isPending}
            onPress={requestPosition}
          />
        }
      >
        {/* A new layer mounts with its transform, so the new drawing never shows under the previous transform. */}
        <CameraLayer
          key={JSON.stringify(camera)}
          liveCamera={mapCamera.liveCamera}
          drawnCamera={camera}
          size={viewport}
          testID="map-layer"
        >
          <NetworkScene scene={scene} viewport={viewport} mode={mode} />
        </CameraLayer>
      </MapSurface>
      <LocationStatus location={location} onRetry={requestPosition} />
    </>
  );
}

const styles = StyleSheet.create({
  status: { position: "absolute", top: 0, left: 0, right: 0, maxHeight: "100%" },
  statusContent: { gap: SPACING.sm, padding: SPACING.md },
});
