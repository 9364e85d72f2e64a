/** The Downloaded maps manager: every system's saved maps, with their sizes and Delete. */
import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Toast from "react-native-toast-message";
import { useAppContext, useStoredState } from "../../hooks/useAppContext.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useSystems } from "../../hooks/useSystems.js";
import { formatCatalogName } from "../../i18n/catalogFormats.js";
import { formatByteCount, formatError, formatList, joinDetails } from "../../i18n/valueFormats.js";
import { deleteMap } from "../../services/systemMaps.service.js";
import { ACCENTS, COLORS } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { Button } from "../Button.js";
import { RowCard } from "../Card.js";
import { Dialog } from "../Dialog.js";
import { EmptyState } from "../EmptyState.js";
import { IconButton } from "../IconButton.js";
import { IconSquare } from "../IconSquare.js";
import { ListRow } from "../ListRow.js";
import { Screen, ScreenScroll } from "../Screen.js";

function DownloadedMapRow({ map, onDelete }) {
  const { t } = useLocale();
  const system = useSystems().find(({ id }) => id === map.systemId);
  const title = formatCatalogName(t, map.title);
  const details = [
    system && formatCatalogName(t, system.region),
    formatByteCount(t, map.byteCount),
    !map.pages && t("maps.notPrepared"),
  ];
  const linkProps = map.pages && {
    "aria-label": formatList(t, [t("maps.openMap", { title }), ...details]),
    onPress: () => router.push(`/maps/${map.id}`),
  };
  return (
    <View style={styles.row}>
      <ListRow
        leading={<IconSquare icon="map" color={ACCENTS.teal} />}
        title={title}
        subtitle={joinDetails(details)}
        trailing={false}
        style={styles.description}
        {...linkProps}
      />
      <IconButton
        icon="trash-outline"
        size={22}
        color={COLORS.danger}
        label={t("maps.deleteMap", { title })}
        onPress={() => onDelete(map)}
      />
    </View>
  );
}

export function DownloadedMaps() {
  const { t } = useLocale();
  const context = useAppContext();
  const maps = useStoredState("maps", (state) => state.maps);
  const [mapToDelete, setMapToDelete] = useState(null);

  async function confirmDeletion() {
    setMapToDelete(null);
    try {
      await deleteMap(context, mapToDelete.id);
    } catch (error) {
      Toast.show({ type: "error", text1: formatError(t, error) });
    }
  }

  return (
    <Screen title={t("maps.managerTitle")}>
      <ScreenScroll>
        {maps.length === 0 ? (
          <EmptyState icon="map" title={t("maps.emptyTitle")} message={t("maps.empty")}>
            <Button label={t("maps.openMapTab")} onPress={() => router.dismissTo("/map")} />
          </EmptyState>
        ) : (
          <RowCard>
            {maps.map((map) => (
              <DownloadedMapRow key={map.id} map={map} onDelete={setMapToDelete} />
            ))}
          </RowCard>
        )}
      </ScreenScroll>
      {mapToDelete && (
        <Dialog
          title={t("maps.deleteTitle", { title: formatCatalogName(t, mapToDelete.title) })}
          message={t("maps.deleteMessage", { size: formatByteCount(t, mapToDelete.byteCount) })}
          confirmLabel={t("maps.delete")}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setMapToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.xs },
  description: { flex: 1 },
});
