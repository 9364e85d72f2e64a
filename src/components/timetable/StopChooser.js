/** A full-screen modal that lists a direction's stops for the rider to choose one. It is open while mounted. */
import { Modal } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { listStopDetails } from "../../i18n/lineFormats.js";
import { formatList, joinDetails } from "../../i18n/valueFormats.js";
import { formatName } from "../../utils/displayNames.js";
import { CardSegment } from "../Card.js";
import { IconButton } from "../IconButton.js";
import { Screen } from "../Screen.js";
import { ScreenList } from "../ScreenList.js";
import { StopStripRow } from "../StopStripRow.js";

export function StopChooser({ line, rows, selectedStop, onSelect, onClose }) {
  const { t } = useLocale();

  function renderRow({ item: row, index }) {
    const positionFlags = { isFirst: index === 0, isLast: index === rows.length - 1 };
    const name = formatName(row.stop.name);
    const details = listStopDetails(t, row);
    return (
      <CardSegment hasDivider={false} {...positionFlags}>
        <StopStripRow
          role="radio"
          aria-checked={row.stop === selectedStop}
          aria-label={formatList(t, [name, ...details])}
          line={line}
          marker={row.coverage === "some" ? "minor" : "regular"}
          isHighlighted={row.stop === selectedStop}
          title={name}
          subtitle={joinDetails(details)}
          onPress={() => {
            onSelect(row.stop);
            onClose();
          }}
          {...positionFlags}
        />
      </CardSegment>
    );
  }

  return (
    <Modal statusBarTranslucent navigationBarTranslucent animationType="slide" onRequestClose={onClose}>
      <Screen
        kind="root"
        title={t("timetable.chooseStop")}
        action={<IconButton icon="close" label={t("common.cancel")} onPress={onClose} />}
      >
        <ScreenList data={rows} renderItem={renderRow} />
      </Screen>
    </Modal>
  );
}
