/** The Line detail screen. */
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useLineBoard } from "../../hooks/useLineBoard.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useNow } from "../../hooks/useNow.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { formatLineTitle, formatLongName } from "../../i18n/lineFormats.js";
import { findLine } from "../../schedule/lookup.js";
import { SPACING } from "../../theme/layout.js";
import { getLineTimetablePath } from "../../utils/routerPaths.js";
import { AdvisoryNotes } from "../advisories/AdvisoryNotes.js";
import { ApproximateNote } from "../ApproximateNote.js";
import { CardSegment } from "../Card.js";
import { DateTimeField } from "../DateTimeField.js";
import { FavoriteButton } from "../favorites/FavoriteButton.js";
import { NotFoundScreen } from "../NotFoundScreen.js";
import { Screen } from "../Screen.js";
import { ScreenList } from "../ScreenList.js";
import { ExpiryNote } from "../sync/ExpiryNote.js";
import { ScheduledHeading } from "../timetable/ScheduledHeading.js";
import { DirectionPicker } from "./DirectionPicker.js";
import { FirstLastTrips } from "./FirstLastTrips.js";
import { LineMap } from "./LineMap.js";
import { LineStopRow } from "./LineStopRow.js";
import { NoLineService } from "./NoLineService.js";

function LineContent({ line }) {
  const nowAt = useNow();
  const [chosenAt, setChosenAt] = useState(null);
  const [directionId, setDirectionId] = useState(null);
  const { board, direction, directionNames, viewedDay } = useLineBoard({
    line,
    directionId,
    at: chosenAt ?? nowAt,
  });
  const { rows, serviceDay } = board;
  const { headsigns } = directionNames.find(({ id }) => id === direction.id);

  function renderRow({ item: row, index }) {
    const positionFlags = { isFirst: index === 0, isLast: index === rows.length - 1 };
    return (
      <CardSegment hasDivider={false} {...positionFlags}>
        <LineStopRow
          line={line}
          row={row}
          nowAt={nowAt}
          viewedDay={viewedDay}
          chosenAt={chosenAt}
          {...positionFlags}
        />
      </CardSegment>
    );
  }

  const header = (
    <View style={styles.header}>
      <ExpiryNote />
      <AdvisoryNotes stops={[]} lines={[line]} />
      <DirectionPicker directionNames={directionNames} directionId={direction.id} onChange={setDirectionId} />
      <DateTimeField chosenAt={chosenAt} onChange={setChosenAt} />
      {board.firstTrip ? (
        <FirstLastTrips board={board} headsigns={headsigns} viewedDay={viewedDay} />
      ) : (
        <NoLineService board={board} onChangeTime={setChosenAt} />
      )}
      <ScheduledHeading
        timetablePath={getLineTimetablePath({ lineId: line.id, directionId: direction.id, serviceDay })}
      />
    </View>
  );
  return (
    <ScreenList
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View style={styles.footer}>
          <ApproximateNote times={rows.map((row) => row.nextTime)} />
          <LineMap line={line} patterns={board.patterns} />
        </View>
      }
    />
  );
}

export function LineDetail({ lineId }) {
  const { t } = useLocale();
  const line = findLine(useSchedule(), lineId);
  if (line) {
    return (
      <Screen
        title={formatLineTitle(t, line)}
        subtitle={formatLongName(line)}
        action={<FavoriteButton target={{ kind: "line", line }} />}
      >
        <LineContent line={line} />
      </Screen>
    );
  }
  return (
    <NotFoundScreen
      title={t("lines.notFoundTitle")}
      message={t("lines.notFound")}
      actionLabel={t("lines.findLine")}
      actionPath="/lines"
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { gap: SPACING.md, paddingTop: SPACING.md },
});
