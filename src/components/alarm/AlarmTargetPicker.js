/** The stop that an alarm is for, as a choice when there are several. */
import { useState } from "react";
import { View } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { formatTime } from "../../i18n/timeFormats.js";
import { COLORS } from "../../theme/colors.js";
import { Button } from "../Button.js";
import { RowCard } from "../Card.js";
import { Icon } from "../Icon.js";
import { ListRow } from "../ListRow.js";
import { RadioRow } from "../RadioRow.js";
import { TimeText } from "../TimeText.js";

/** A longer list would push Set off the screen, so it shows only the selected stop until it is expanded. */
const MAX_LISTED_TARGET_COUNT = 4;

function getRowProps(t, timezone, { arrivalAt, stopName, summary }, previousTarget) {
  return {
    "aria-label": t("alarm.targetLabel", { stopName, summary, time: formatTime(t, timezone, arrivalAt) }),
    title: stopName,
    subtitle: summary === previousTarget?.summary ? null : summary,
    accessory: <TimeText at={arrivalAt} variant="label" />,
  };
}

export function AlarmTargetPicker({ targets, selectedIndex, onChange }) {
  const { t } = useLocale();
  const { timezone } = useSchedule().feed;
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = targets.length > MAX_LISTED_TARGET_COUNT && !isExpanded;

  function selectTarget(index) {
    setIsExpanded(false);
    onChange(index);
  }

  if (targets.length === 1 || isCollapsed) {
    return (
      <>
        <RowCard>
          <ListRow
            accessible
            leading={<Icon name="location" color={COLORS.primary} />}
            {...getRowProps(t, timezone, targets[selectedIndex])}
          />
        </RowCard>
        {isCollapsed && <Button label={t("alarm.changeStop")} onPress={() => setIsExpanded(true)} />}
      </>
    );
  }
  return (
    <View role="radiogroup">
      <RowCard>
        {targets.map((target, index) => (
          <RadioRow
            key={index}
            isSelected={index === selectedIndex}
            {...getRowProps(t, timezone, target, targets[index - 1])}
            onPress={() => selectTarget(index)}
          />
        ))}
      </RowCard>
    </View>
  );
}
