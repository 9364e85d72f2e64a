/** The Stop detail screen. */
import { useLineFilter } from "../../hooks/stops/useLineFilter.js";
import { useRecordRecentStop } from "../../hooks/stops/useRecentStops.js";
import { useStop } from "../../hooks/stops/useStop.js";
import { useStopDescription } from "../../hooks/stops/useStopDescription.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useCurrentDay } from "../../hooks/useNow.js";
import { joinDetails } from "../../i18n/valueFormats.js";
import { AdvisoryNotes } from "../advisories/AdvisoryNotes.js";
import { FavoriteButton } from "../favorites/FavoriteButton.js";
import { MiniMap } from "../maps/MiniMap.js";
import { NearbySection } from "../nearby/NearbySection.js";
import { NotFoundScreen } from "../NotFoundScreen.js";
import { Screen, ScreenScroll } from "../Screen.js";
import { ExpiryNote } from "../sync/ExpiryNote.js";
import { AgencyPageLink } from "./AgencyPageLink.js";
import { StopActions } from "./StopActions.js";
import { StopSchedule } from "./StopSchedule.js";

function StopContent({ stop, mode, initialLineId, initialAt }) {
  const { name, details, lines } = useStopDescription({ stop, mode, day: useCurrentDay() });
  const [line, setLineId] = useLineFilter({ stopId: stop.id, mode, initialLineId });
  useRecordRecentStop({ stopId: stop.id, mode });
  return (
    <Screen
      title={name}
      subtitle={joinDetails(details)}
      action={<FavoriteButton target={{ kind: "stop", stop, mode, line }} />}
    >
      <ScreenScroll>
        <ExpiryNote />
        <AdvisoryNotes stops={[stop]} lines={line ? [line] : lines} />
        <StopSchedule stop={stop} mode={mode} line={line} initialAt={initialAt} onChangeLine={setLineId} />
        <AgencyPageLink url={stop.url} />
        <MiniMap mode={mode} pins={[{ position: stop, kind: "stop", label: name }]} />
        <NearbySection position={stop} />
      </ScreenScroll>
      <StopActions stop={stop} />
    </Screen>
  );
}

export function StopDetail({ stopId, requestedMode, initialLineId, initialAt }) {
  const { t } = useLocale();
  const resolvedStop = useStop(stopId, requestedMode);
  if (!resolvedStop) {
    return (
      <NotFoundScreen
        title={t("stopDetail.notFoundTitle")}
        message={t("stopDetail.notFound")}
        actionLabel={t("stopDetail.findStop")}
        actionPath="/stops"
      />
    );
  }
  return <StopContent {...resolvedStop} initialLineId={initialLineId} initialAt={initialAt} />;
}
