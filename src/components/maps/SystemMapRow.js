/** One system map on the Map tab: its Download button, its progress or failure, or the link to the viewer. */
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useMapInstall } from "../../hooks/maps/useMapInstall.js";
import { useStoredState } from "../../hooks/useAppContext.js";
import { useIsConnected } from "../../hooks/useIsConnected.js";
import { useLocale } from "../../hooks/useLocale.js";
import { formatCatalogName } from "../../i18n/catalogFormats.js";
import { formatByteCount, formatError, joinDetails } from "../../i18n/valueFormats.js";
import { findAssetMap } from "../../store/maps.store.js";
import { ACCENTS } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { Button } from "../Button.js";
import { IconButton } from "../IconButton.js";
import { IconSquare } from "../IconSquare.js";
import { ListRow } from "../ListRow.js";
import { Note } from "../Note.js";
import { ProgressBar } from "../ProgressBar.js";
import { WrapRow } from "../WrapRow.js";
import { HostedRenderer } from "./RendererHost.js";

function InstallProgress({ install, isDownloaded }) {
  const { t } = useLocale();
  return (
    <View style={styles.progress}>
      <View style={styles.progressBar}>
        <ProgressBar
          label={t(isDownloaded ? "maps.preparing" : "maps.downloading")}
          percent={install.percent}
        />
      </View>
      <IconButton icon="close" label={t("common.cancel")} onPress={install.cancel} />
      {install.rendererChannel && <HostedRenderer channel={install.rendererChannel} />}
    </View>
  );
}

function InstallFailure({ install, isDownloaded }) {
  const { t } = useLocale();
  return (
    <Note tone="error" message={formatError(t, install.error)} style={styles.failure}>
      <WrapRow gap={SPACING.sm}>
        <Button
          variant="outlined"
          icon="refresh"
          label={t("common.retry")}
          onPress={() => install.start()}
          style={styles.action}
        />
        <Button variant="outlined" label={t("maps.dismiss")} onPress={install.cancel} style={styles.action} />
        {isDownloaded && (
          <Button
            variant="outlined"
            label={t("maps.managerTitle")}
            onPress={() => router.push("/maps")}
            style={styles.action}
          />
        )}
      </WrapRow>
    </Note>
  );
}

export function SystemMapRow({ systemId, asset }) {
  const { t } = useLocale();
  const isConnected = useIsConnected();
  const map = useStoredState("maps", (state) => findAssetMap(state, systemId, asset.id));
  const install = useMapInstall(systemId, asset);
  const title = formatCatalogName(t, asset.title);

  if (map?.pages) {
    return (
      <ListRow
        leading={<IconSquare icon="map" color={ACCENTS.teal} />}
        title={title}
        subtitle={joinDetails([t("maps.availableOffline"), formatByteCount(t, map.byteCount)])}
        aria-label={t("maps.openMap", { title })}
        onPress={() => router.push(`/maps/${map.id}`)}
        style={styles.row}
      />
    );
  }
  if (install.isRunning) return <InstallProgress install={install} isDownloaded={Boolean(map)} />;
  if (install.error) return <InstallFailure install={install} isDownloaded={Boolean(map)} />;
  const downloadHint = t(isConnected ? "maps.notDownloaded" : "maps.needsConnection");
  return (
    <ListRow
      title={title}
      subtitle={map ? t("maps.notPrepared") : downloadHint}
      accessory={
        <Button
          label={t(map ? "maps.prepare" : "maps.download")}
          aria-label={t(map ? "maps.prepareMap" : "maps.downloadMap", { title })}
          disabled={!map && !isConnected}
          onPress={() => install.start()}
        />
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 72, paddingHorizontal: SPACING.lg },
  progress: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: 72,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  progressBar: { flex: 1 },
  failure: { margin: SPACING.md },
  action: { flexGrow: 1 },
});
