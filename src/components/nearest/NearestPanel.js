/** Nearest, in the Stops tab: the wait for a location fix, its failure, or the stops around it. */
import { useLocale } from "../../hooks/useLocale.js";
import { COLORS } from "../../theme/colors.js";
import { IconButton } from "../IconButton.js";
import { LocationErrorNote } from "../LocationErrorNote.js";
import { Pill } from "../Pill.js";
import { ScreenScroll } from "../Screen.js";
import { SectionHeading } from "../SectionHeading.js";
import { Skeleton } from "../Skeleton.js";
import { WrapRow } from "../WrapRow.js";
import { NearestStops } from "./NearestStops.js";

/** `request` is that of `useLocationRequest`. */
export function NearestPanel({ request: { fix, error }, onRefresh, onClose }) {
  const { t } = useLocale();
  const isPending = !fix && !error;
  return (
    <ScreenScroll>
      <SectionHeading
        title={t(isPending ? "nearest.locating" : "nearest.title")}
        action={
          <WrapRow>
            {fix && <Pill label={t("common.scheduled")} />}
            <IconButton
              icon="close"
              color={COLORS.textSecondary}
              label={t("nearest.close")}
              onPress={onClose}
            />
          </WrapRow>
        }
      />
      {isPending && <Skeleton rowCount={5} />}
      {error && <LocationErrorNote error={error} onRetry={onRefresh} />}
      {fix && <NearestStops fix={fix} onRefresh={onRefresh} />}
    </ScreenScroll>
  );
}
