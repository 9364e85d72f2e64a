/** The text that identifies a planner endpoint. */
import { formatEndpointName } from "../../i18n/itineraryFormats.js";
import { resolveEndpoint } from "../../services/plannerEndpoints.js";
import { useLocale } from "../useLocale.js";
import { useOpenSchedule } from "../useSchedule.js";

/** Returns the name, or null for a null `endpoint`. A stop's includes its code, because opposite curbs share a name. */
export function useEndpointName(endpoint) {
  const { t } = useLocale();
  const { systemId, schedule } = useOpenSchedule();
  if (!endpoint) return null;
  const resolvedEndpoint = resolveEndpoint(schedule, systemId, endpoint);
  const name = formatEndpointName(t, resolvedEndpoint);
  const code = resolvedEndpoint.stop?.code;
  return code ? t("planner.stopWithCode", { name, code }) : name;
}
