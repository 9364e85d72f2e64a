/** The Stops tab's list: the matches of a search, or the recent stops and then all stops. */
import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { useMode } from "../../hooks/useMode.js";
import { useCurrentDay } from "../../hooks/useNow.js";
import { useStopListItems } from "../../hooks/useStopListItems.js";
import { SPACING } from "../../theme/layout.js";
import { getStopPath } from "../../utils/routerPaths.js";
import { CardSegment } from "../Card.js";
import { EmptyState } from "../EmptyState.js";
import { ScreenList } from "../ScreenList.js";
import { SectionHeading } from "../SectionHeading.js";
import { StopRow } from "../StopRow.js";

function openStop(stop, mode) {
  router.push(getStopPath({ stopId: stop.id, mode }));
}

export const StopList = memo(function StopList({ searchText }) {
  const { t } = useLocale();
  const mode = useMode();
  const day = useCurrentDay();
  const items = useStopListItems({ searchText, mode, day });

  function renderItem({ item, index }) {
    if (item.type === "heading")
      return <SectionHeading title={t(`stops.${item.section}`)} style={styles.heading} />;
    return (
      <CardSegment
        isFirst={items[index - 1]?.type !== item.type}
        isLast={items[index + 1]?.type !== item.type}
      >
        <StopRow stop={item.stop} mode={mode} day={day} onSelect={openStop} />
      </CardSegment>
    );
  }

  return (
    <ScreenList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      scrollResetKey={`${mode} ${searchText}`}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={t("stops.noMatchTitle")}
          message={t(`stops.noMatch.${mode}`, { searchText })}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
