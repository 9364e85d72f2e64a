/** The Service Advisories screen. */
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { LIST_REFRESH_INTERVAL_MS } from "../../config/advisories.js";
import { useAdvisories } from "../../hooks/advisories/useAdvisories.js";
import { useIsConnected } from "../../hooks/useIsConnected.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { formatDateTime } from "../../i18n/timeFormats.js";
import { SPACING } from "../../theme/layout.js";
import { Button } from "../Button.js";
import { CardSegment } from "../Card.js";
import { IconButton } from "../IconButton.js";
import { Screen } from "../Screen.js";
import { ScreenList } from "../ScreenList.js";
import { AdvisoryRow } from "./AdvisoryRow.js";
import { EmptyAdvisories } from "./EmptyAdvisories.js";
import { FetchTimeNote, SourceNote } from "./SourceNotes.js";

/** `initialIds`, unless null, restricts the list while any of those advisories exists. */
export function AdvisoryList({ initialIds }) {
  const { t } = useLocale();
  const { timezone } = useSchedule().feed;
  const isConnected = useIsConnected();
  const { advisories, sources, fetchedAt, isRefreshing, startRefresh } =
    useAdvisories(LIST_REFRESH_INTERVAL_MS);
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const selectedAdvisories = advisories.filter(({ id }) => selectedIds?.includes(id));
  const rows = selectedAdvisories.length > 0 ? selectedAdvisories : advisories;

  const isCurrent = isConnected && sources.every(({ error }) => !error);
  const updatedText =
    isCurrent &&
    fetchedAt !== null &&
    t("advisories.updated", { time: formatDateTime(t, timezone, fetchedAt) });
  const refreshButton = sources.length > 0 && (
    <IconButton
      icon="refresh"
      label={t("advisories.refresh")}
      disabled={!isConnected || isRefreshing}
      onPress={startRefresh}
    />
  );
  const notes = (
    <View style={styles.notes}>
      {!isCurrent && fetchedAt !== null && <FetchTimeNote fetchedAt={fetchedAt} />}
      {(isConnected || fetchedAt !== null) &&
        sources.map((source) => <SourceNote key={source.format} source={source} onRetry={startRefresh} />)}
    </View>
  );
  const showAllButton = (
    <Button label={t("advisories.showAll")} style={styles.footer} onPress={() => setSelectedIds(null)} />
  );

  return (
    <Screen
      title={t("advisories.title")}
      subtitle={isRefreshing ? t("advisories.checking") : updatedText}
      action={refreshButton}
    >
      <ScreenList
        data={rows}
        scrollResetKey={selectedIds}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <AdvisoryRow advisory={item} listFetchedAt={fetchedAt} />
          </CardSegment>
        )}
        ListHeaderComponent={notes}
        ListEmptyComponent={<EmptyAdvisories sources={sources} isRefreshing={isRefreshing} />}
        ListFooterComponent={rows.length < advisories.length ? showAllButton : null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notes: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  footer: { marginTop: SPACING.md },
});
