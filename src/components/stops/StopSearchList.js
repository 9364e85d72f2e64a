/** A list of stops and landmarks: the matches of a search, or the recent stops and then all of them. */
import { StyleSheet } from "react-native";
import { useStopListItems } from "../../hooks/stops/useStopListItems.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useCurrentDay } from "../../hooks/useNow.js";
import { formatCatalogName } from "../../i18n/catalogFormats.js";
import { formatList } from "../../i18n/valueFormats.js";
import { ACCENTS } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { formatName } from "../../utils/displayNames.js";
import { CardSegment } from "../Card.js";
import { EmptyState } from "../EmptyState.js";
import { IconSquare } from "../IconSquare.js";
import { ListRow } from "../ListRow.js";
import { ScreenList } from "../ScreenList.js";
import { SectionHeading } from "../SectionHeading.js";
import { StopRow } from "../StopRow.js";

function LandmarkRow({ item, onSelect }) {
  const { t } = useLocale();
  const title = formatCatalogName(t, item.landmark.name);
  const subtitle = t("planner.landmarkStop", { name: formatName(item.stop.name) });
  return (
    <ListRow
      leading={<IconSquare icon="flag" color={ACCENTS.teal} />}
      title={title}
      subtitle={subtitle}
      aria-label={formatList(t, [title, subtitle])}
      onPress={() => onSelect(item)}
    />
  );
}

/** `onSelectStop` receives the stop and the mode, and `onSelectLandmark` receives `{ landmark, stop, mode }`. */
export function StopSearchList({
  searchText,
  modes,
  hasLandmarkSection = false,
  header,
  onSelectStop,
  onSelectLandmark,
}) {
  const { t } = useLocale();
  const day = useCurrentDay();
  const items = useStopListItems({ searchText, modes, day, hasLandmarkSection });
  const noMatchKey = modes.length > 1 ? "planner.noMatch" : `stops.noMatch.${modes[0]}`;
  const emptyMessage = searchText.trim() === "" ? t("stops.noneListed") : t(noMatchKey, { searchText });

  function renderItem({ item, index }) {
    if (item.type === "heading") return <SectionHeading title={t(item.titleKey)} style={styles.heading} />;
    return (
      <CardSegment isFirst={!items[index - 1]?.stop} isLast={!items[index + 1]?.stop}>
        {item.type === "landmark" ? (
          <LandmarkRow item={item} onSelect={onSelectLandmark} />
        ) : (
          <StopRow stop={item.stop} mode={item.mode} day={day} onSelect={onSelectStop} />
        )}
      </CardSegment>
    );
  }

  return (
    <ScreenList
      scrollResetKey={`${modes} ${searchText}`}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyState icon="search" title={t("stops.noMatchTitle")} message={emptyMessage} />}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
