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
import { TimeText } from "../TimeText.js";

/** A longer list would push Set off the screen, so it shows only the selected stop until it is expanded. */
const MAX_LISTED_TARGET_COUNT = 4;

function TargetRow({ target: { arrivalAt, stopName, summary }, previousTarget, icon, ...rowProps }) {
  const { t } = useLocale();
  const time = formatTime(t, useSchedule().feed.timezone, arrivalAt);
  return (
    <ListRow
      accessible
      aria-label={t("alarm.targetLabel", { stopName, summary, time })}
      leading={<Icon name={icon} size={22} color={COLORS.primary} />}
      title={stopName}
      subtitle={summary === previousTarget?.summary ? null : summary}
      accessory={<TimeText at={arrivalAt} variant="label" />}
      {...rowProps}
    />
  );
}

export function AlarmTargetPicker({ targets, selectedIndex, onChange }) {
  const { t } = useLocale();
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
          <TargetRow target={targets[selectedIndex]} icon="location" />
        </RowCard>
        {isCollapsed && <Button label={t("alarm.changeStop")} onPress={() => setIsExpanded(true)} />}
      </>
    );
  }
  return (
    <View role="radiogroup">
      <RowCard>
        {targets.map((target, index) => (
          <TargetRow
            key={index}
            role="radio"
            aria-checked={index === selectedIndex}
            target={target}
            previousTarget={targets[index - 1]}
            icon={index === selectedIndex ? "radio-button-on" : "radio-button-off"}
            onPress={() => selectTarget(index)}
          />
        ))}
      </RowCard>
    </View>
  );
}
