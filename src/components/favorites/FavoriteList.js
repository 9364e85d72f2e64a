/** The list of favorites with their next departures. */
import { memo } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useFavoriteRows } from "../../hooks/favorites/useFavoriteRows.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useNow } from "../../hooks/useNow.js";
import { SPACING } from "../../theme/layout.js";
import { ApproximateNote } from "../ApproximateNote.js";
import { CardSegment } from "../Card.js";
import { SectionHeading } from "../SectionHeading.js";
import { ExpiryNote } from "../sync/ExpiryNote.js";
import { FavoriteRow } from "./FavoriteRow.js";
import { SwipeableRow } from "./SwipeableRow.js";

const FavoriteCard = memo(function FavoriteCard({ row, isEditing, onRename, onDelete }) {
  const deleteFavorite = () => onDelete(row.favorite);
  return (
    <View style={styles.card}>
      <CardSegment isFirst isLast>
        <SwipeableRow onDelete={deleteFavorite}>
          <FavoriteRow
            row={row}
            isEditing={isEditing}
            onRename={() => onRename(row.favorite)}
            onDelete={deleteFavorite}
          />
        </SwipeableRow>
      </CardSegment>
    </View>
  );
});

/** `cardProps` are `isEditing`, `onRename` and `onDelete`. */
export function FavoriteList({ favorites, ...cardProps }) {
  const { t } = useLocale();
  const nowAt = useNow();
  const rows = useFavoriteRows({ favorites, at: nowAt });

  // A recycling list would give a row the swipe offset of a deleted one.
  return (
    <FlatList
      contentContainerStyle={styles.content}
      data={rows}
      renderItem={({ item }) => <FavoriteCard row={item} {...cardProps} />}
      keyExtractor={(row) => row.favorite.id}
      ListHeaderComponent={
        <View style={styles.header}>
          <ExpiryNote />
          <SectionHeading title={t("common.scheduled")} />
        </View>
      }
      ListFooterComponent={<ApproximateNote times={rows.flatMap((row) => row.departures)} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
  card: { paddingBottom: SPACING.md },
});
