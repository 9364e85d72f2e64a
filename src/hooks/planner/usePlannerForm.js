/** The fields of the Route tab. */
import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useMemo, useState } from "react";
import { listModes } from "../../schedule/listings.js";
import { createEndpointReference, resolveEndpointReference } from "../../services/plannerEndpoints.js";
import { parseEndpointParameter, parseModesParameter } from "../../utils/plannerPaths.js";
import { useStoredState } from "../useAppContext.js";
import { useMode } from "../useMode.js";
import { useOpenSchedule } from "../useSchedule.js";
import { useStoreUpdate } from "../useStoreUpdate.js";

const EMPTY_PARAMETERS = { from: undefined, to: undefined, modes: undefined };
const EMPTY_LINK_KEY = JSON.stringify(EMPTY_PARAMETERS);
/** A null `chosenAt` follows the clock. */
export const LEAVE_NOW = { timing: "departAfter", chosenAt: null };

/** Calls `onLink` during rendering, once for each path of `getPlannerPath` that opens the tab. */
function usePlannerLink(onLink) {
  const navigation = useNavigation();
  const { from, to, modes } = useLocalSearchParams();
  const linkKey = JSON.stringify({ from, to, modes });
  const [handledLinkKey, setHandledLinkKey] = useState(EMPTY_LINK_KEY);
  if (linkKey !== handledLinkKey) {
    setHandledLinkKey(linkKey);
    onLink({
      from: parseEndpointParameter(from),
      to: parseEndpointParameter(to),
      modes: parseModesParameter(modes),
    });
  }
  // Clearing the parameters lets the same path apply again after the rider has changed the fields.
  useEffect(() => {
    // The tab navigator stores the link's state in its own effect, which runs after this one and would overwrite it.
    if (linkKey !== EMPTY_LINK_KEY) queueMicrotask(() => navigation.setParams(EMPTY_PARAMETERS));
  }, [linkKey, navigation]);
}

/** Returns `[endpoint, setEndpoint]`. A stop is held as a reference, because a sync may change its id. */
function useEndpointState() {
  const { systemId, schedule } = useOpenSchedule();
  const [reference, setReference] = useState(null);
  const endpoint = useMemo(
    () => reference && resolveEndpointReference(schedule, systemId, reference),
    [schedule, systemId, reference],
  );
  return [
    endpoint,
    (newEndpoint) => setReference(newEndpoint && createEndpointReference(schedule, newEndpoint)),
  ];
}

/** The modes of a link, such as a favorite's, apply until the rider changes the mode. They are not saved. */
function usePlannerModes() {
  const systemModes = listModes(useOpenSchedule().schedule);
  const currentMode = useMode();
  const usesBothModes = useStoredState("planner", (state) => state.usesBothModes);
  const updatePlanner = useStoreUpdate("planner");
  const updateSettings = useStoreUpdate("settings");
  const [override, setOverride] = useState(null);
  if (override && override.currentMode !== currentMode) setOverride(null);

  const modes = useMemo(
    () => override?.modes ?? (usesBothModes ? systemModes : [currentMode]),
    [override, usesBothModes, systemModes, currentMode],
  );

  async function chooseModes(newModes) {
    if (newModes.length === 1) await updateSettings(() => ({ mode: newModes[0] }));
    await updatePlanner(() => ({ usesBothModes: newModes.length > 1 }));
    setOverride(null);
  }

  function overrideModes(linkModes) {
    const servedModes = systemModes.filter((mode) => linkModes.includes(mode));
    if (servedModes.length > 0) setOverride({ modes: servedModes, currentMode });
  }

  return { modes, chooseModes, overrideModes };
}

/** `from` and `to` are endpoints or null, and `time` is `{ timing, chosenAt }`. */
export function usePlannerForm() {
  const [from, setFrom] = useEndpointState();
  const [to, setTo] = useEndpointState();
  const [time, setTime] = useState(LEAVE_NOW);
  const { modes, chooseModes, overrideModes } = usePlannerModes();

  usePlannerLink((link) => {
    if (link.from) setFrom(link.from);
    if (link.to) setTo(link.to);
    if (link.from && link.to) setTime(LEAVE_NOW);
    if (link.modes) overrideModes(link.modes);
  });

  function setEndpoints(endpoints) {
    setFrom(endpoints.from);
    setTo(endpoints.to);
  }

  return { from, to, modes, time, setEndpoints, chooseModes, setTime };
}
