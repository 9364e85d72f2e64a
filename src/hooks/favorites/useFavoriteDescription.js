/** The text that identifies a favorite. A part that is no longer in the schedule keeps its saved name. */
import { useMemo } from "react";
import { formatEndpointName } from "../../i18n/itineraryFormats.js";
import { formatLineTitle, formatLongName, listStopDetails } from "../../i18n/lineFormats.js";
import { getStopSummary } from "../../schedule/stopSummary.js";
import { resolveTarget } from "../../services/favoriteTargets.js";
import { resolveEndpoint } from "../../services/plannerEndpoints.js";
import { formatName } from "../../utils/displayNames.js";
import { useLocale } from "../useLocale.js";
import { useCurrentDay } from "../useNow.js";
import { useSchedule } from "../useSchedule.js";

function describeStop({ t, schedule, favorite, target, day }) {
  const stop = target.stop ?? favorite.stop;
  const line = target.line ?? favorite.line;
  const compassPoint =
    target.stop && getStopSummary(schedule, { stopId: stop.id, mode: target.mode, day }).compassPoint;
  return {
    defaultName: formatName(stop.name),
    details: [
      ...listStopDetails(t, { stop }),
      compassPoint && t(`stops.directions.${compassPoint}`),
      line && t("favorites.lineFilter", { line: formatLineTitle(t, line) }),
    ],
  };
}

function describeLine({ t, favorite, target }) {
  const line = target.line ?? favorite.line;
  return { defaultName: formatLineTitle(t, line), details: [formatLongName(line)] };
}

function describeRoute({ t, schedule, favorite, target }) {
  const [from, to] = ["from", "to"].map((field) => {
    if (target[field])
      return formatEndpointName(t, resolveEndpoint(schedule, favorite.systemId, target[field]));
    return favorite[field].stop ? formatName(favorite[field].stop.name) : t("favorites.missingLandmark");
  });
  const modesKey = favorite.modes.length > 1 ? "favorites.bothModes" : `common.modes.${favorite.modes[0]}`;
  return { defaultName: t("favorites.routeName", { from, to }), details: [t(modesKey)] };
}

const DESCRIBERS = { stop: describeStop, line: describeLine, route: describeRoute };

/** Returns `{ name, defaultName, details }`. Under a label of the rider's, `details` starts with `defaultName`. */
export function useFavoriteDescription(favorite) {
  const { t } = useLocale();
  const schedule = useSchedule();
  const day = useCurrentDay();
  return useMemo(() => {
    const target = resolveTarget(schedule, favorite, day);
    const { defaultName, details } = DESCRIBERS[favorite.kind]({ t, schedule, favorite, target, day });
    const name = favorite.label || defaultName;
    return { name, defaultName, details: [name !== defaultName && defaultName, ...details].filter(Boolean) };
  }, [t, schedule, favorite, day]);
}
