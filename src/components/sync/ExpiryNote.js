/** Warns that the schedule ends soon, has ended or has not started. */
import { useValidityWarning } from "../../hooks/sync/useValidityWarning.js";
import { useLocale } from "../../hooks/useLocale.js";
import { TONES } from "../../theme/colors.js";
import { Icon } from "../Icon.js";
import { openMoreTab } from "../navigation.js";
import { Note } from "../Note.js";
import { Touchable } from "../Touchable.js";

export function ExpiryNote({ style }) {
  const { t } = useLocale();
  const warning = useValidityWarning();
  if (!warning) return null;
  return (
    <Touchable
      aria-label={warning.message}
      accessibilityHint={t("sync.openHint")}
      onPress={openMoreTab}
      style={style}
    >
      <Note {...warning}>
        <Icon name="chevron-forward" size={18} color={TONES[warning.tone].text} />
      </Note>
    </Touchable>
  );
}
