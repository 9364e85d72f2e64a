/** The lines of the current mode that match a search. */
import { router } from "expo-router";
import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { useMode } from "../../hooks/useMode.js";
import { useCurrentDay } from "../../hooks/useNow.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { formatLineTitle, formatLongName } from "../../i18n/lineFormats.js";
import { formatList } from "../../i18n/valueFormats.js";
import { searchLines } from "../../schedule/lineSearch.js";
import { SPACING } from "../../theme/layout.js";
import { formatName } from "../../utils/displayNames.js";
import { getLinePath } from "../../utils/routerPaths.js";
import { CardSegment } from "../Card.js";
import { EmptyState } from "../EmptyState.js";
import { LineBadge } from "../LineBadge.js";
import { ListRow } from "../ListRow.js";
import { ScreenList } from "../ScreenList.js";
import { ExpiryNote } from "../sync/ExpiryNote.js";

const LineRow = memo(function LineRow({ line, headsign }) {
  const { t } = useLocale();
  const name = formatLineTitle(t, line);
  const destination = headsign && t("lines.destination", { headsign: formatName(headsign) });
  return (
    <ListRow
      badge={
        <View style={styles.badge}>
          <LineBadge line={line} />
        </View>
      }
      title={formatName(line.longName) || name}
      subtitle={destination}
      aria-label={formatList(t, [name, formatLongName(line), destination])}
      onPress={() => router.push(getLinePath({ lineId: line.id }))}
    />
  );
});

export const LineList = memo(function LineList({ searchText }) {
  const { t } = useLocale();
  const schedule = useSchedule();
  const mode = useMode();
  const day = useCurrentDay();
  const matches = useMemo(
    () => searchLines(schedule, { searchText, mode, day }),
    [schedule, searchText, mode, day],
  );
  const isSearching = searchText.trim() !== "";
  const emptyMessage = isSearching ? t(`lines.noMatch.${mode}`, { searchText }) : t("lines.noneListed");
  return (
    <ScreenList
      data={matches}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
          <LineRow line={item.line} headsign={item.headsign} />
        </CardSegment>
      )}
      keyExtractor={({ line }) => line.id}
      scrollResetKey={`${mode} ${searchText}`}
      ListHeaderComponent={isSearching ? null : <ExpiryNote style={styles.note} />}
      ListEmptyComponent={<EmptyState icon="search" title={t("lines.noMatchTitle")} message={emptyMessage} />}
    />
  );
});

const styles = StyleSheet.create({
  badge: { minWidth: 50 },
  note: { marginBottom: SPACING.md },
});
