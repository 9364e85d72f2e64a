/** One favorite. A tap opens it and a long press renames it. In edit mode, buttons replace its departures. */
import { router } from "expo-router";
import { StyleSheet } from "react-native";
import Toast from "react-native-toast-message";
import { useFavoriteDescription } from "../../hooks/favorites/useFavoriteDescription.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useClockValue } from "../../hooks/useNow.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { describeDeparture, formatDepartureStatus } from "../../i18n/departureFormats.js";
import { formatRowMessage, listDepartureDetails } from "../../i18n/favoriteFormats.js";
import { formatList, joinDetails } from "../../i18n/valueFormats.js";
import { getTargetPath } from "../../services/favoriteTargets.js";
import { ACCENTS } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { Button } from "../Button.js";
import { Icon, MODE_ICONS } from "../Icon.js";
import { IconSquare } from "../IconSquare.js";
import { ListRow } from "../ListRow.js";
import { Note } from "../Note.js";
import { Touchable } from "../Touchable.js";
import { WrapRow } from "../WrapRow.js";
import { FavoriteDeparture } from "./FavoriteDeparture.js";

const WARNING_REASONS = ["stopNotServed", "lineNotAtStop", "lineNotRunning", "landmarkMissing"];

function getIconProps({ kind, mode }) {
  if (kind === "stop") return { icon: MODE_ICONS[mode] };
  return kind === "line"
    ? { icon: "git-branch", color: ACCENTS.violet }
    : { icon: "navigate", color: ACCENTS.teal };
}

/** `row` is a row of `buildFavoriteRows`. */
export function FavoriteRow({ row, isEditing, onRename, onDelete }) {
  const { t } = useLocale();
  const { timezone } = useSchedule().feed;
  const { name, details } = useFavoriteDescription(row.favorite);
  const path = getTargetPath(row.target);
  const message = formatRowMessage(t, row);
  // As one string, the statuses render the row only when one of them changes.
  const statuses = JSON.parse(
    useClockValue((nowAt) =>
      JSON.stringify(
        row.departures.map(({ departureAt }) => formatDepartureStatus(t, timezone, departureAt, { nowAt })),
      ),
    ),
  );
  const entries = row.departures.map((departure, index) => ({
    departure,
    status: statuses[index],
    details: listDepartureDetails(t, timezone, row, departure),
  }));
  const entryLabels = entries.flatMap((entry) => [
    describeDeparture(t, timezone, entry.departure, entry.status),
    ...entry.details,
  ]);
  const actionHandlers = { rename: onRename, delete: onDelete };

  function openFavorite() {
    if (path) router.navigate(path);
    else Toast.show({ type: "info", text1: t("favorites.unavailable") });
  }

  return (
    <>
      <Touchable
        aria-label={formatList(t, [name, ...details, ...entryLabels, message])}
        accessibilityActions={Object.keys(actionHandlers).map((action) => ({
          name: action,
          label: t(`favorites.${action}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) => actionHandlers[nativeEvent.actionName]?.()}
        onPress={openFavorite}
        onLongPress={onRename}
      >
        <ListRow
          leading={<IconSquare {...getIconProps(row.favorite)} />}
          title={name}
          subtitle={joinDetails(details)}
          trailing={path && <Icon name="chevron-forward" size={18} />}
        />
        {!isEditing && entries.map((entry, index) => <FavoriteDeparture key={index} {...entry} />)}
        {!isEditing && message && (
          <Note
            tone={WARNING_REASONS.includes(row.emptyReason) ? "warning" : "neutral"}
            message={message}
            style={styles.footer}
          />
        )}
      </Touchable>
      {isEditing && (
        <WrapRow gap={SPACING.sm} style={styles.footer}>
          <Button
            icon="pencil"
            label={t("favorites.rename")}
            aria-label={t("favorites.renameNamed", { name })}
            onPress={onRename}
            style={styles.button}
          />
          <Button
            variant="danger"
            icon="trash"
            label={t("favorites.delete")}
            aria-label={t("favorites.deleteNamed", { name })}
            onPress={onDelete}
            style={styles.button}
          />
        </WrapRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { marginHorizontal: SPACING.md, marginBottom: SPACING.md },
  button: { flexGrow: 1 },
});
