/** The Route tab: the fields, the results and the recent searches. */
import { useEffect, useRef } from "react";
import { useActiveAlarm } from "../../hooks/alarm/useAlarm.js";
import { usePlannerForm } from "../../hooks/planner/usePlannerForm.js";
import { useHasElapsed } from "../../hooks/useHasElapsed.js";
import { useLocale } from "../../hooks/useLocale.js";
import { AlarmBanner } from "../alarm/AlarmBanner.js";
import { Screen, ScreenScroll } from "../Screen.js";
import { StoreRecoveryNote } from "../shell/StoreRecovery.js";
import { ExpiryNote } from "../sync/ExpiryNote.js";
import { EndpointFields } from "./EndpointFields.js";
import { PlannerModeSwitch } from "./PlannerModeSwitch.js";
import { PlannerSearch } from "./PlannerSearch.js";
import { RecentSearches } from "./RecentSearches.js";
import { StartedItineraryLink } from "./StartedItineraryLink.js";
import { TimingFields } from "./TimingFields.js";

export function Planner() {
  const { t } = useLocale();
  const form = usePlannerForm();
  const scrollRef = useRef(null);
  const { from, to } = form;

  // The banner of a ringing alarm, with Dismiss, is at the top.
  const isAlarmDue = useHasElapsed(useActiveAlarm()?.fireAt ?? Infinity);
  useEffect(() => {
    if (isAlarmDue) scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [isAlarmDue]);

  function repeatSearch(search) {
    form.setEndpoints(search);
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      kind="tab"
      title={t("planner.title")}
      action={<PlannerModeSwitch modes={form.modes} onChange={form.chooseModes} />}
    >
      <ScreenScroll ref={scrollRef}>
        <ExpiryNote />
        <AlarmBanner />
        <StoreRecoveryNote storeName="alarm" />
        <StartedItineraryLink />
        <EndpointFields
          from={from}
          to={to}
          modes={form.modes}
          onSwap={() => form.setEndpoints({ from: to, to: from })}
        />
        <TimingFields time={form.time} onChange={form.setTime} />
        {from && to && <PlannerSearch form={form} />}
        <StoreRecoveryNote storeName="planner" />
        <RecentSearches from={from} to={to} onSelect={repeatSearch} />
      </ScreenScroll>
    </Screen>
  );
}
